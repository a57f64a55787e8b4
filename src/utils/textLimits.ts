import { compact } from 'es-toolkit/array/compact';

import { MAX_LENGTHS } from '@domain/limits';

/** Matches at an index inside an emoji sequence or before a combining mark. */
const CLUSTER_INTERIOR = /(?<=\u200d)|(?=[\p{M}\p{Emoji_Modifier}\u200d\u{e0020}-\u{e007f}])/uy;
const TRAILING_REGIONAL_INDICATORS = /[\u{1f1e6}-\u{1f1ff}]*$/u;
const FLAG_LENGTH = 4;
const TRAILING_URL = /https?:\/\/\S*$/;
const LINE_BREAK = /\r\n?|\n/;

function isInsideSurrogatePair(text: string, index: number): boolean {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff;
}

function isInsideCluster(text: string, index: number): boolean {
  CLUSTER_INTERIOR.lastIndex = index;
  if (isInsideSurrogatePair(text, index) || CLUSTER_INTERIOR.test(text)) {
    return true;
  }
  const indicators = TRAILING_REGIONAL_INDICATORS.exec(text.slice(0, index))?.[0] ?? '';
  return indicators.length % FLAG_LENGTH !== 0;
}

/**
 * Splits `text` into a head of at most `maxLength` UTF-16 code units and the remainder, without
 * dividing an emoji or separating a letter from its accents.
 */
export function splitAtLength(text: string, maxLength: number): [head: string, tail: string] {
  if (text.length <= maxLength) {
    return [text, ''];
  }
  let index = maxLength;
  while (index > 0 && isInsideCluster(text, index)) {
    index -= 1;
  }
  if (index === 0) {
    // One cluster is longer than maxLength, so only its surrogate pairs can stay whole.
    index = isInsideSurrogatePair(text, maxLength) ? maxLength - 1 : maxLength;
  }
  return [text.slice(0, index), text.slice(index)];
}

/** Like `splitAtLength`, but splits at the last space if that keeps over half of the head. */
export function splitAtWord(text: string, maxLength: number): [head: string, tail: string] {
  const spaceIndex = text.lastIndexOf(' ', maxLength);
  if (text.length > maxLength && spaceIndex > maxLength / 2) {
    return [text.slice(0, spaceIndex), text.slice(spaceIndex + 1)];
  }
  return splitAtLength(text, maxLength);
}

/** Returns at least one part, each within the limit of an entry's text. */
export function splitEntryText(text: string): string[] {
  const parts: string[] = [];
  let remainder = text;
  do {
    const [head, tail] = splitAtWord(remainder, MAX_LENGTHS.entryText);
    parts.push(head);
    remainder = tail;
  } while (remainder !== '');
  return parts;
}

/** A URL that crosses the limit is whole in the tail, because its halves would open nothing. */
function splitTitle(line: string): [head: string, tail: string] {
  const [head, tail] = splitAtWord(line, MAX_LENGTHS.title);
  const isInsideWord = /\S/.test(line.charAt(head.length));
  const urlIndex = isInsideWord ? head.search(TRAILING_URL) : -1;
  return urlIndex === -1 ? [head, tail] : [head.slice(0, urlIndex) || head, line.slice(urlIndex)];
}

export interface TitleAndNote {
  title: string;
  note: string;
}

/**
 * Keeps the first line of `title`, up to the title limit, and moves the rest to the start of
 * `note`. The returned note may exceed the note limit.
 */
export function moveTitleOverflowToNote({ title, note }: TitleAndNote): TitleAndNote {
  const [firstLine = '', ...otherLines] = title.trim().split(LINE_BREAK);
  const [head, tail] = splitTitle(firstLine.trim());
  const overflow = [tail, ...otherLines].join('\n').trim();
  return { title: head.trim(), note: [overflow, note].filter((part) => part !== '').join('\n') };
}

/** Returns the texts of the thoughts that replace an idea. Its category becomes a `#name` line. */
export function splitIdeaIntoThoughts(
  { title, note }: TitleAndNote,
  categoryName: string | null,
): string[] {
  return splitEntryText(compact([title, note, categoryName && `#${categoryName}`]).join('\n'));
}
