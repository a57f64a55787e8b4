import type { ImportedAttachment, ImportedEntry } from '@/utils/import/importedRecords';
import type { Entry } from '@domain/records';

import { isSameAttachment } from './existingRecords';
import type { AttachmentOperation } from './importPlan';
import type { PlanDraft } from './planDraft';

const ENTRY_COUNTERS = { event: 'eventCount', thought: 'thoughtCount' } as const;

export function planEntry(
  draft: PlanDraft,
  entry: ImportedEntry,
  importedAttachments: ImportedAttachment[],
): void {
  if (draft.skipRepetition('entries', entry.key, entry.text)) {
    return;
  }
  const existingEntry = draft.existingRecords.findRecord('entries', entry);
  const isLive = existingEntry?.deleted === false;
  const { kind } = existingEntry ?? entry;
  const candidates = matchAttachments(draft, importedAttachments, existingEntry);
  const needsAttachment = !existingEntry && entry.text.trim() === '';
  if (needsAttachment && candidates.length === 0) {
    // An entry whose files are all missing is reported through those files.
    if (importedAttachments.length === 0) {
      draft.skip('empty', '');
    }
    return;
  }
  // An entry waits with its idea, so that a later import can link the two.
  const fits =
    !draft.leftOutIdeaKeys.has(entry.ideaKey ?? '') &&
    draft.hasCapacity(ENTRY_COUNTERS[kind], 1) &&
    draft.hasCapacity('attachmentCount', needsAttachment ? 1 : 0);
  if (isLive) {
    draft.skip('alreadyImported', entry.text);
  } else if (fits) {
    draft.usage[ENTRY_COUNTERS[kind]] += 1;
    draft.plan.addedCounts[kind] += 1;
    resolveIdeaKey(draft, entry.ideaKey);
  } else {
    draft.plan.leftOutCounts[kind] += 1;
    draft.plan.leftOutCounts.file += candidates.length;
    return;
  }
  const attachments = candidates.filter((candidate) => reserveAttachment(draft, candidate));
  if (!isLive || attachments.length > 0) {
    const existingId = existingEntry?.id ?? null;
    draft.plan.operations.push({ type: 'saveEntry', entry, existingId, attachments });
  }
}

/** Links an entry to an idea that is in the notebook and not in the file, as for entries.csv. */
function resolveIdeaKey(draft: PlanDraft, key: string | null): void {
  if (key !== null && !draft.visitedKeys.ideas.has(key)) {
    const idea = draft.existingRecords.findRecord('ideas', { key, importKey: key });
    if (idea) {
      draft.plan.ideaIdsByKey.set(key, idea.id);
    }
  }
}

/** Returns the operations that one entry's attachments need, and skips the others. */
function matchAttachments(
  draft: PlanDraft,
  importedAttachments: ImportedAttachment[],
  existingEntry: Entry | undefined,
): AttachmentOperation[] {
  const unmatched = existingEntry
    ? [...draft.existingRecords.listAttachments(existingEntry.id)]
    : [];
  const operations: AttachmentOperation[] = [];
  for (const attachment of importedAttachments) {
    const index = unmatched.findIndex((candidate) => isSameAttachment(candidate, attachment));
    const [existing] = index === -1 ? [] : unmatched.splice(index, 1);
    const { zipEntry } = attachment;
    const isLocal = existing !== undefined && draft.options.localFileIds.has(existing.id);
    const source = zipEntry && !isLocal ? { ...attachment, zipEntry } : null;
    if (source || existing?.deleted) {
      operations.push({ existingId: existing?.id ?? null, source });
    } else {
      draft.skip(existing ? 'alreadyImported' : 'missingFile', attachment.fileName);
    }
  }
  const deletedWithEntry = unmatched.filter(
    ({ deleted, deletedAt }) => deleted && deletedAt === existingEntry?.deletedAt,
  );
  return [...operations, ...deletedWithEntry.map(({ id }) => ({ existingId: id, source: null }))];
}

function reserveAttachment(draft: PlanDraft, { existingId }: AttachmentOperation): boolean {
  const isLive = draft.notebook.getRow('attachments', existingId ?? '')?.record.deleted === false;
  const slotCount = isLive ? 0 : 1;
  const fits = draft.hasCapacity('attachmentCount', slotCount);
  if (fits) {
    draft.usage.attachmentCount += slotCount;
  }
  (fits ? draft.plan.addedCounts : draft.plan.leftOutCounts).file += 1;
  return fits;
}
