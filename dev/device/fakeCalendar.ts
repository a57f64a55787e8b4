import {
  matchesReference,
  NoWritableCalendarError,
  type EventReference,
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

  async saveEvent(previous: EventReference | null, event: CalendarEvent): Promise<string> {
    this.permissions.assertGranted('calendar');
    if (!this.hasWritableCalendar) {
      throw new NoWritableCalendarError();
    }
    const id = previous && this.hasEvent(previous) ? previous.id : String(this.nextEventId++);
    this.events.set(id, event);
    return id;
  }

  async deleteEvent(reference: EventReference): Promise<void> {
    this.permissions.assertGranted('calendar');
    if (this.hasEvent(reference)) {
      this.events.delete(reference.id);
    }
  }

  private hasEvent(reference: EventReference): boolean {
    const event = this.events.get(reference.id);
    return event !== undefined && matchesReference(event, reference);
  }
}
