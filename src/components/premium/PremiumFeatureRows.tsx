import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { archiveStrings } from '@/constants/strings/archive';
import { statisticsStrings } from '@/constants/strings/statistics';
import { usePremiumGate } from '@/hooks/premium/usePremiumGate';
import { useStrings } from '@/hooks/useStrings';

/** The Archive and Statistics rows of the More screen. */
export function PremiumFeatureRows(): ReactNode {
  const router = useRouter();
  const { isPremium, requirePremium } = usePremiumGate();
  const archiveLabel = useStrings(archiveStrings).title;
  const statisticsLabel = useStrings(statisticsStrings).title;

  function openFeature(feature: 'archive' | 'statistics'): void {
    if (requirePremium(feature)) {
      router.navigate(`/${feature}`);
    }
  }

  return (
    <>
      <SettingsRow
        icon="image-multiple-outline"
        color="thought"
        label={archiveLabel}
        isLocked={!isPremium}
        onPress={() => openFeature('archive')}
      />
      <SettingsRow
        icon="chart-bar"
        label={statisticsLabel}
        isLocked={!isPremium}
        onPress={() => openFeature('statistics')}
      />
    </>
  );
}
