import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { accountStrings } from '@/constants/strings/account';
import { syncStrings } from '@/constants/strings/sync';
import { SPACING } from '@/constants/theme';
import { SYNC_SUMMARY_STYLES, useSyncSummary, type SyncSummary } from '@/hooks/sync/useSyncSummary';
import { useStores } from '@/hooks/useAppContext';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { SyncProgressPanel } from './SyncProgressPanel';

const BLOCKED_SUMMARIES: SyncSummary[] = ['offline', 'unreachable', 'failed', 'expired'];

/** Shows why an account's notes are not syncing, or a long transfer. Otherwise it takes no space. */
export function SyncBanner(): ReactNode {
  const strings = useStrings(syncStrings);
  const { signIn } = useStrings(accountStrings);
  const router = useRouter();
  const progress = useStore(useStores().syncStore, (state) => state.progress);
  const summary = useSyncSummary();
  const isGuest = useNotebook((notebook) => notebook.ownerId === null);
  const pendingCount = useNotebook((notebook) => notebook.getPendingRowCount());

  if (progress) {
    return (
      <View style={styles.frame}>
        <SyncProgressPanel progress={progress} />
      </View>
    );
  }
  if (isGuest || !BLOCKED_SUMMARIES.includes(summary)) {
    return null;
  }
  const reason = strings.summaries[summary];
  return (
    <View style={styles.frame}>
      <Banner
        {...SYNC_SUMMARY_STYLES[summary]}
        message={pendingCount > 0 ? `${reason} · ${strings.pendingCount(pendingCount)}` : reason}
        action={
          summary === 'expired'
            ? { label: signIn, onPress: () => router.navigate('/sign-in') }
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
