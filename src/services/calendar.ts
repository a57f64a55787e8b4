export interface CalendarEvent {
  title: string;
  notes: string;
  startsAt: number;
  endsAt: number;
  /** Minutes between the alert and `startsAt`, or null for no alert. */
  alertOffsetMinutes: number | null;
}

/** An event that the app wrote earlier. */
export interface EventReference extends Pick<CalendarEvent, 'title' | 'startsAt'> {
  id: string;
}

/**
 * An id alone does not identify an event: after a backup is restored to another phone, it can
 * belong to an unrelated one. So the event found under it must share the title or the start.
 */
export function matchesReference(
  event: Pick<CalendarEvent, 'title' | 'startsAt'>,
  reference: EventReference,
): boolean {
  return event.title === reference.title || event.startsAt === reference.startsAt;
}

export class NoWritableCalendarError extends Error {
  constructor() {
    super('The device has no calendar that allows modifications');
    this.name = 'NoWritableCalendarError';
  }
}

/** Every method requires the "calendar" permission. Event ids are valid only on this device. */
export interface DeviceCalendar {
  /**
   * Updates the event of `previous`, or creates one if `previous` is null or its event is deleted.
   * Returns the id of the event that was written.
   * @throws NoWritableCalendarError
   */
  saveEvent(previous: EventReference | null, event: CalendarEvent): Promise<string>;
  /** Does nothing if the event is already deleted. */
  deleteEvent(reference: EventReference): Promise<void>;
}
