import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, CHIP_HIT_SLOP } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { calendarStrings } from '@/constants/strings/calendar';
import { SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import { ALERT_OFFSETS_MINUTES } from '@/store/calendar/calendarReminders';

interface AlertOffsetFieldProps {
  /** Minutes before the start, or null for no alert. */
  value: number | null;
  onChange(value: number | null): void;
}

export function AlertOffsetField({ value, onChange }: AlertOffsetFieldProps): ReactNode {
  const strings = useStrings(calendarStrings);

  return (
    <View>
      <SectionHeader title={strings.alert} icon="bell-outline" />
      <View style={styles.chips}>
        {ALERT_OFFSETS_MINUTES.map((offsetMinutes) => (
          <Chip
            key={String(offsetMinutes)}
            label={strings.alertOffsets[offsetMinutes ?? 'none']}
            isSelected={offsetMinutes === value}
            onPress={() => onChange(offsetMinutes)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: 2 * CHIP_HIT_SLOP,
    paddingBottom: CHIP_HIT_SLOP,
  },
});
