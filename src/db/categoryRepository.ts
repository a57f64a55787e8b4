import { CATEGORY_COLORS, type Category, type CategoryColor } from '@domain/records';

import type { Transaction } from './transaction';

/** Two categories are the same category when their names have the same key. */
export function getCategoryNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Returns the live categories, including this transaction's changes. */
function listCategories(transaction: Transaction): Category[] {
  const ids = new Set(
    transaction.committed.indexes.categories.get('live').map((row) => row.record.id),
  );
  for (const { collection, row } of transaction.rowChanges.values()) {
    if (collection === 'categories') {
      ids.add(row.record.id);
    }
  }
  return [...ids]
    .map((id) => transaction.requireRow('categories', id).record)
    .filter((category) => !category.deleted);
}

function findCategoryByName(categories: Category[], name: string): Category | undefined {
  const nameKey = getCategoryNameKey(name);
  return categories.find((category) => getCategoryNameKey(category.name) === nameKey);
}

/** Returns the live category named `name`, creating it if there is none. */
export function ensureCategory(
  transaction: Transaction,
  name: string,
  color?: CategoryColor,
): Category {
  const categories = listCategories(transaction);
  return (
    findCategoryByName(categories, name) ??
    transaction.createRecord('categories', {
      name: name.trim(),
      color: color ?? CATEGORY_COLORS[categories.length % CATEGORY_COLORS.length]!,
      mergedIntoId: null,
    })
  );
}

/** Among live categories with equal names, keeps the smallest id and points the others to it. */
export function mergeEqualCategories(transaction: Transaction): void {
  const survivorIdsByNameKey = new Map<string, string>();
  const categories = listCategories(transaction).sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  for (const { id, name } of categories) {
    const nameKey = getCategoryNameKey(name);
    const mergedIntoId = survivorIdsByNameKey.get(nameKey);
    if (mergedIntoId) {
      const deletion = { deleted: true, deletedAt: transaction.now };
      transaction.updateRecord('categories', id, { ...deletion, mergedIntoId });
    } else {
      survivorIdsByNameKey.set(nameKey, id);
    }
  }
}

/** Renaming a category to the name of another one merges the two, with the other's colour. */
export function updateCategory(
  transaction: Transaction,
  id: string,
  fields: Pick<Category, 'name' | 'color'>,
): void {
  const otherCategories = listCategories(transaction).filter((category) => category.id !== id);
  // Either record can survive the merge, so both get the same name and colour.
  const { name, color } = findCategoryByName(otherCategories, fields.name) ?? fields;
  transaction.updateRecord('categories', id, { name: name.trim(), color });
  mergeEqualCategories(transaction);
}

/** The category's ideas are not rewritten: `selectCategory` resolves their reference to null. */
export function deleteCategory(transaction: Transaction, id: string): void {
  transaction.updateRecord('categories', id, { deleted: true, deletedAt: transaction.now });
}
