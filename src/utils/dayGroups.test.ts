import { setTimeZone } from '@test/timeZone';

import { findDayBoundaries } from './dayGroups';

function listBoundaries(...times: string[]) {
  const rows = times.map((time) => ({ record: { occurredAt: Date.parse(time) } }));
  return rows.map((_, index) => findDayBoundaries(rows, index));
}

describe('findDayBoundaries in New York', () => {
  setTimeZone('America/New_York');

  it('keeps both ends of the 25-hour day on 1 November in one group', () => {
    expect(listBoundaries('2026-11-02T04:30Z', '2026-11-01T04:30Z')).toEqual([
      { isFirstOfDay: true, isLastOfDay: false },
      { isFirstOfDay: false, isLastOfDay: true },
    ]);
  });

  it('starts a group at local midnight', () => {
    expect(listBoundaries('2026-11-02T05:00Z', '2026-11-02T04:59Z')).toEqual([
      { isFirstOfDay: true, isLastOfDay: true },
      { isFirstOfDay: true, isLastOfDay: true },
    ]);
  });
});
