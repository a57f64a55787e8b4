import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ideaStrings } from '@/constants/strings/ideas';
import { SIZES, SPACING } from '@/constants/theme';
import { URGENCY_STYLES } from '@/constants/urgency';
import { useStrings } from '@/hooks/useStrings';
import type { Idea } from '@domain/records';

export function IdeaCheckbox({ idea, onPress }: { idea: Idea; onPress(): void }): ReactNode {
  const strings = useStrings(ideaStrings);
  const isCompleted = idea.status === 'completed';

  return (
    <Touchable
      role="checkbox"
      label={strings.completeIdea(idea.title)}
      aria-checked={isCompleted}
      onPress={onPress}
      style={styles.checkbox}
    >
      <Icon
        name={isCompleted ? 'check-circle' : 'circle-outline'}
        color={isCompleted ? 'success' : URGENCY_STYLES[idea.urgency].color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget + SPACING.xxs,
  },
});
