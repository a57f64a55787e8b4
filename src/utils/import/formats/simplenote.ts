import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';

import { visitInSteps, type Steps } from '../../steps';
import { createContentKey } from '../contentKeys';
import type { RecordCollector } from '../recordCollector';
import { parseTimestamp } from '../timestamps';

interface SimplenoteExport {
  activeNotes: unknown[];
  trashedNotes?: unknown;
}

const timestampSchema = z.string().transform(parseTimestamp).catch(null);

const noteSchema = z.object({
  id: z.string().nullish(),
  content: z.string(),
  creationDate: timestampSchema,
  lastModified: timestampSchema,
  tags: z.array(z.string()).nullish(),
});

export function isSimplenoteExport(value: unknown): value is SimplenoteExport {
  return isPlainObject(value) && Array.isArray(value.activeNotes);
}

function addNote(value: unknown, isTrashed: boolean, collector: RecordCollector): void {
  const note = noteSchema.safeParse(value).data;
  if (!note) {
    collector.skipInvalidRecord(value);
  } else if (isTrashed) {
    collector.skip('trashed', note.content);
  } else {
    const identity = note.id ? [note.id] : [note.creationDate ?? 0, note.content];
    collector.addIdea({
      key: createContentKey('simplenote', identity),
      title: '',
      note: note.content.replace(/^\s*#{1,6} /, ''),
      labels: note.tags ?? [],
      createdAt: note.creationDate,
      updatedAt: note.lastModified,
    });
  }
}

export function readSimplenoteExport(
  { activeNotes, trashedNotes }: SimplenoteExport,
  collector: RecordCollector,
): Steps {
  const notes = activeNotes.concat(Array.isArray(trashedNotes) ? trashedNotes : []);
  return visitInSteps(notes, (note, index) =>
    addNote(note, index >= activeNotes.length, collector),
  );
}
