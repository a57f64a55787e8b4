import { getCategoryNameKey } from '@/db/categoryRepository';
import { selectCategory } from '@/db/selectors';
import type { ImportedCategory, ImportedEntry, ImportedIdea } from '@/utils/import/importedRecords';
import { splitIdeaIntoThoughts } from '@/utils/textLimits';

import type { PlanDraft } from './planDraft';
import { planEntry } from './planEntries';

export function planCategory(draft: PlanDraft, category: ImportedCategory): void {
  const { categoryIdsByNameKey, operations, addedCounts } = draft.plan;
  const nameKey = getCategoryNameKey(category.name);
  if (categoryIdsByNameKey.has(nameKey) || draft.plannedCategoryNameKeys.has(nameKey)) {
    return;
  }
  const renamedCategory = selectCategory(draft.notebook, category.sourceId);
  if (renamedCategory) {
    categoryIdsByNameKey.set(nameKey, renamedCategory.id);
    return;
  }
  const deletedCategory = draft.notebook.getRow('categories', category.sourceId ?? '')?.record;
  if (deletedCategory?.name === category.name && deletedCategory.mergedIntoId === null) {
    categoryIdsByNameKey.set(nameKey, deletedCategory.id);
    operations.push({ type: 'restoreCategory', id: deletedCategory.id });
  } else {
    draft.plannedCategoryNameKeys.add(nameKey);
    operations.push({ type: 'createCategory', category });
  }
  addedCounts.category += 1;
}

export function planIdea(
  draft: PlanDraft,
  idea: ImportedIdea,
  overflowEntries: ImportedEntry[],
): void {
  if (draft.skipRepetition('ideas', idea.key, idea.title)) {
    return;
  }
  const existingIdea = draft.existingRecords.findRecord('ideas', idea);
  const earlierThought = draft.existingRecords.findRecord('entries', idea);
  const slotCount = (existingIdea ?? idea).status === 'active' ? 1 : 0;
  if (existingIdea) {
    draft.plan.ideaIdsByKey.set(idea.key, existingIdea.id);
  }
  if (existingIdea?.deleted === false || earlierThought?.deleted === false) {
    draft.skip('alreadyImported', idea.title);
  } else if (
    draft.hasCapacity('activeIdeaCount', slotCount) &&
    draft.hasCapacity('thoughtCount', overflowEntries.length)
  ) {
    draft.usage.activeIdeaCount += slotCount;
    addIdea(draft, idea, existingIdea?.id);
  } else {
    planOverflowingIdea(draft, idea, overflowEntries.length);
  }
  // These directly follow their idea, so that a note is imported whole or not at all.
  overflowEntries.forEach((entry) => planEntry(draft, entry, []));
}

function addIdea(draft: PlanDraft, idea: ImportedIdea, deletedId: string | undefined): void {
  draft.plan.addedCounts.idea += 1;
  if (deletedId !== undefined) {
    draft.plan.operations.push({ type: 'restoreIdea', id: deletedId });
    return;
  }
  if (idea.categoryName !== null) {
    const name = idea.categoryName;
    planCategory(draft, { sourceId: null, name, color: null, createdAt: null, updatedAt: null });
  }
  draft.plan.operations.push({ type: 'createIdea', idea });
}

function planOverflowingIdea(
  draft: PlanDraft,
  idea: ImportedIdea,
  overflowEntryCount: number,
): void {
  const texts = splitIdeaIntoThoughts(idea, idea.categoryName);
  if (
    draft.options.overflowChoice === 'keepAsThoughts' &&
    draft.hasCapacity('thoughtCount', texts.length + overflowEntryCount)
  ) {
    draft.usage.thoughtCount += texts.length;
    draft.plan.addedCounts.thought += texts.length;
    draft.plan.convertedIdeaCount += 1;
    draft.plan.operations.push({ type: 'convertIdea', idea, texts });
  } else {
    draft.plan.leftOutCounts.idea += 1;
    draft.leftOutIdeaKeys.add(idea.key);
  }
}
