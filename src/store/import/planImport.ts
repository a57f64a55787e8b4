import { getCategoryNameKey } from '@/db/categoryRepository';
import type { NotebookContents } from '@/db/notebookContents';
import type { ImportedRecords } from '@/utils/import/importedRecords';
import { groupInSteps, visitInSteps, type Steps } from '@/utils/steps';
import { URGENCIES } from '@domain/records';

import type { ImportPlan } from './importPlan';
import { PlanDraft, type PlanOptions } from './planDraft';
import { planEntry } from './planEntries';
import { planCategory, planIdea } from './planIdeas';

/** Decides what importing `records` does to `notebook`, whose history must be loaded. */
export function* planImport(
  records: ImportedRecords,
  notebook: NotebookContents,
  options: PlanOptions,
): Steps<ImportPlan> {
  const draft = new PlanDraft(records, notebook, options);
  yield* draft.existingRecords.buildIndexes();

  yield* visitInSteps(notebook.indexes.categories.get('live'), ({ record }) =>
    draft.plan.categoryIdsByNameKey.set(getCategoryNameKey(record.name), record.id),
  );
  yield* visitInSteps(records.categories, (category) => planCategory(draft, category));

  const ideasByUrgency = yield* groupInSteps(records.ideas, (idea) => idea.urgency);
  const entriesByContinuedIdeaKey = yield* groupInSteps(records.entries, (entry) =>
    entry.isNoteOverflow ? entry.ideaKey : null,
  );
  // The most urgent ideas take the free plan's slots.
  for (const urgency of URGENCIES) {
    yield* visitInSteps(ideasByUrgency.get(urgency) ?? [], (idea) =>
      planIdea(draft, idea, entriesByContinuedIdeaKey.get(idea.key) ?? []),
    );
  }

  const attachmentsByEntryKey = yield* groupInSteps(records.attachments, (file) => file.entryKey);
  yield* visitInSteps(entriesByContinuedIdeaKey.get(null) ?? [], (entry) =>
    planEntry(draft, entry, attachmentsByEntryKey.get(entry.key) ?? []),
  );
  yield* visitInSteps(records.attachments, ({ entryKey, fileName }) => {
    if (!draft.visitedKeys.entries.has(entryKey)) {
      draft.skip('invalidRecord', fileName);
    }
  });
  return draft.plan;
}
