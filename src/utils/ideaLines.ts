import { MAX_LENGTHS } from '@domain/limits';
import { DEFAULT_URGENCY, type Urgency } from '@domain/records';

import { moveTitleOverflowToNote } from './textLimits';

export interface IdeaLine {
  title: string;
  /** Never truncated, so it may exceed the note limit. */
  note: string;
  urgency: Urgency;
  /** The first `#word` as typed, without the `#`. */
  categoryName: string | null;
}

export interface IdeaLineWithSource extends IdeaLine {
  /** Indexes into `splitLines(text)`: the title line up to the last note line. `end` is exclusive. */
  lineRange: { start: number; end: number };
  /** True if the title line has a ticked checkbox. */
  isChecked: boolean;
}

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const BULLET = /^(?:[•◦▪▫‣⁃●○■·]|(?:[-*+–—]|\(?\d{1,3}[.)]|\(?[a-z]\))(?=\s|$))\s*/;
/** The day of a German date looks like the number of a list item. */
const GERMAN_DATE =
  /^(?:[0-2]?\d|3[01])\. (?:Januar|Februar|März|April|Mai|Juni|Juli|August|September|Oktober|November|Dezember)(?!\p{L})/u;
/** Text copied from a web page has lines that hold only zero-width characters. */
const VISIBLE_CHARACTER = /[^\s\u200b-\u200f\u2060]/;
const CHECKBOX = /^(?:\[[ xX✓✔]?\](?=\s|$)|[☐□☑☒✓✔✅⬜]\ufe0f?)\s*/;
const CHECK_MARK = /[xX✓✔☑☒✅]/;
const URGENCY_MARKER = /^!+$/;
const CATEGORY_MARKER = /^#(\p{L}[\p{L}\p{M}\p{N}_-]*)([.,;:!?]*)$/u;
const TAB_WIDTH = 4;
/** Keyboards and dictation insert single stray spaces, so one space is not an indentation. */
const MIN_INDENT_WIDTH = 2;

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK);
}

function measureIndentWidth(line: string): number {
  const indentation = line.slice(0, line.length - line.trimStart().length);
  return indentation.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
}

function removeListMarkers(line: string): { text: string; isChecked: boolean } {
  const trimmedLine = line.trim();
  const item = GERMAN_DATE.test(trimmedLine) ? trimmedLine : trimmedLine.replace(BULLET, '');
  const checkbox = CHECKBOX.exec(item)?.[0] ?? '';
  return { text: item.slice(checkbox.length), isChecked: CHECK_MARK.test(checkbox) };
}

function parseTitleLine(text: string): IdeaLine {
  let title = '';
  let urgency = DEFAULT_URGENCY;
  let categoryName: string | null = null;
  for (const spacedWord of text.match(/\s*\S+/g) ?? []) {
    const word = spacedWord.trimStart();
    const [, name, punctuation = ''] = CATEGORY_MARKER.exec(word) ?? [];
    if (URGENCY_MARKER.test(word)) {
      urgency = word.length > 1 || urgency === 'very_urgent' ? 'very_urgent' : 'urgent';
    } else if (categoryName === null && name && name.length <= MAX_LENGTHS.categoryName) {
      categoryName = name;
      title += title === '' ? '' : punctuation;
    } else {
      title += spacedWord;
    }
  }
  // A line that holds only markers keeps them as its title, so that the line is not lost.
  return { ...moveTitleOverflowToNote({ title: title || text, note: '' }), urgency, categoryName };
}

/** Builds ideas from lines that arrive one at a time, so a long file can be read in steps. */
export class IdeaLineReader {
  readonly ideas: IdeaLineWithSource[] = [];

  private lineCount = 0;
  private titleIndentWidth = 0;

  addLine(line: string): void {
    const lineIndex = this.lineCount++;
    const { text, isChecked } = removeListMarkers(line);
    if (!VISIBLE_CHARACTER.test(text)) {
      return;
    }
    const indentWidth = measureIndentWidth(line);
    const previousIdea = this.ideas.at(-1);
    if (previousIdea && indentWidth - this.titleIndentWidth >= MIN_INDENT_WIDTH) {
      previousIdea.note += previousIdea.note === '' ? text : `\n${text}`;
      previousIdea.lineRange.end = lineIndex + 1;
    } else {
      const lineRange = { start: lineIndex, end: lineIndex + 1 };
      this.ideas.push({ ...parseTitleLine(text), lineRange, isChecked });
      this.titleIndentWidth = indentWidth;
    }
  }
}

/** Like `parseIdeaLines`, with the lines of `text` that each idea came from. */
export function parseIdeaLinesWithSource(text: string): IdeaLineWithSource[] {
  const reader = new IdeaLineReader();
  splitLines(text).forEach((line) => reader.addLine(line));
  return reader.ideas;
}

/**
 * Returns one idea per line. A separate `!` or `!!` sets the urgency and the first `#word` the
 * category. List markers are removed, and indented lines become the note of the idea above.
 */
export function parseIdeaLines(text: string): IdeaLine[] {
  return parseIdeaLinesWithSource(text).map(({ title, note, urgency, categoryName }) => ({
    title,
    note,
    urgency,
    categoryName,
  }));
}
