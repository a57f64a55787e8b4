import {
  NoWritableCalendarError,
  type CalendarEvent,
  type DeviceCalendar,
} from '@/services/calendar';

import type { FakePermissions } from './fakePermissions';

export class FakeCalendar implements DeviceCalendar {
  /** By event id. Delete an item to simulate a deletion in the calendar app. */
  readonly events = new Map<string, CalendarEvent>();
  hasWritableCalendar = true;

  /** Ids are small integers, as on Android, so two devices use the same ones. */
  private nextEventId = 1;

  constructor(private readonly permissions: FakePermissions) {}

  async saveEvent(eventId: string | null, event: CalendarEvent): Promise<string> {
    this.permissions.assertGranted('calendar');
    if (!this.hasWritableCalendar) {
      throw new NoWritableCalendarError();
    }
    const id = eventId !== null && this.events.has(eventId) ? eventId : String(this.nextEventId++);
    this.events.set(id, event);
    return id;
  }

  async deleteEvent(eventId: string): Promise<void> {
    this.permissions.assertGranted('calendar');
    this.events.delete(eventId);
  }
}
