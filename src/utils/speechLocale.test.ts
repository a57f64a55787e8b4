import { resolveSpeechLocale } from './speechLocale';

test.each([
  ['en', 'en-US', 'en-US'],
  ['en', 'en-DE', 'en-GB'],
  ['de', 'de-AT', 'de-AT'],
  ['de', 'de', 'de-DE'],
] as const)('dictates %s on a %s device as %s', (language, localeTag, expectedLocale) => {
  expect(resolveSpeechLocale(language, localeTag)).toBe(expectedLocale);
});
