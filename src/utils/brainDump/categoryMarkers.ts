import type { Category } from '@domain/records';

const WORD = /\p{L}[\p{L}\p{M}\p{N}]*|\p{N}+/gu;
const MARKER_BEFORE_CURSOR = /(?:^|\s)#([\p{L}\p{M}\p{N}_-]*)$/u;
const MARKER_AFTER_CURSOR = /^[\p{L}\p{M}\p{N}_-]* ?/u;

/**
 * Returns the word that names a category after a `#`: "Side projects" gives "Side-projects".
 * It is empty for a name without letters, which no marker can express.
 */
export function getMarkerName(categoryName: string): string {
  return (categoryName.replace(/^\P{L}+/u, '').match(WORD) ?? []).join('-');
}

function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

function getMarkerKey(name: string): string {
  return getNameKey(getMarkerName(name));
}

/** Returns a function that finds the category of a marker, preferring one of that exact name. */
export function createCategoryFinder(
  categories: readonly Category[],
): (markerName: string) => Category | undefined {
  const categoriesByKey = new Map([
    ...categories.map((category) => [getMarkerKey(category.name), category] as const),
    ...categories.map((category) => [getNameKey(category.name), category] as const),
  ]);
  return (markerName) => categoriesByKey.get(getNameKey(markerName));
}

function findMarkerBeforeCursor(text: string, cursorIndex: number): string | undefined {
  const lineStart = text.lastIndexOf('\n', cursorIndex - 1) + 1;
  return MARKER_BEFORE_CURSOR.exec(text.slice(lineStart, cursorIndex))?.[1];
}

/** Returns the categories that complete the marker that ends at `cursorIndex`. */
export function suggestCategories(
  categories: readonly Category[],
  text: string,
  cursorIndex: number,
): Category[] {
  const typedName = findMarkerBeforeCursor(text, cursorIndex);
  if (typedName === undefined) {
    return [];
  }
  return categories.filter(({ name }) => {
    const markerKey = getMarkerKey(name);
    return markerKey !== '' && markerKey.startsWith(getNameKey(typedName));
  });
}

/** Replaces the marker at `cursorIndex` with that of `categoryName`, followed by a space. */
export function completeMarker(text: string, cursorIndex: number, categoryName: string): string {
  const head = text.slice(0, text.lastIndexOf('#', cursorIndex - 1) + 1);
  const tail = text.slice(cursorIndex).replace(MARKER_AFTER_CURSOR, '');
  return `${head}${getMarkerName(categoryName)} ${tail}`;
}
