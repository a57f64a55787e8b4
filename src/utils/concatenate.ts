import { chunk } from 'es-toolkit/array/chunk';

/** Spread arguments go on the call stack, which overflows at tens of thousands. */
const MAX_ARGUMENT_COUNT = 4096;

/** Unlike `flat`, `concat` copies whole arrays natively, which matters without a JIT. */
export function concatenateArrays<Item>(arrays: (readonly Item[])[]): Item[] {
  return chunk(arrays, MAX_ARGUMENT_COUNT).reduce<Item[]>(
    (items, batch) => items.concat(...batch),
    [],
  );
}
