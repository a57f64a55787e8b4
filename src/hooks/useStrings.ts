import type { Catalog, Language } from '@/constants/strings/catalog';
import { selectLanguage } from '@/store/settingsStore';

import { useSettings } from './useSettings';

export function useLanguage(): Language {
  return useSettings(selectLanguage);
}

export function useStrings<Strings>(catalog: Catalog<Strings>): Strings {
  return catalog[useLanguage()];
}
