import type { ReactNode } from 'react';

import { SettingSheet } from '@/components/more/SettingSheet';
import { moreStrings } from '@/constants/strings/more';
import { useSettings } from '@/hooks/useSettings';
import { useStrings } from '@/hooks/useStrings';
import { LANGUAGE_PREFERENCES } from '@/store/settingsStore';

export default function LanguageRoute(): ReactNode {
  const strings = useStrings(moreStrings);
  const { language, updateSettings } = useSettings((settings) => settings);

  return (
    <SettingSheet
      title={strings.language}
      options={LANGUAGE_PREFERENCES}
      labels={strings.languages}
      value={language}
      onChange={(option) => updateSettings({ language: option })}
    />
  );
}
