/** Returns a 64-bit hash of `text`: two 32-bit multiplicative hashes with different constants. */
function hashText(text: string): string {
  let first = 0x811c9dc5;
  let second = text.length;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    first = Math.imul(first ^ codeUnit, 0x01000193);
    second = Math.imul(((second << 13) | (second >>> 19)) ^ codeUnit, 0x9e3779b1);
  }
  return `${(first >>> 0).toString(36)}-${(second >>> 0).toString(36)}`;
}

/**
 * Returns the key of a source record from the values that identify it. Keys are stored as
 * `importKey`, so a change to this function makes earlier imports repeat their records.
 */
export function createContentKey(prefix: string, values: readonly (string | number)[]): string {
  return `${prefix}:${hashText(values.join('\0').normalize('NFKC'))}`;
}

/** Returns a key generator for one file, in which equal records are distinct and get numbered. */
export function createKeyGenerator(prefix: string): (values: readonly string[]) => string {
  const occurrenceCounts = new Map<string, number>();
  return (values) => {
    const key = createContentKey(prefix, values);
    const occurrenceCount = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrenceCount);
    return `${key}:${occurrenceCount}`;
  };
}
