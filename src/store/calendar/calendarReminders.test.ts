import { HOUR_MS } from '@domain/units';
import { buildIdea } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { seedNotebook } from '@test/seedNotebook';

import {
  createDefaultSchedule,
  removeReminder,
  saveReminder,
  validateSchedule,
} from './calendarReminders';

const SCHEDULE = { startsAt: Date.UTC(2027, 0, 15, 9), alertOffsetMinutes: 10 };
const UNRELATED_EVENT = {
  title: 'Dentist',
  notes: '',
  startsAt: 0,
  endsAt: 1,
  alertOffsetMinutes: 0,
};

const idea = buildIdea({ title: 'Fix bike', note: 'The chain slips' });

async function openDevice() {
  const services = createTestServices();
  services.permissions.setStatus('calendar', 'granted');
  const notebook = await seedNotebook(services, { ideas: [idea] });
  const getRow = () => notebook.getRow('ideas', idea.id)!;
  return {
    services,
    getRow,
    events: services.calendar.events,
    save: (schedule = SCHEDULE) => saveReminder(services.calendar, notebook, getRow(), schedule),
    remove: () => removeReminder(services.calendar, notebook, getRow()),
  };
}

describe('saveReminder', () => {
  it("writes an event with the idea's title and note", async () => {
    const device = await openDevice();

    await device.save();

    expect([...device.events.values()]).toMatchObject([
      { title: 'Fix bike', notes: 'The chain slips', ...SCHEDULE },
    ]);
  });

  it('updates the event when an idea is added twice', async () => {
    const device = await openDevice();
    const startsAt = SCHEDULE.startsAt + HOUR_MS;
    await device.save();

    await device.save({ ...SCHEDULE, startsAt });

    expect([...device.events.values()]).toMatchObject([{ startsAt }]);
  });

  it('creates the event again after it was deleted in the calendar app', async () => {
    const device = await openDevice();
    await device.save();
    device.events.clear();

    await device.save();

    expect([...device.events.keys()]).toEqual([device.getRow().reminder?.calendarEventId]);
  });

  it('keeps the event id out of the synced record', async () => {
    const device = await openDevice();

    await device.save();

    expect(device.getRow().record).toEqual(idea);
  });

  it('deletes a new event whose reminder cannot be stored', async () => {
    const device = await openDevice();
    device.services.storage.failWrites();

    await expect(device.save()).rejects.toThrow('storage write failure');

    expect(device.events.size).toBe(0);
  });
});

describe('removeReminder', () => {
  it('deletes the event and the stored reminder', async () => {
    const device = await openDevice();
    await device.save();

    await device.remove();

    expect(device.events.size).toBe(0);
    expect(device.getRow().reminder).toBeUndefined();
  });

  it("leaves the tablet's own event that has the id of the phone's reminder", async () => {
    const phone = await openDevice();
    const tablet = await openDevice();
    await phone.save();
    tablet.events.set(phone.getRow().reminder!.calendarEventId, UNRELATED_EVENT);

    await tablet.remove();

    expect([...tablet.events.values()]).toEqual([UNRELATED_EVENT]);
  });
});

describe('createDefaultSchedule', () => {
  it.each([
    ['later today before 9:00', new Date(2027, 0, 6, 0, 20), new Date(2027, 0, 6, 9)],
    ['tomorrow from 9:00', new Date(2027, 0, 6, 9), new Date(2027, 0, 7, 9)],
  ])('starts %s', (_description, now, expectedStart) => {
    expect(createDefaultSchedule(now.getTime()).startsAt).toBe(expectedStart.getTime());
  });
});

describe('validateSchedule', () => {
  it.each([
    [-1, 0, 'startInPast'],
    [HOUR_MS, 24 * 60, 'alertInPast'],
    [HOUR_MS, 10, null],
    [HOUR_MS, null, null],
  ])('a start in %d ms with alert offset %s gives %s', (startsAt, alertOffsetMinutes, expected) => {
    expect(validateSchedule({ startsAt, alertOffsetMinutes }, 0)).toBe(expected);
  });
});
