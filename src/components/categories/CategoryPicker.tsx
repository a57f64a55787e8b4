import { partition } from 'es-toolkit/array/partition';
import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { categoryStrings } from '@/constants/strings/categories';
import { commonStrings } from '@/constants/strings/common';
import { ensureCategory } from '@/db/categoryRepository';
import { useCategories, useCategory } from '@/hooks/categories/useCategories';
import { useStores } from '@/hooks/useAppContext';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import type { IdeaFormValues } from '@/store/ideas/ideaDrafts';

type CategoryChoice = Pick<IdeaFormValues, 'categoryId' | 'newCategoryName'>;

interface CategoryPickerProps {
  value: CategoryChoice;
  /** The error of `value.newCategoryName`. */
  error: string | undefined;
  onChange(changes: Partial<CategoryChoice>): void;
}

/** Picks a category, or creates one in place. Pressing the selected one clears the choice. */
export function CategoryPicker({ value, error, onChange }: CategoryPickerProps): ReactNode {
  const { notebookStore } = useStores();
  const strings = useStrings(categoryStrings);
  const common = useStrings(commonStrings);
  const runWrite = useRunWrite();
  const selectedId = useCategory(value.categoryId)?.id ?? null;
  const [isCreating, setIsCreating] = useState(value.newCategoryName !== '');
  // A choice made off the row comes first, so it is visible. A pressed chip stays where it is.
  const [firstId, setFirstId] = useState(selectedId);
  const categories = partition(useCategories(), ({ id }) => id === firstId).flat();
  const hasName = value.newCategoryName.trim() !== '';

  function closeField(categoryId: string | null): void {
    onChange({ categoryId, newCategoryName: '' });
    setFirstId(categoryId);
    setIsCreating(false);
  }

  async function addCategory(): Promise<void> {
    if (hasName && !error) {
      await runWrite(async () => {
        const { write } = notebookStore.getState();
        const { id } = await write((transaction) =>
          ensureCategory(transaction, value.newCategoryName),
        );
        closeField(id);
      });
    }
  }

  if (isCreating) {
    const button = hasName ? (
      <IconButton icon="check" color="primary" label={strings.addCategory} onPress={addCategory} />
    ) : (
      <IconButton
        icon="close"
        color="textSecondary"
        label={common.close}
        onPress={() => closeField(selectedId)}
      />
    );
    return (
      <TextField
        label={strings.name}
        placeholder={strings.namePlaceholder}
        value={value.newCategoryName}
        error={error}
        trailing={button}
        onChangeText={(newCategoryName) => onChange({ newCategoryName })}
        onSubmitEditing={addCategory}
        autoFocus
        enterKeyHint="done"
      />
    );
  }

  return (
    <ChipRow>
      <Chip
        icon="plus"
        label={categories.length === 0 ? strings.newCategory : strings.new}
        accessibilityLabel={strings.newCategory}
        onPress={() => setIsCreating(true)}
      />
      {categories.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          isSelected={id === selectedId}
          onPress={() => onChange({ categoryId: id === selectedId ? null : id })}
        />
      ))}
    </ChipRow>
  );
}
