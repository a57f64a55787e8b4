import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { syncStrings } from '@/constants/strings/sync';
import type { RefusalReason } from '@/db/rows';
import { useOpenPaywall } from '@/hooks/premium/usePremiumGate';
import { useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';

import { Notice } from './Notice';

export function RefusalNotice({ reason }: { reason: RefusalReason }): ReactNode {
  const strings = useStrings(syncStrings);
  const { retry } = useStrings(commonStrings);
  const { syncStore } = useStores();
  const isSyncing = useStore(syncStore, (state) => state.status === 'syncing');
  const openPaywall = useOpenPaywall();

  const action =
    reason === 'denied'
      ? { label: retry, isLoading: isSyncing, onPress: () => syncStore.getState().syncNow() }
      : { label: strings.seePremium, onPress: () => openPaywall('upgrade') };

  return (
    <Notice
      icon="cloud-alert-outline"
      title={strings.refusalTitle}
      actions={<Button variant="text" color="warning" {...action} />}
    >
      <Text variant="secondary">{strings.refusalReasons[reason]}</Text>
    </Notice>
  );
}
