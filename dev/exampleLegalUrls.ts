import type { LegalUrls } from '@/services/legalUrls';

export const EXAMPLE_LEGAL_URLS: LegalUrls = {
  termsOfUse: 'https://example.com/terms',
  privacyPolicy: 'https://example.com/privacy',
};
