import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { NoWritableCalendarError } from '../calendar';
import { expoCalendar } from './expoCalendar';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  AlarmMethod: { ALERT: 'alert' },
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getEventAsync: jest.fn(),
  createEventAsync: jest.fn(),
  updateEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
}));

const native = jest.mocked(Calendar);
const startsAt = Date.UTC(2027, 0, 15, 9);
const EVENT = {
  title: 'Fix bike',
  notes: '',
  startsAt,
  endsAt: startsAt + 1,
  alertOffsetMinutes: 10,
};
const REFERENCE = { id: '42', title: EVENT.title, startsAt };

function setCalendars(...calendars: Partial<Calendar.Calendar>[]) {
  native.getCalendarsAsync.mockResolvedValue(calendars as Calendar.Calendar[]);
}

function setStoredEvent(title: string, time: number) {
  const startDate = new Date(time).toISOString();
  native.getEventAsync.mockResolvedValue({ title, startDate } as Calendar.Event);
}

function failLookup(code: string) {
  native.getEventAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(Platform, { OS: 'android' });
  setCalendars({ id: 'personal', allowsModifications: true, isVisible: true });
});

it('prefers the visible, writable primary calendar on Android', async () => {
  setCalendars(
    { id: 'holidays', allowsModifications: false, isVisible: true, isPrimary: true },
    { id: 'hidden', allowsModifications: true, isVisible: false, isPrimary: true },
    { id: 'family', allowsModifications: true, isVisible: true },
    { id: 'primary', allowsModifications: true, isVisible: true, isPrimary: true },
  );

  await expoCalendar.saveEvent(null, EVENT);

  expect(native.createEventAsync).toHaveBeenCalledWith('primary', expect.anything());
});

it('uses the default calendar on iOS', async () => {
  Object.assign(Platform, { OS: 'ios' });
  native.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' } as Calendar.Calendar);

  await expoCalendar.saveEvent(null, EVENT);

  expect(native.createEventAsync).toHaveBeenCalledWith('default', expect.anything());
});

it('rejects when no calendar is writable', async () => {
  setCalendars({ id: 'holidays', allowsModifications: false });

  await expect(expoCalendar.saveEvent(null, EVENT)).rejects.toThrow(NoWritableCalendarError);
});

it.each([
  [10, [{ relativeOffset: -10, method: 'alert' }]],
  [0, [{ relativeOffset: 0, method: 'alert' }]],
  [null, []],
])('writes the alert offset %s as relative alarms', async (alertOffsetMinutes, alarms) => {
  await expoCalendar.saveEvent(null, { ...EVENT, alertOffsetMinutes });

  expect(native.createEventAsync.mock.calls[0]?.[1]?.alarms).toEqual(alarms);
});

it.each([
  ['renamed', 'Bike shop', startsAt],
  ['moved', EVENT.title, 0],
])('updates an event that was %s in the calendar app', async (_change, title, time) => {
  setStoredEvent(title, time);

  await expoCalendar.saveEvent(REFERENCE, EVENT);

  expect(native.updateEventAsync).toHaveBeenCalledWith('42', expect.anything());
});

it.each(['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'])(
  'creates the event again after %s',
  async (code) => {
    failLookup(code);
    native.createEventAsync.mockResolvedValue('43');

    expect(await expoCalendar.saveEvent(REFERENCE, EVENT)).toBe('43');
  },
);

it('rejects instead of creating a duplicate when the lookup fails for another reason', async () => {
  failLookup('ERR_MISSING_PERMISSIONS');

  await expect(expoCalendar.saveEvent(REFERENCE, EVENT)).rejects.toThrow('MISSING_PERMISSIONS');
});

it('leaves an unrelated event that has the stored id', async () => {
  setStoredEvent('Dentist', 0);

  await expoCalendar.deleteEvent(REFERENCE);

  expect(native.deleteEventAsync).not.toHaveBeenCalled();
});
