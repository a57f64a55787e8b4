import { MINUTE_MS } from '@domain/units';

import { roundDuration } from './roundDuration';

it.each([
  [0, 'minutes', 1],
  [59, 'minutes', 59],
  [59.6, 'hours', 1],
  [23 * 60, 'hours', 23],
  [23.6 * 60, 'days', 1],
  [70 * 60, 'days', 3],
])('rounds %d minutes to the unit %s and the count %d', (minuteCount, unit, count) => {
  expect(roundDuration(minuteCount * MINUTE_MS)).toEqual({ unit, count });
});
