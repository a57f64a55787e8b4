import { memoize } from 'es-toolkit/function/memoize';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { deleteCategory, ensureCategory } from '@/db/categoryRepository';
import { createEntry, deleteEntry } from '@/db/entryRepository';
import { deleteIdea } from '@/db/ideaRepository';
import type { Transaction } from '@/db/transaction';
import { createCategoryFinder } from '@/utils/brainDump/categoryMarkers';
import {
  concatenateDumpDrafts,
  extractDumpRows,
  type DumpDraft,
} from '@/utils/brainDump/dumpDraft';
import type { CollectionName } from '@domain/records';

import { DUMP_DRAFT_KEY, selectDumpDraft, toStoredDraft } from './dumpDrafts';
import { planDump, type DumpPlan, type ExcessDestination } from './planDump';

export interface SavedDump {
  plan: DumpPlan;
  /** The draft before saving. */
  draft: DumpDraft;
  createdRecords: { collection: CollectionName; id: string }[];
}

function createPlannedRecords(transaction: Transaction, plan: DumpPlan): void {
  const categoryRows = transaction.committed.indexes.categories.get('live');
  const findCategory = createCategoryFinder(categoryRows.map((row) => row.record));
  const getCategoryId = memoize(
    (name: string) => (findCategory(name) ?? ensureCategory(transaction, name)).id,
  );
  // Lists show the latest record first, so decreasing times keep the typed order.
  let time = transaction.now;

  function createThoughts(texts: readonly string[], ideaId: string | null): void {
    for (const text of texts) {
      createEntry(transaction, { kind: 'thought', ideaId, text, occurredAt: time-- });
    }
  }

  for (const { row, note, thoughtTexts } of plan.ideas) {
    const createdAt = time--;
    const idea = transaction.createRecord('ideas', {
      title: row.title,
      note,
      categoryId: row.categoryName === null ? null : getCategoryId(row.categoryName),
      urgency: row.urgency,
      status: 'active',
      completedAt: null,
      importKey: null,
      createdAt,
      updatedAt: createdAt,
    });
    createThoughts(thoughtTexts, idea.id);
  }
  plan.thoughts.forEach(({ thoughtTexts }) => createThoughts(thoughtTexts, null));
}

/** Saves the rows of the stored draft that fit the limits, and keeps the others. Requires history. */
export function saveDump(
  transaction: Transaction,
  excessDestination: ExcessDestination,
): SavedDump {
  const draft = selectDumpDraft(transaction.committed);
  const plan = planDump(transaction.committed, draft, excessDestination, transaction.now);
  createPlannedRecords(transaction, plan);
  transaction.setValue(DUMP_DRAFT_KEY, toStoredDraft(extractDumpRows(draft, plan.remainingRows)));
  const createdRecords = [...transaction.rowChanges.values()].map(({ collection, row }) => ({
    collection,
    id: row.record.id,
  }));
  return { plan, draft, createdRecords };
}

/** Returns the draft as it was before saving, followed by any text that was typed since. */
function restoreDraft({ plan, draft }: SavedDump, currentDraft: DumpDraft): DumpDraft {
  if (isEqual(currentDraft, extractDumpRows(draft, plan.remainingRows))) {
    return draft;
  }
  const savedRows = [...plan.ideas, ...plan.thoughts].map(({ row }) => row);
  return concatenateDumpDrafts(extractDumpRows(draft, savedRows), currentDraft);
}

/** Deletes the records that `saveDump` created, and returns their text to the draft. */
export function undoDump(transaction: Transaction, savedDump: SavedDump): void {
  for (const { collection, id } of savedDump.createdRecords) {
    if (collection === 'ideas') {
      deleteIdea(transaction, id);
    } else if (collection === 'entries') {
      deleteEntry(transaction, id);
    } else {
      deleteCategory(transaction, id);
    }
  }
  const currentDraft = selectDumpDraft(transaction.committed);
  transaction.setValue(DUMP_DRAFT_KEY, restoreDraft(savedDump, currentDraft));
}
