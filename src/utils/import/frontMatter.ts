const FRONT_MATTER = /^---[ \t]*\n([^]*?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const PROPERTY = /^([^\s#-][^:]*):(?:\s|$)/;
/** An indented or blank line, an item of a list, or a comment. */
const CONTINUATION = /^(?:\s|$|-(?:\s|$)|#)/;

export interface FrontMatter {
  /** In UTF-16 code units, with both delimiter lines. */
  length: number;
  propertyNames: string[];
}

/**
 * Returns the YAML block at the start of `head`. Returns null for other text between two
 * horizontal rules, which look like its delimiters.
 */
export function findFrontMatter(head: string): FrontMatter | null {
  const match = FRONT_MATTER.exec(head);
  if (!match) {
    return null;
  }
  const lines = match[1]!.split('\n');
  const isYaml =
    PROPERTY.test(lines[0]!) &&
    lines.every((line) => PROPERTY.test(line) || CONTINUATION.test(line));
  const propertyNames = lines.flatMap((line) => PROPERTY.exec(line)?.[1] ?? []);
  return isYaml ? { length: match[0].length, propertyNames } : null;
}
