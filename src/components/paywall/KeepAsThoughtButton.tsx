import { useRouter } from 'expo-router';
import { useRef, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { useStores } from '@/hooks/useAppContext';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import { keepDraftAsThought } from '@/store/ideas/ideaDraftThoughts';

/** Saves the refused idea as a thought, and closes both the Paywall and the editor below it. */
export function KeepAsThoughtButton({ disabled }: { disabled: boolean }): ReactNode {
  const router = useRouter();
  const { notebookStore } = useStores();
  const strings = useStrings(subscriptionStrings);
  const { showToast } = useToast();
  const runWrite = useRunWrite();
  const isSaving = useRef(false);

  async function saveThought(): Promise<void> {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    if (await runWrite(() => notebookStore.getState().writeWithHistory(keepDraftAsThought))) {
      router.dismissTo('/thoughts');
      showToast(strings.keptAsThought);
    } else {
      isSaving.current = false;
    }
  }

  return (
    <Button
      variant="secondary"
      label={strings.keepAsThought}
      disabled={disabled}
      onPress={saveThought}
    />
  );
}
