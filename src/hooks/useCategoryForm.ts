import { useState } from 'react';

import { categoryStrings } from '@/constants/strings/categories';
import { ensureCategory, updateCategory } from '@/db/categoryRepository';
import { selectLiveRecord } from '@/db/selectors';
import type { ValueKey } from '@/db/storageKeys';
import type { Transaction } from '@/db/transaction';
import { findFormErrors } from '@/utils/formErrors';
import { createCategoryFormSchema } from '@/utils/ideaSchemas';
import { CATEGORY_COLORS, type Category } from '@domain/records';

import { useStores } from './useAppContext';
import { useCategories } from './useCategories';
import { useDraftForm, type DraftForm } from './useDraftForm';
import { useNotebook } from './useNotebook';
import { useRunWrite } from './useRunWrite';
import { useSaveDraft } from './useSaveDraft';
import { useStrings } from './useStrings';

type CategoryFormValues = Pick<Category, 'name' | 'color'>;

export function getCategoryDraftKey(id: string | undefined): ValueKey<CategoryFormValues> {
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
  const [openingValues] = useState(draft ?? initialValues);

  function storeCategory(transaction: Transaction, { name, color }: CategoryFormValues): void {
    const current = selectLiveRecord(transaction, 'categories', category?.id ?? null);
    if (current) {
      // An untouched field keeps a value that was pulled while the editor was open.
      updateCategory(transaction, current.id, {
        name: name === initialValues.name ? current.name : name,
        color: color === initialValues.color ? current.color : color,
      });
    } else {
      ensureCategory(transaction, name, color);
    }
    transaction.setValue(draftKey, null);
  }

  return useDraftForm({
    initialValues,
    values: openingValues,
    validate: (values) => findFormErrors(schema, values),
    storeDraft: (values) => saveDraft(draftKey, values),
    save: (values) =>
      runWrite(() =>
        notebookStore.getState().write((transaction) => storeCategory(transaction, values)),
      ),
  });
}
