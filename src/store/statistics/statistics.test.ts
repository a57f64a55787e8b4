import { createFormatter } from '@/utils/formatter';
import type { Idea } from '@domain/records';
import { DAY_MS } from '@domain/units';
import { buildCategory, buildIdea } from '@test/builders';
import { createFakeCoreServices } from '@test/fakes/coreServices';
import { seedNotebook, type SeedRecords } from '@test/seedNotebook';
import { setTimeZone } from '@test/timeZone';

import { selectIdeaTotals, selectWeeklyCounts } from './statistics';

const SUNDAY = 0;
const MONDAY = 1;

function openNotebook(records: SeedRecords) {
  return seedNotebook(createFakeCoreServices(), records);
}

function buildCompletedIdea(createdAt: number, completedAt: number): Idea {
  return buildIdea({ status: 'completed', createdAt, completedAt });
}

describe('selectIdeaTotals', () => {
  it('counts active and completed ideas by urgency, without deleted ones', async () => {
    const notebook = await openNotebook({
      ideas: [
        buildIdea({ urgency: 'urgent' }),
        buildIdea({ urgency: 'urgent', status: 'completed', completedAt: Date.now() }),
        buildIdea({ urgency: 'not_urgent', deleted: true, deletedAt: 1 }),
      ],
    });

    expect(selectIdeaTotals(notebook)).toMatchObject({
      capturedCount: 2,
      completedCount: 1,
      countsByUrgency: { very_urgent: 0, urgent: 2, when_time: 0, not_urgent: 0 },
    });
  });

  it('lists the largest category first, and counts a deleted one as uncategorised', async () => {
    const home = buildCategory({ name: 'Home' });
    const unused = buildCategory({ name: 'Unused' });
    const deleted = buildCategory({ name: 'Old', deleted: true, deletedAt: 1 });
    const ideas = [home.id, deleted.id, null].map((categoryId) => buildIdea({ categoryId }));
    const notebook = await openNotebook({ categories: [home, unused, deleted], ideas });

    expect(selectIdeaTotals(notebook).categoryTotals).toEqual([
      { category: null, ideaCount: 2 },
      { category: home, ideaCount: 1 },
    ]);
  });

  it.each([
    { dayCounts: [100, 1, 3], expectedDayCount: 3 },
    { dayCounts: [10, 2, 4, 1], expectedDayCount: 3 },
    { dayCounts: [-5], expectedDayCount: 0 },
  ])('has a median of $expectedDayCount days for $dayCounts', async (testCase) => {
    const ideas = testCase.dayCounts.map((dayCount) => buildCompletedIdea(0, dayCount * DAY_MS));
    const notebook = await openNotebook({ ideas });

    expect(selectIdeaTotals(notebook).medianCompletionMs).toBe(testCase.expectedDayCount * DAY_MS);
  });

  it('has no median while no idea is completed', async () => {
    const notebook = await openNotebook({ ideas: [buildIdea()] });

    expect(selectIdeaTotals(notebook).medianCompletionMs).toBeNull();
  });
});

describe('selectWeeklyCounts in New York', () => {
  setTimeZone('America/New_York');

  /** Returns the three weeks from the one that holds 28 October 2026. */
  async function listWeeks(ideas: Idea[], firstWeekday: number) {
    const { getStartOfWeek } = createFormatter({
      localeTag: 'en-US',
      uses24HourClock: null,
      firstWeekday,
      dayNames: { yesterday: '', today: '', tomorrow: '' },
      getCurrentTime: Date.now,
    });
    const firstWeekStart = getStartOfWeek(Date.parse('2026-10-28T12:00Z'));
    return selectWeeklyCounts(await openNotebook({ ideas }), firstWeekStart, 3);
  }

  function buildIdeasAt(...times: string[]): Idea[] {
    return times.map((time) => buildIdea({ createdAt: Date.parse(time) }));
  }

  it.each([
    { firstWeekday: MONDAY, expectedCounts: [2, 0, 0] },
    { firstWeekday: SUNDAY, expectedCounts: [0, 2, 0] },
  ])(
    'keeps both ends of the 25-hour day in one week if firstWeekday is $firstWeekday',
    async ({ firstWeekday, expectedCounts }) => {
      const ideas = buildIdeasAt('2026-11-01T04:30Z', '2026-11-02T04:30Z');

      const weeks = await listWeeks(ideas, firstWeekday);

      expect(weeks.map((week) => week.capturedCount)).toEqual(expectedCounts);
    },
  );

  it('starts each week at local midnight across the clock change', async () => {
    const weeks = await listWeeks([], MONDAY);

    expect(weeks.map((week) => week.startsAt)).toEqual(
      ['2026-10-26T04:00Z', '2026-11-02T05:00Z', '2026-11-09T05:00Z'].map(Date.parse),
    );
  });

  it('ignores ideas before the first week and after the last', async () => {
    const weeks = await listWeeks(buildIdeasAt('2026-10-26T03:59Z', '2026-11-16T05:00Z'), MONDAY);

    expect(weeks.map((week) => week.capturedCount)).toEqual([0, 0, 0]);
  });

  it('counts a completion in its own week', async () => {
    const idea = buildCompletedIdea(Date.parse('2026-10-27'), Date.parse('2026-11-10'));

    const weeks = await listWeeks([idea], MONDAY);

    expect(weeks.map((week) => [week.capturedCount, week.completedCount])).toEqual([
      [1, 0],
      [0, 0],
      [0, 1],
    ]);
  });
});
