import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SyncProgressPanel } from '@/components/sync/SyncProgressPanel';
import { Button } from '@/components/ui/Button';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { accountStrings } from '@/constants/strings/account';
import { syncStrings } from '@/constants/strings/sync';
import { SPACING } from '@/constants/theme';
import { SYNC_SUMMARY_STYLES, useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useStores } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { selectLastSyncedAt } from '@/sync/syncState';

export function SyncSection(): ReactNode {
  const strings = useStrings(accountStrings);
  const syncText = useStrings(syncStrings);
  const { formatDayAndTime } = useFormatter();
  const router = useRouter();
  const { status, progress, syncNow } = useStore(useStores().syncStore);
  const summary = useSyncSummary();
  const lastSyncedAt = useNotebook(selectLastSyncedAt);
  const pendingCount = useNotebook((notebook) => notebook.getPendingRowCount());

  return (
    <SettingsGroup title={strings.syncSection}>
      <SettingsRow
        {...SYNC_SUMMARY_STYLES[summary]}
        label={syncText.summaries[summary]}
        description={pendingCount > 0 ? syncText.pendingCount(pendingCount) : undefined}
      />
      <SettingsRow
        icon="clock-outline"
        color="neutral"
        label={strings.lastSynced}
        value={lastSyncedAt === null ? strings.neverSynced : formatDayAndTime(lastSyncedAt)}
      />
      <View style={styles.actions}>
        {progress && <SyncProgressPanel progress={progress} />}
        {summary === 'expired' ? (
          <Button label={strings.signInAgain} onPress={() => router.navigate('/sign-in')} />
        ) : (
          <Button
            variant="tinted"
            icon="sync"
            label={strings.syncNow}
            isLoading={status === 'syncing'}
            disabled={summary === 'offline'}
            onPress={syncNow}
          />
        )}
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
