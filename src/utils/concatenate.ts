/** Unlike `flat`, `concat` copies whole arrays natively, which matters without a JIT. */
export function concatenateArrays<Item>(arrays: (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...arrays);
}
