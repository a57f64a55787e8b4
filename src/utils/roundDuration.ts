import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/units';

export interface RoundedDuration {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
}

/** Rounds `durationMs` to a whole number of its largest unit, and to at least one minute. */
export function roundDuration(durationMs: number): RoundedDuration {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  if (minuteCount < 60) {
    return { unit: 'minutes', count: Math.max(1, minuteCount) };
  }
  const hourCount = Math.round(durationMs / HOUR_MS);
  if (hourCount < 24) {
    return { unit: 'hours', count: hourCount };
  }
  return { unit: 'days', count: Math.round(durationMs / DAY_MS) };
}
