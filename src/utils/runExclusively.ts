import type { Mutex } from 'es-toolkit/promise/mutex';

/** Runs `operation` once every earlier operation on `mutex` has settled. */
export async function runExclusively<Result>(
  mutex: Mutex,
  operation: () => Promise<Result>,
): Promise<Result> {
  await mutex.acquire();
  try {
    return await operation();
  } finally {
    mutex.release();
  }
}
