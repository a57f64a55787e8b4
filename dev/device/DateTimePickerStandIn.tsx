import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' } as const;

/** A text field that takes "2027-01-15" or "09:30". It reports only complete, valid values. */
export function DateTimePickerStandIn(props: DateTimePickerProps): ReactElement {
  const { mode, value, accessibilityLabel, accentColor, onChange, onClose } = props;

  function handleChangeText(text: string): void {
    const parts = {
      date: dayjs(value).format(FORMATS.date),
      time: dayjs(value).format(FORMATS.time),
      [mode]: text,
    };
    const parsedValue = dayjs(`${parts.date} ${parts.time}`);
    if (parsedValue.format(FORMATS[mode]) === text) {
      onChange(parsedValue.valueOf());
    }
  }

  return (
    <TextInput
      key={mode}
      accessibilityLabel={accessibilityLabel}
      defaultValue={dayjs(value).format(FORMATS[mode])}
      placeholder={FORMATS[mode]}
      onChangeText={handleChangeText}
      onSubmitEditing={onClose}
      style={[styles.input, { color: accentColor, borderColor: accentColor }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { height: 48, borderWidth: 1, borderRadius: 12, fontSize: 18, textAlign: 'center' },
});
