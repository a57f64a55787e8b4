import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { exportStrings } from '@/constants/strings/export';
import { importStrings } from '@/constants/strings/import';
import { usePremiumGate } from '@/hooks/premium/usePremiumGate';
import { useStrings } from '@/hooks/useStrings';

/** The Export and Import rows of the More screen. */
export function TransferRows(): ReactNode {
  const router = useRouter();
  const { isPremium, requirePremium } = usePremiumGate();
  const exportLabel = useStrings(exportStrings).title;
  const importLabel = useStrings(importStrings).title;

  function handleOpenExport(): void {
    if (requirePremium('export')) {
      router.navigate('/export');
    }
  }

  return (
    <>
      <SettingsRow
        icon="tray-arrow-up"
        color="warning"
        label={exportLabel}
        isLocked={!isPremium}
        onPress={handleOpenExport}
      />
      <SettingsRow
        icon="tray-arrow-down"
        color="success"
        label={importLabel}
        onPress={() => router.navigate('/import')}
      />
    </>
  );
}
