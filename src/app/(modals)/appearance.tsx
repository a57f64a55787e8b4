import type { ReactNode } from 'react';

import { SettingSheet } from '@/components/more/SettingSheet';
import { moreStrings } from '@/constants/strings/more';
import { useSettings } from '@/hooks/useSettings';
import { useStrings } from '@/hooks/useStrings';
import { APPEARANCES } from '@/services/systemAppearance';

export default function AppearanceRoute(): ReactNode {
  const strings = useStrings(moreStrings);
  const { appearance, updateSettings } = useSettings((settings) => settings);

  return (
    <SettingSheet
      title={strings.appearance}
      options={APPEARANCES}
      labels={strings.appearances}
      value={appearance}
      onChange={(option) => updateSettings({ appearance: option })}
    />
  );
}
