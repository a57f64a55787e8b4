import type { Language } from '@/constants/strings/catalog';

/** The regional variants that dictation asks for, with the default first. */
const SPEECH_LOCALES: Record<Language, readonly [string, ...string[]]> = {
  en: ['en-GB', 'en-US', 'en-AU', 'en-CA', 'en-IE', 'en-IN', 'en-NZ', 'en-PH', 'en-SG', 'en-ZA'],
  de: ['de-DE', 'de-AT', 'de-CH'],
};

/** A device's `localeTag` can pair any language and region, such as "en-DE". Recognisers cannot. */
export function resolveSpeechLocale(language: Language, localeTag: string): string {
  const locales = SPEECH_LOCALES[language];
  return locales.includes(localeTag) ? localeTag : locales[0];
}
