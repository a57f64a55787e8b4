/** The web pages that the stores require a subscription app to link to. */
export const LEGAL_DOCUMENTS = ['termsOfUse', 'privacyPolicy'] as const;

export type LegalUrls = Record<(typeof LEGAL_DOCUMENTS)[number], string>;
