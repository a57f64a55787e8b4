export interface CalendarEvent {
  title: string;
  notes: string;
  startsAt: number;
  endsAt: number;
  /** Minutes between the alert and `startsAt`, or null for no alert. */
  alertOffsetMinutes: number | null;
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
   * Updates the event with `eventId`, or creates one if `eventId` is null or its event is gone.
   * Returns the id of the event that was written.
   * @throws NoWritableCalendarError
   */
  saveEvent(eventId: string | null, event: CalendarEvent): Promise<string>;
  /** Does nothing if the event is gone. */
  deleteEvent(eventId: string): Promise<void>;
}
