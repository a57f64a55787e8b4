import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ENTRY_SIZES } from '@/constants/entries';
import { entryStrings } from '@/constants/strings/entries';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';

type PickerMode = 'date' | 'time';

interface DateTimeChipsProps {
  value: number;
  onChange(value: number): void;
  /** A chip that takes the rest of the row, or the next row if too little is left. */
  children?: ReactNode;
}

/** A date chip and a time chip. Each opens the system's picker. */
export function DateTimeChips({ value, onChange, children }: DateTimeChipsProps): ReactNode {
  const { DateTimePicker } = useServices();
  const strings = useStrings(entryStrings);
  const { formatDay, formatTime } = useFormatter();
  const { colors } = useTheme();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);

  const chips = [
    { mode: 'date', icon: 'calendar-blank-outline', label: formatDay(value) },
    { mode: 'time', icon: 'clock-outline', label: formatTime(value) },
  ] as const;

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <>
      <View style={styles.row}>
        {chips.map(({ mode, icon, label }) => (
          <Chip
            key={mode}
            icon={icon}
            label={label}
            accessibilityLabel={`${strings[mode]}, ${label}`}
            color={mode === openMode ? 'primary' : undefined}
            onPress={() => togglePicker(mode)}
          />
        ))}
        {children && <View style={styles.remainder}>{children}</View>}
      </View>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={value}
          accessibilityLabel={strings[openMode]}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  remainder: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: ENTRY_SIZES.linkChipMinWidth,
    minWidth: 0,
  },
});
