import { strToU8, zipSync } from 'fflate';

export const KEEP_CREATED_AT = Date.UTC(2023, 6, 26, 12);
export const KEEP_EDITED_AT = Date.UTC(2023, 7, 1, 5);

export function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

export function buildKeepNote(overrides: object = {}): object {
  return {
    color: 'DEFAULT',
    isTrashed: false,
    isPinned: false,
    isArchived: false,
    title: 'Fix bike',
    textContent: 'Rear brake',
    createdTimestampUsec: KEEP_CREATED_AT * 1000,
    userEditedTimestampUsec: KEEP_EDITED_AT * 1000,
    ...overrides,
  };
}

export function buildZip(files: Record<string, string | Uint8Array>, level: 0 | 6 = 6): Uint8Array {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries), { level, mtime: KEEP_EDITED_AT });
}

/** Returns a Takeout archive. `mediaFiles` are keyed by file name. */
export function buildTakeout(notes: object[], mediaFiles: Record<string, Uint8Array> = {}) {
  const files: Record<string, string | Uint8Array> = { 'Takeout/Keep/Labels.txt': 'Home\nWork\n' };
  notes.forEach((note, index) => {
    files[`Takeout/Keep/Note(${index}).json`] = encodeJson(note);
    files[`Takeout/Keep/Note(${index}).html`] = '<html></html>';
  });
  for (const [fileName, bytes] of Object.entries(mediaFiles)) {
    files[`Takeout/Keep/${fileName}`] = bytes;
  }
  return buildZip(files);
}

export function buildTextList(ideaCount: number): Uint8Array {
  return strToU8(Array.from({ length: ideaCount }, (_, index) => `Idea ${index + 1}`).join('\n'));
}
