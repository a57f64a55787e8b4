import dayjs from 'dayjs';

import { setIdeaReminder } from '@/db/ideaRepository';
import type { Notebook } from '@/db/notebook';
import type { CalendarReminder, IdeaRow } from '@/db/rows';
import type { DeviceCalendar, EventReference } from '@/services/calendar';

const EVENT_DURATION_MINUTES = 30;
const DEFAULT_START_HOUR = 9;

export const ALERT_OFFSETS_MINUTES = [0, 10, 60, 1440, null] as const;

export type ReminderSchedule = Omit<CalendarReminder, 'calendarEventId'>;

export type ScheduleError = 'startInPast' | 'alertInPast';

/** Returns the next 9:00 in local time, with an alert at that time. */
export function createDefaultSchedule(now: number): ReminderSchedule {
  const today = dayjs(now).hour(DEFAULT_START_HOUR).startOf('hour');
  const start = today.isAfter(now) ? today : today.add(1, 'day');
  return { startsAt: start.valueOf(), alertOffsetMinutes: 0 };
}

export function validateSchedule(schedule: ReminderSchedule, now: number): ScheduleError | null {
  const start = dayjs(schedule.startsAt);
  if (!start.isAfter(now)) {
    return 'startInPast';
  }
  const alertTime = start.subtract(schedule.alertOffsetMinutes ?? 0, 'minute');
  return alertTime.isAfter(now) ? null : 'alertInPast';
}

function getEventReference({ record, reminder }: IdeaRow): EventReference | null {
  return reminder
    ? { id: reminder.calendarEventId, title: record.title, startsAt: reminder.startsAt }
    : null;
}

/**
 * Writes the calendar event of the idea in `row`, replacing its previous one, and stores the
 * reminder on this device.
 * @throws NoWritableCalendarError
 */
export async function saveReminder(
  calendar: DeviceCalendar,
  notebook: Notebook,
  row: IdeaRow,
  { startsAt, alertOffsetMinutes }: ReminderSchedule,
): Promise<void> {
  const { id: ideaId, title, note } = row.record;
  const previous = getEventReference(row);
  const calendarEventId = await calendar.saveEvent(previous, {
    title,
    notes: note,
    startsAt,
    endsAt: dayjs(startsAt).add(EVENT_DURATION_MINUTES, 'minute').valueOf(),
    alertOffsetMinutes,
  });
  try {
    await notebook.transact((transaction) =>
      setIdeaReminder(transaction, ideaId, { calendarEventId, startsAt, alertOffsetMinutes }),
    );
  } catch (error) {
    // A new event whose id is not stored would be duplicated by the next attempt.
    if (calendarEventId !== previous?.id) {
      await calendar.deleteEvent({ id: calendarEventId, title, startsAt });
    }
    throw error;
  }
}

/** Deletes the calendar event of the idea in `row`, if it has one, and its stored reminder. */
export async function removeReminder(
  calendar: DeviceCalendar,
  notebook: Notebook,
  row: IdeaRow,
): Promise<void> {
  const reference = getEventReference(row);
  if (reference) {
    await calendar.deleteEvent(reference);
    await notebook.transact((transaction) =>
      setIdeaReminder(transaction, row.record.id, undefined),
    );
  }
}
