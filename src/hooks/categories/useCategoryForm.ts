import { useState } from 'react';

import { categoryStrings } from '@/constants/strings/categories';
import { ensureCategory, updateCategory } from '@/db/categoryRepository';
import { selectLiveRecord } from '@/db/selectors';
import type { ValueKey } from '@/db/storageKeys';
import type { Transaction } from '@/db/transaction';
import { useStores } from '@/hooks/useAppContext';
import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import { useNotebook } from '@/hooks/useNotebook';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { useStrings } from '@/hooks/useStrings';
import { findFormErrors } from '@/utils/formErrors';
import { createCategoryFormSchema } from '@/utils/ideaSchemas';
import { pickChanges } from '@/utils/pickChanges';
import { CATEGORY_COLORS, type Category } from '@domain/records';

import { useCategories } from './useCategories';

type CategoryFormValues = Pick<Category, 'name' | 'color'>;

/** A draft holds only the changed fields, so an untouched field keeps a value that is pulled. */
export function getCategoryDraftKey(id: string | undefined): ValueKey<Partial<CategoryFormValues>> {
  return `draft/category/${id ?? 'new'}`;
}

/** Edits `category`, or creates one if it is null. */
export function useCategoryForm(category: Category | null): DraftForm<CategoryFormValues> {
  const { notebookStore } = useStores();
  const schema = createCategoryFormSchema(useStrings(categoryStrings));
  const runWrite = useRunWrite();
  const saveDraft = useSaveDraft();
  const nextColor = CATEGORY_COLORS[useCategories().length % CATEGORY_COLORS.length]!;
  const draftKey = getCategoryDraftKey(category?.id);
  const draft = useNotebook((notebook) => notebook.getValue(draftKey));
  const [initialValues] = useState({
    name: category?.name ?? '',
    color: category?.color ?? nextColor,
  });
  const [openingValues] = useState({ ...initialValues, ...draft });

  function storeCategory(transaction: Transaction, values: CategoryFormValues): void {
    const current = selectLiveRecord(transaction, 'categories', category?.id ?? null);
    if (current) {
      updateCategory(transaction, current.id, {
        ...current,
        ...pickChanges(initialValues, values),
      });
    } else {
      ensureCategory(transaction, values.name, values.color);
    }
    transaction.setValue(draftKey, null);
  }

  return useDraftForm({
    initialValues,
    values: openingValues,
    validate: (values) => findFormErrors(schema, values),
    storeDraft: (values) => saveDraft(draftKey, values && pickChanges(initialValues, values)),
    save: (values) =>
      runWrite(() =>
        notebookStore.getState().write((transaction) => storeCategory(transaction, values)),
      ),
  });
}
