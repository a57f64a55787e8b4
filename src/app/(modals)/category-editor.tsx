import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CategoryEditor } from '@/components/categories/CategoryEditor';
import { NotFoundSheet } from '@/components/ui/NotFoundSheet';
import { categoryStrings } from '@/constants/strings/categories';
import { useCategory } from '@/hooks/categories/useCategories';
import { useStrings } from '@/hooks/useStrings';

/** `id` edits a category. Without it, the editor creates one. */
export default function CategoryEditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const strings = useStrings(categoryStrings);
  // Saving can merge or delete the category, which must not change the sheet while it closes.
  const [category] = useState(useCategory(id ?? null));

  if (id !== undefined && !category) {
    return <NotFoundSheet title={strings.editCategory} />;
  }
  return <CategoryEditor category={category} />;
}
