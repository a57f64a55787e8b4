import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TileButton } from '@/components/ui/TileButton';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { SPACING } from '@/constants/theme';
import { URGENCY_STYLES } from '@/constants/urgency';
import { useServices } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';
import { URGENCIES, type Urgency } from '@domain/records';

interface UrgencyPickerProps {
  value: Urgency;
  onChange(urgency: Urgency): void;
}

export function UrgencyPicker({ value, onChange }: UrgencyPickerProps): ReactNode {
  const { haptics } = useServices();
  const strings = useStrings(ideaStrings);
  const { urgencies } = useStrings(commonStrings);

  function selectUrgency(urgency: Urgency): void {
    haptics.playSelection();
    onChange(urgency);
  }

  return (
    <View role="radiogroup" aria-label={strings.urgency} style={styles.row}>
      {URGENCIES.map((urgency) => (
        <TileButton
          key={urgency}
          icon={URGENCY_STYLES[urgency].icon}
          iconColor={URGENCY_STYLES[urgency].color}
          label={urgencies[urgency]}
          isSelected={urgency === value}
          onPress={() => selectUrgency(urgency)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
