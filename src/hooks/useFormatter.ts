import { commonStrings } from '@/constants/strings/common';
import type { Clock } from '@/services/coreServices';
import { selectLanguage, type SettingsState } from '@/store/settingsStore';
import { createFormatter, resolveLocaleTag, type Formatter } from '@/utils/formatter';

import { useServices } from './useAppContext';
import { useSettings } from './useSettings';

/** Creating `Intl` formats is slow on Hermes, so all components share one formatter. */
const formattersBySettings = new WeakMap<SettingsState, Formatter>();

function selectFormatter(settings: SettingsState, clock: Clock): Formatter {
  const { deviceLocale } = settings;
  const language = selectLanguage(settings);
  const formatter =
    formattersBySettings.get(settings) ??
    createFormatter({
      localeTag: resolveLocaleTag(language, deviceLocale),
      uses24HourClock: deviceLocale.uses24HourClock,
      firstWeekday: deviceLocale.firstWeekday,
      dayNames: commonStrings[language],
      getCurrentTime: () => clock.now(),
    });
  formattersBySettings.set(settings, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  const { clock } = useServices();
  return useSettings((settings) => selectFormatter(settings, clock));
}
