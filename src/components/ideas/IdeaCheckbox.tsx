import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ideaStrings } from '@/constants/strings/ideas';
import { SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { URGENCY_STYLES } from '@/constants/urgency';
import { useStrings } from '@/hooks/useStrings';
import type { Idea } from '@domain/records';

export function IdeaCheckbox({ idea, onPress }: { idea: Idea; onPress(): void }): ReactNode {
  const strings = useStrings(ideaStrings);
  const isCompleted = idea.status === 'completed';
  // Centres the mark on the title's first line at any text size.
  const height =
    TYPOGRAPHY.bodyMedium.lineHeight * useWindowDimensions().fontScale + 2 * SPACING.md;

  return (
    <Touchable
      role="checkbox"
      label={strings.completeIdea(idea.title)}
      aria-checked={isCompleted}
      onPress={onPress}
      style={[styles.checkbox, { height }]}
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
    minHeight: SIZES.touchTarget,
  },
});
