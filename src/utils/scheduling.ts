/** One frame, which leaves room for garbage collection within the 50 ms limit on blocking. */
const TIME_SLICE_MS = 16;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `visit` for each item, and yields to the event loop whenever a time slice is used up. */
export async function forEachInTimeSlices<T>(
  items: Iterable<T>,
  visit: (item: T) => void,
): Promise<void> {
  let deadline = Date.now() + TIME_SLICE_MS;
  for (const item of items) {
    visit(item);
    if (Date.now() >= deadline) {
      await yieldToEventLoop();
      deadline = Date.now() + TIME_SLICE_MS;
    }
  }
}
