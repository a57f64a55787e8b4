/** Returns a typed keyword in its canonical spelling: "Very urgent." becomes "very_urgent". */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/\.$/, '')
    .replace(/[\s-]+/g, '_');
}
