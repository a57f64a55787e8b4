import dayjs from 'dayjs';

import type { Entry } from '@domain/records';

type DatedRow = { record: Pick<Entry, 'occurredAt'> };

interface DayBoundaries {
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Compares `rows[index]` with its two neighbours only, so the cost is independent of `rows`. */
export function findDayBoundaries(rows: readonly DatedRow[], index: number): DayBoundaries {
  const day = dayjs(rows[index]?.record.occurredAt);
  const isOtherDay = (row: DatedRow | undefined): boolean =>
    !row || !day.isSame(row.record.occurredAt, 'day');
  return { isFirstOfDay: isOtherDay(rows[index - 1]), isLastOfDay: isOtherDay(rows[index + 1]) };
}
