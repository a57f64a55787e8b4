import { splitAtLength } from './textLimits';

export interface MatchRange {
  start: number;
  end: number;
}

/** Every character except ASCII and CJK ideographs, which need no folding beyond lower case. */
const FOLDABLE_CHARACTER = /[^\0-\x7f\u4e00-\u9fff]/gu;

/** Accents, Hebrew and Arabic vowel points, the soft hyphen and variation selectors. */
const IGNORED_MARKS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]|\u00ad|[\ufe00-\ufe0f]/g;

/** Lower-case characters that Unicode does not decompose to the form that people type. */
const SUBSTITUTIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};

const DEFAULT_SNIPPET_LEAD_LENGTH = 36;
/** More than any row can show. Laying out a whole note of 10,000 characters drops frames. */
const MAX_SNIPPET_LENGTH = 500;

const foldedCharacterCache = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacterCache.get(character);
  if (folded === undefined) {
    const decomposed = character.normalize('NFKD').toLowerCase().replace(IGNORED_MARKS, '');
    folded = Array.from(decomposed, (part) => SUBSTITUTIONS[part] ?? part).join('');
    foldedCharacterCache.set(character, folded);
  }
  return folded;
}

/** Removes case, accents and typographic variants, so that a substring test ignores them. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(FOLDABLE_CHARACTER, foldCharacter);
}

/** An empty result means that `query` searches for nothing. */
export function foldQuery(query: string): string {
  return foldText(query).trim();
}

/** For each code unit of `foldText(text)`, returns the range of `text` that produced it. */
function mapFoldedIndexes(text: string): MatchRange[] {
  const sourceRanges: MatchRange[] = [];
  let start = 0;
  for (const character of text) {
    const range = { start, end: start + character.length };
    const foldedLength = character < '\x80' ? 1 : foldText(character).length;
    const previousRange = sourceRanges.at(-1);
    if (foldedLength === 0 && previousRange) {
      // A combining accent is highlighted with its letter.
      previousRange.end = range.end;
    }
    for (let count = 0; count < foldedLength; count += 1) {
      sourceRanges.push(range);
    }
    start = range.end;
  }
  return sourceRanges;
}

/** Returns the sorted, disjoint ranges of `text` that match `query`. `end` is exclusive. */
export function findMatchRanges(text: string, query: string): MatchRange[] {
  const foldedQuery = foldQuery(query);
  const foldedText = foldedQuery === '' ? '' : foldText(text);
  if (foldedText === '' || !foldedText.includes(foldedQuery)) {
    return [];
  }
  const sourceRanges = mapFoldedIndexes(text);
  const ranges: MatchRange[] = [];
  let index = foldedText.indexOf(foldedQuery);
  while (index !== -1) {
    const { start } = sourceRanges[index]!;
    const { end } = sourceRanges[index + foldedQuery.length - 1]!;
    const previousRange = ranges.at(-1);
    if (previousRange && start < previousRange.end) {
      // Two matches share one character that folds to several, such as "s" twice in "ß".
      previousRange.end = end;
    } else {
      ranges.push({ start, end });
    }
    index = foldedText.indexOf(foldedQuery, index + foldedQuery.length);
  }
  return ranges;
}

function findSnippetStart(line: string, matchStart: number, leadLength: number): number {
  if (matchStart <= leadLength) {
    return 0;
  }
  const spaceIndex = line.indexOf(' ', matchStart - leadLength);
  return spaceIndex !== -1 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart;
}

/** Returns `text` on one line, starting at most `leadLength` characters before its first match. */
export function createSnippet(
  text: string,
  query: string,
  leadLength = DEFAULT_SNIPPET_LEAD_LENGTH,
): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const start = findSnippetStart(line, findMatchRanges(line, query)[0]?.start ?? 0, leadLength);
  const [snippet] = splitAtLength(line.slice(start), MAX_SNIPPET_LENGTH);
  return start === 0 ? snippet : `…${snippet}`;
}
