import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerComponent, DateTimePickerProps } from '../dateTimePicker';

type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Uses the imperative API, because the component reopens its dialog when a callback changes. */
function AndroidPickerDialog({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const handleClose = useEffectEvent(onClose);
  const handleChange = useEffectEvent(onChange);
  const getValue = useEffectEvent(() => new Date(value));

  useEffect(() => {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    let isOpen = true;
    const close = (): void => {
      if (isOpen) {
        isOpen = false;
        handleClose();
      }
    };
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      is24Hour: uses24hourClock ?? undefined,
      // expo-localization counts from Sunday = 1, and the picker from Sunday = 0.
      firstDayOfWeek: firstWeekday ? ((firstWeekday - 1) as WeekdayIndex) : undefined,
      onValueChange(_event, date) {
        handleChange(date.getTime());
        close();
      },
      onDismiss: close,
      onError: close,
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        void DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, accessibilityLabel, accentColor, onChange } = props;
  return (
    <DateTimePicker
      key={mode}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={new Date(value)}
      accessibilityLabel={accessibilityLabel}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={styles.picker}
    />
  );
}

export const NativeDateTimePicker: DateTimePickerComponent =
  Platform.OS === 'android' ? AndroidPickerDialog : IosInlinePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
