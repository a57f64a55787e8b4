import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleService } from '../locale';

const MONDAY = 1;

export function createLocaleService(): LocaleService {
  return {
    getDeviceLocale() {
      const locales = getLocales();
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        languageTags: locales.map((locale) => locale.languageTag),
        regionCode: locales[0].regionCode,
        uses24HourClock: uses24hourClock,
        // expo-localization numbers the weekdays from 1 (Sunday).
        firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
      };
    },
  };
}
