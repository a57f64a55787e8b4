import { moveTitleOverflowToNote, type TitleAndNote } from './textLimits';

/** Appends `addition`, after `separator` unless `text` is empty or already ends with one. */
export function appendText(text: string, addition: string, separator = ' '): string {
  const isSeparated = text === '' || text.endsWith(separator) || text.endsWith('\n');
  return isSeparated ? text + addition : text + separator + addition;
}

/** Recognisers end each segment with a full stop, which a title does not have. */
export function removeFullStop(segment: string): string {
  return segment.replace(/([^.])\.$/, '$1');
}

/** The first segment becomes the title of an idea that has none. Others continue its note. */
export function appendToIdea({ title, note }: TitleAndNote, segment: string): TitleAndNote {
  return title.trim() === ''
    ? moveTitleOverflowToNote({ title: removeFullStop(segment), note })
    : { title, note: appendText(note, segment) };
}

/** Returns null if `entryText` contains `transcript`, as it does after an unedited dictation. */
export function getDistinctTranscript(transcript: string | null, entryText: string): string | null {
  return transcript === null || entryText.includes(transcript) ? null : transcript;
}
