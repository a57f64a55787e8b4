/**
 * Long synchronous work, divided into steps of a few milliseconds. Each step yields the completed
 * fraction of the work, from 0 to 1. The caller decides whether to pause between steps.
 */
export type Steps<Result = void> = Generator<number, Result, void>;

export function* visitInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Steps {
  for (let index = 0; index < items.length; index += 1) {
    visit(items[index]!, index);
    yield (index + 1) / items.length;
  }
}

export function* groupInSteps<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Steps<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  yield* visitInSteps(items, (item) => {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  });
  return groups;
}

/** Runs `steps` as the part of a larger task that spans the fractions `start` to `end`. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
