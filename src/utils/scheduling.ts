/** One frame, which leaves time for garbage collection within the 50 ms limit on blocking. */
const TIME_SLICE_MS = 16;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Tells a long-running loop when to yield to the event loop. */
export class TimeSlicer {
  private deadline = Date.now() + TIME_SLICE_MS;

  isExpired(): boolean {
    return Date.now() >= this.deadline;
  }

  isHalfExpired(): boolean {
    return Date.now() >= this.deadline - TIME_SLICE_MS / 2;
  }

  async startNextSlice(): Promise<void> {
    await yieldToEventLoop();
    this.deadline = Date.now() + TIME_SLICE_MS;
  }
}

/** Calls `visit` for each item, and yields to the event loop whenever a time slice is used up. */
export async function forEachInTimeSlices<T>(
  items: Iterable<T>,
  visit: (item: T) => void,
): Promise<void> {
  const slicer = new TimeSlicer();
  for (const item of items) {
    visit(item);
    if (slicer.isExpired()) {
      await slicer.startNextSlice();
    }
  }
  // Otherwise the last slice and the first one of the caller's next loop form one block.
  if (slicer.isHalfExpired()) {
    await yieldToEventLoop();
  }
}
