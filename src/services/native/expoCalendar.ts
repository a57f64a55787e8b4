// The legacy API, because on iOS the newer one returns one kind of event id and looks up another.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import {
  matchesReference,
  NoWritableCalendarError,
  type CalendarEvent,
  type DeviceCalendar,
  type EventReference,
} from '../calendar';

/** The codes of `EventNotFoundException` on Android and on iOS. */
const NOT_FOUND_CODES: readonly unknown[] = ['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'];

async function hasEvent(reference: EventReference): Promise<boolean> {
  try {
    const { title, startDate } = await Calendar.getEventAsync(reference.id);
    return matchesReference({ title, startsAt: new Date(startDate).getTime() }, reference);
  } catch (error) {
    if (NOT_FOUND_CODES.includes((error as { code?: unknown }).code)) {
      return false;
    }
    throw error;
  }
}

async function findWritableCalendarId(): Promise<string> {
  // Without the entity type, iOS also requires the reminders permission.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  const [firstCalendar] = writableCalendars;
  if (!firstCalendar) {
    throw new NoWritableCalendarError();
  }
  if (Platform.OS === 'ios') {
    return (await Calendar.getDefaultCalendarAsync()).id;
  }
  // Android has no default calendar, and it raises no alert for a hidden one.
  const visibleCalendars = writableCalendars.filter((calendar) => calendar.isVisible);
  const primaryCalendar = visibleCalendars.find((calendar) => calendar.isPrimary);
  return (primaryCalendar ?? visibleCalendars[0] ?? firstCalendar).id;
}

function createEventDetails(event: CalendarEvent): Partial<Calendar.Event> {
  const { title, notes, startsAt, endsAt, alertOffsetMinutes } = event;
  return {
    title,
    notes,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    alarms:
      alertOffsetMinutes === null
        ? []
        : [{ relativeOffset: 0 - alertOffsetMinutes, method: Calendar.AlarmMethod.ALERT }],
  };
}

// Both methods check that the event exists: on Android, updating a deleted event succeeds without
// effect, and deleting one rejects.
export const expoCalendar: DeviceCalendar = {
  async saveEvent(previous, event) {
    const details = createEventDetails(event);
    if (previous && (await hasEvent(previous))) {
      return Calendar.updateEventAsync(previous.id, details);
    }
    return Calendar.createEventAsync(await findWritableCalendarId(), details);
  },

  async deleteEvent(reference) {
    if (await hasEvent(reference)) {
      await Calendar.deleteEventAsync(reference.id);
    }
  },
};
