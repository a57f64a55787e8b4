import { compact } from 'es-toolkit/array/compact';

/** Separates `paragraphs` by a blank line, and omits the empty ones. */
export function joinParagraphs(paragraphs: readonly (string | undefined)[]): string {
  return compact(paragraphs).join('\n\n');
}
