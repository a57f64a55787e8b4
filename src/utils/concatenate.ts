/** Unlike `flat`, `concat` copies whole arrays natively, which matters without a JIT. */
export function concatenate<Item>(arrays: (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...arrays);
}
