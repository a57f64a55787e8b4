import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { MetaText } from '@/components/ui/MetaText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { calendarStrings } from '@/constants/strings/calendar';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

interface ValueTileProps {
  icon: IconName;
  label: string;
  value: string;
  isExpanded: boolean;
  onPress(): void;
}

function ValueTile({ icon, label, value, isExpanded, onPress }: ValueTileProps): ReactNode {
  const { colors, tints } = useTheme();
  const colorStyle = isExpanded
    ? { backgroundColor: tints.primary, borderColor: colors.primary }
    : { backgroundColor: colors.fill, borderColor: colors.fill };

  return (
    <Touchable
      label={`${label}: ${value}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.tile, colorStyle]}
    >
      <MetaText icon={icon} text={label} />
      <Text variant="bodyMedium" color={isExpanded ? 'primary' : 'text'}>
        {value}
      </Text>
    </Touchable>
  );
}

interface ReminderTimeFieldProps {
  value: number;
  onChange(value: number): void;
}

export function ReminderTimeField({ value, onChange }: ReminderTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { colors } = useTheme();
  const { formatDayHeading, formatTime } = useFormatter();
  const strings = useStrings(calendarStrings);
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);

  function togglePicker(mode: PickerMode): void {
    setPickerMode(mode === pickerMode ? null : mode);
  }

  return (
    <View style={styles.field}>
      <View style={styles.tiles}>
        <ValueTile
          icon="calendar-outline"
          label={strings.date}
          value={formatDayHeading(value)}
          isExpanded={pickerMode === 'date'}
          onPress={() => togglePicker('date')}
        />
        <ValueTile
          icon="clock-outline"
          label={strings.time}
          value={formatTime(value)}
          isExpanded={pickerMode === 'time'}
          onPress={() => togglePicker('time')}
        />
      </View>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={value}
          accessibilityLabel={pickerMode === 'date' ? strings.chooseDate : strings.chooseTime}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.selectedBorder,
  },
});
