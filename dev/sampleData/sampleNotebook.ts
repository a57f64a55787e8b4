import dayjs from 'dayjs';

import type { Category, CategoryColor, Entry, EntryKind, Idea, Urgency } from '@domain/records';
import { DAY_MS } from '@domain/units';

import { createMetadata, type SampleRecords } from './sampleRecords';

const COMPLETED_TITLES = [
  'Renew the parking permit',
  'Send the December invoices',
  'Get a flu jab',
  'Outline chapter three',
  'Bleed the radiators',
  'Book the team lunch',
  'Order new glasses',
  'Enter the winter story contest',
  'Return the borrowed ladder',
  'Update the project plan',
  'Find running shoes',
  'Back up the manuscript',
  'Descale the kettle',
  'Claim travel expenses',
];

/** Returns five active ideas with their history, and two months of completed ones. */
export function createSampleNotebook(now: number, generateId: () => string): SampleRecords {
  function getTime(daysAgo: number, hour: number, minute: number): number {
    const day = dayjs(now).subtract(daysAgo, 'day').startOf('day');
    return Math.min(now, day.hour(hour).minute(minute).valueOf());
  }

  function createCategory(name: string, color: CategoryColor, daysAgo: number): Category {
    return {
      ...createMetadata(generateId(), getTime(daysAgo, 9, 0)),
      name,
      color,
      mergedIntoId: null,
    };
  }

  function createIdea(
    title: string,
    note: string,
    urgency: Urgency,
    category: Category,
    daysAgo: number,
  ): Idea {
    const metadata = createMetadata(generateId(), getTime(daysAgo, 10, 0));
    const state = { status: 'active', completedAt: null, importKey: null } as const;
    return { ...metadata, ...state, title, note, urgency, categoryId: category.id };
  }

  function createEntry(kind: EntryKind, text: string, occurredAt: number, idea?: Idea): Entry {
    const metadata = createMetadata(generateId(), occurredAt);
    return { ...metadata, kind, text, occurredAt, ideaId: idea?.id ?? null, importKey: null };
  }

  const home = createCategory('Home', 'green', 64);
  const work = createCategory('Work', 'blue', 63);
  const health = createCategory('Health', 'pink', 62);
  const writing = createCategory('Writing', 'purple', 61);
  const categories = [home, work, health, writing];

  const boilerNote =
    'Landlord promised a plumber by Friday. Keep every message in case this goes to the tenants’ board.';
  const boiler = createIdea('Get the boiler repaired', boilerNote, 'very_urgent', home, 7);
  const bike = createIdea('Fix bike', '', 'urgent', home, 2);
  const activeIdeas = [
    boiler,
    bike,
    createIdea(
      'Send Q1 budget draft',
      'Ask finance for the travel numbers first',
      'urgent',
      work,
      3,
    ),
    createIdea('Book a dentist check-up', '', 'when_time', health, 4),
    createIdea(
      'Short story: the lighthouse',
      'She only writes back in winter',
      'when_time',
      writing,
      9,
    ),
  ];

  const completedIdeas = COMPLETED_TITLES.map((title, index): Idea => {
    const urgency = index % 3 === 0 ? 'not_urgent' : 'when_time';
    const idea = createIdea(
      title,
      '',
      urgency,
      categories[index % 4]!,
      8 + Math.round(index ** 1.5),
    );
    const completedAt = idea.createdAt + (1 + (index % 6)) * DAY_MS;
    return { ...idea, status: 'completed', completedAt, updatedAt: completedAt };
  });

  const entries = [
    createEntry('event', 'No hot water again. Pressure gauge at zero.', getTime(0, 8, 15), boiler),
    createEntry('event', 'First run of the year, 4 km.', getTime(0, 7, 30)),
    createEntry('thought', 'Can I ask for a rent reduction?', getTime(1, 22, 40), boiler),
    createEntry('event', 'Bike shop quoted 60 for a new chain.', getTime(1, 17, 45), bike),
    createEntry('event', 'Sent the written notice.', getTime(6, 14, 2), boiler),
    createEntry(
      'thought',
      'Keep commuting by train, or sell the car and get a cargo bike?',
      getTime(8, 21, 10),
    ),
  ];

  return { categories, ideas: [...activeIdeas, ...completedIdeas], entries, attachments: [] };
}
