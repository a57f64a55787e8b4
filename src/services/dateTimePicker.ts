import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Milliseconds since the Unix epoch. */
  value: number;
  accessibilityLabel: string;
  accentColor: string;
  /** Receives `value` with its local date or its time of day replaced, according to `mode`. */
  onChange(value: number): void;
  /** Asks the parent to unmount the picker. */
  onClose(): void;
}

/** The system's picker, open while mounted: a dialog on Android, an inline view on iOS. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
