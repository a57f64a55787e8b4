import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { TextField } from '@/components/ui/TextField';
import { categoryStrings } from '@/constants/strings/categories';
import { commonStrings } from '@/constants/strings/common';
import { deleteCategory, getCategoryNameKey } from '@/db/categoryRepository';
import { useCategories } from '@/hooks/categories/useCategories';
import { getCategoryDraftKey, useCategoryForm } from '@/hooks/categories/useCategoryForm';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useGoBack } from '@/hooks/useGoBack';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import type { Category } from '@domain/records';

import { CategoryColorPicker } from './CategoryColorPicker';

function DeleteCategoryButton({ category: { id, name } }: { category: Category }): ReactNode {
  const { haptics } = useServices();
  const { notebookStore } = useStores();
  const strings = useStrings(categoryStrings);
  const common = useStrings(commonStrings);
  const { confirm } = useDialog();
  const goBack = useGoBack();
  const runWrite = useRunWrite();

  function storeDeletion(): Promise<void> {
    return notebookStore.getState().write((transaction) => {
      deleteCategory(transaction, id);
      transaction.setValue(getCategoryDraftKey(id), null);
    });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: strings.deleteTitle(name),
      message: strings.deleteMessage,
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(storeDeletion))) {
      haptics.playImpact();
      goBack();
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={strings.deleteCategory}
      onPress={confirmAndDelete}
    />
  );
}

/** Edits `category`, or creates one if it is null. */
export function CategoryEditor({ category }: { category: Category | null }): ReactNode {
  const strings = useStrings(categoryStrings);
  const { values, errors, hasSubmitted, updateValues, submit, cancel } = useCategoryForm(category);
  const nameKey = getCategoryNameKey(values.name);
  const duplicate = useCategories().find(
    ({ id, name }) => id !== category?.id && getCategoryNameKey(name) === nameKey,
  );

  return (
    <Sheet
      title={category ? strings.editCategory : strings.newCategory}
      headerAction={category && <DeleteCategoryButton category={category} />}
      footer={<SheetActions onCancel={cancel} onConfirm={submit} />}
    >
      <TextField
        label={strings.name}
        placeholder={strings.namePlaceholder}
        value={values.name}
        error={hasSubmitted || nameKey !== '' ? errors.name : undefined}
        hint={duplicate && !hasSubmitted ? strings.mergeHint(duplicate.name) : undefined}
        onChangeText={(name) => updateValues({ name })}
        onSubmitEditing={submit}
        autoFocus={!category}
        enterKeyHint="done"
      />
      <CategoryColorPicker value={values.color} onChange={(color) => updateValues({ color })} />
    </Sheet>
  );
}
