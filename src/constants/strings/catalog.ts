export const LANGUAGES = ['en', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** One feature's user-facing text. A value is a string, or a function that builds one. */
export type Catalog<Strings> = Record<Language, Strings>;

/** English defines the keys, so a string that German lacks is a type error. */
export function defineCatalog<Strings>(catalog: {
  en: Strings;
  de: NoInfer<Strings>;
}): Catalog<Strings> {
  return catalog;
}

/** English and German both use the singular for exactly 1. */
export function selectPlural(count: number, singular: string, plural: string): string {
  return count === 1 ? singular : plural;
}
