import type { CollectionName, RecordOf } from './records';

export const USAGE_COUNTERS = [
  'activeIdeaCount',
  'eventCount',
  'thoughtCount',
  'attachmentCount',
] as const;

export type UsageCounter = (typeof USAGE_COUNTERS)[number];
export type Usage = Record<UsageCounter, number>;

export const ZERO_USAGE: Usage = {
  activeIdeaCount: 0,
  eventCount: 0,
  thoughtCount: 0,
  attachmentCount: 0,
};

export const FREE_LIMITS: Usage = {
  activeIdeaCount: 5,
  eventCount: 100,
  thoughtCount: 100,
  attachmentCount: 50,
};

const COUNTER_SELECTORS: { [C in CollectionName]: (record: RecordOf<C>) => UsageCounter | null } = {
  categories: () => null,
  ideas: (idea) => (idea.status === 'active' ? 'activeIdeaCount' : null),
  entries: (entry) => (entry.kind === 'event' ? 'eventCount' : 'thoughtCount'),
  attachments: () => 'attachmentCount',
};

/** Returns the counter that `record` adds to, or null if it counts against no limit. */
export function getUsageCounter<C extends CollectionName>(
  collection: C,
  record: RecordOf<C> | undefined,
): UsageCounter | null {
  return !record || record.deleted ? null : COUNTER_SELECTORS[collection](record);
}

/** Returns `usage` after `previous` (undefined for a creation) is replaced by `next`. */
export function applyUsageChange<C extends CollectionName>(
  usage: Usage,
  collection: C,
  previous: RecordOf<C> | undefined,
  next: RecordOf<C>,
): Usage {
  const previousCounter = getUsageCounter(collection, previous);
  const nextCounter = getUsageCounter(collection, next);
  const result = { ...usage };
  if (previousCounter) {
    result[previousCounter] -= 1;
  }
  if (nextCounter) {
    result[nextCounter] += 1;
  }
  return result;
}

/**
 * Returns the first counter that both increased and ends above `limits`, or null. A counter that
 * is already above its limit blocks only further increases.
 */
export function findExceededCounter(
  before: Usage,
  after: Usage,
  limits: Usage = FREE_LIMITS,
): UsageCounter | null {
  const exceededCounter = USAGE_COUNTERS.find(
    (counter) => after[counter] > before[counter] && after[counter] > limits[counter],
  );
  return exceededCounter ?? null;
}
