import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit/array/compact';

import { accountStrings } from '@/constants/strings/account';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useGoBack } from '@/hooks/useGoBack';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import { hasDeviceOnlyData, type DeviceOnlyCounts } from '@/sync/deviceOnlyData';

const COUNT_NAMES = ['changeCount', 'fileCount', 'draftCount', 'conflictCopyCount'] as const;

/** `signOut` tries a last sync, says what exists only on this device, and asks to confirm. */
export function useSignOut(email: string): { signOut(): void; isPending: boolean } {
  const strings = useStrings(accountStrings);
  const { logger } = useServices();
  const { sessionStore } = useStores();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const goBack = useGoBack();

  function describeOutcome(counts: DeviceOnlyCounts): { title: string; message: string } {
    if (!hasDeviceOnlyData(counts)) {
      return { title: strings.signOutTitle, message: strings.signOutMessage };
    }
    const items = compact(COUNT_NAMES.map((name) => counts[name] && strings[name](counts[name])));
    return {
      title: strings.deviceOnlyTitle,
      message: strings.deviceOnlyMessage(items.join(', '), email),
    };
  }

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const counts = await sessionStore.getState().prepareSignOut();
      if (await confirm({ ...describeOutcome(counts), confirmLabel: strings.signOut })) {
        await sessionStore.getState().signOut();
        showToast(strings.signedOut);
        goBack();
      }
    },
    onError(error) {
      logger.logError('Signing out failed', error);
      showToast(strings.signOutFailed);
    },
  });

  return { signOut: () => mutate(), isPending };
}
