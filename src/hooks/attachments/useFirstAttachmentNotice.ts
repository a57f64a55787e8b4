import { compact } from 'es-toolkit/array/compact';

import { attachmentStrings } from '@/constants/strings/attachments';
import { paywallStrings } from '@/constants/strings/paywall';
import type { ValueKey } from '@/db/storageKeys';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useIsPremium } from '@/hooks/useNotebook';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import { FREE_LIMITS } from '@domain/usage';

const NOTICE_ACCEPTED_KEY: ValueKey<true> = 'attachmentNoticeAccepted';

/**
 * Returns a function that resolves to whether attaching may continue. Until a free user has
 * accepted it once, it explains that opening attachments needs Premium.
 */
export function useFirstAttachmentNotice(): () => Promise<boolean> {
  const { billing } = useServices();
  const { notebookStore } = useStores();
  const strings = useStrings(attachmentStrings);
  const { unavailable } = useStrings(paywallStrings);
  const isPremium = useIsPremium();
  const { confirm } = useDialog();
  const runWrite = useRunWrite();

  return async () => {
    const { notebook, write } = notebookStore.getState();
    if (isPremium || notebook.getValue(NOTICE_ACCEPTED_KEY)) {
      return true;
    }
    const isAccepted = await confirm({
      title: strings.noticeTitle,
      message: compact([
        strings.noticeMessage(FREE_LIMITS.attachmentCount),
        !billing && unavailable,
      ]).join(' '),
      confirmLabel: strings.noticeConfirm,
    });
    if (isAccepted) {
      await runWrite(() => write((transaction) => transaction.setValue(NOTICE_ACCEPTED_KEY, true)));
    }
    return isAccepted;
  };
}
