import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../dateTimePicker';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

function createProps(): DateTimePickerProps {
  const appearance = { accessibilityLabel: 'Date', accentColor: 'blue' };
  return { mode: 'date', value: 0, onChange: jest.fn(), onClose: jest.fn(), ...appearance };
}

beforeEach(() => jest.clearAllMocks());

it("opens Android's dialog with the device's clock format and first weekday", async () => {
  await render(<NativeDateTimePicker {...createProps()} />);

  expect(open).toHaveBeenCalledWith(expect.objectContaining({ is24Hour: true, firstDayOfWeek: 1 }));
});

it('does not reopen the dialog when the callbacks change', async () => {
  const view = await render(<NativeDateTimePicker {...createProps()} />);

  await view.rerender(<NativeDateTimePicker {...createProps()} />);

  expect(open).toHaveBeenCalledTimes(1);
});

it('reports the chosen time and closes', async () => {
  const props = createProps();
  await render(<NativeDateTimePicker {...props} />);

  open.mock.calls[0]?.[0].onValueChange?.({} as never, new Date(5000));

  expect(props.onChange).toHaveBeenCalledWith(5000);
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('dismisses an open dialog when it unmounts', async () => {
  const view = await render(<NativeDateTimePicker {...createProps()} />);

  await view.unmount();

  expect(dismiss).toHaveBeenCalledWith('date');
});
