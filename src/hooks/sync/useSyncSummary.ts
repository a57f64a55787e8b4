import { useState } from 'react';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import type { AccentColor } from '@/constants/theme';
import { useSessionStatus } from '@/hooks/account/useSession';
import { useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNotebook } from '@/hooks/useNotebook';

export const SYNC_SUMMARY_STYLES = {
  synced: { icon: 'cloud-check-outline', color: 'success' },
  pending: { icon: 'cloud-upload-outline', color: 'primary' },
  syncing: { icon: 'cloud-sync-outline', color: 'primary' },
  offline: { icon: 'cloud-off-outline', color: 'warning' },
  unreachable: { icon: 'cloud-alert-outline', color: 'warning' },
  failed: { icon: 'cloud-alert-outline', color: 'warning' },
  expired: { icon: 'account-alert-outline', color: 'warning' },
} satisfies Record<string, { icon: IconName; color: AccentColor }>;

export type SyncSummary = keyof typeof SYNC_SUMMARY_STYLES;

/** Reduces the session, the network and the last run to one state of an account's notebook. */
export function useSyncSummary(): SyncSummary {
  const syncStatus = useStore(useStores().syncStore, (state) => state.status);
  const sessionStatus = useSessionStatus();
  const isOnline = useIsOnline();
  const hasPendingRows = useNotebook((notebook) => notebook.getPendingRowCount() > 0);
  // A failure stays visible during the retry, so that the banner does not flicker every minute.
  const [lastOutcome, setLastOutcome] = useState(syncStatus);
  if (syncStatus !== 'syncing' && syncStatus !== lastOutcome) {
    setLastOutcome(syncStatus);
  }

  if (sessionStatus === 'expired') {
    return 'expired';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (lastOutcome === 'unreachable' || lastOutcome === 'failed') {
    return lastOutcome;
  }
  if (syncStatus !== 'idle') {
    return 'syncing';
  }
  return hasPendingRows ? 'pending' : 'synced';
}
