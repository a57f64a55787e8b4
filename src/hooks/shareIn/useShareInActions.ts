import { useRouter } from 'expo-router';
import { useState } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { shareInStrings } from '@/constants/strings/shareIn';
import type { StoredFile } from '@/db/entryRepository';
import { useFirstAttachmentNotice } from '@/hooks/attachments/useFirstAttachmentNotice';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useGoBack } from '@/hooks/useGoBack';
import { useNotebook } from '@/hooks/useNotebook';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import {
  selectWaitingShare,
  SharedTextTooLongError,
  type WaitingShare,
} from '@/store/shareIn/shareInStore';
import type { EntryKind } from '@domain/records';

export interface ShareInActions extends WaitingShare {
  isSubmitting: boolean;
  saveToEntry(entryId: string): Promise<void>;
  startEntry(kind: EntryKind): Promise<void>;
  removeFile(file: StoredFile): Promise<void>;
  removeText(): Promise<void>;
  cancel(): Promise<void>;
}

export function useShareInActions(): ShareInActions {
  const { haptics } = useServices();
  const { attachToEntry, moveToEntryDraft, discardFiles, discardText } =
    useStores().shareInStore.getState();
  const router = useRouter();
  const goBack = useGoBack();
  const runWrite = useRunWrite();
  const confirmFirstAttachment = useFirstAttachmentNotice();
  const { confirm, showAlert } = useDialog();
  const { showToast } = useToast();
  const strings = useStrings(shareInStrings);
  const common = useStrings(commonStrings);
  const share = useNotebook(selectWaitingShare);
  const { files } = share;
  // The sheet keeps showing this while it closes, although it has left the draft.
  const [submittedShare, setSubmittedShare] = useState<WaitingShare | null>(null);

  /** Runs `writeAndClose` unless another submission is running. */
  async function submitShare(writeAndClose: () => Promise<void>): Promise<void> {
    if (submittedShare) {
      return;
    }
    setSubmittedShare(share);
    if (!(await runWrite(writeAndClose))) {
      setSubmittedShare(null);
    }
  }

  async function attachAndClose(entryId: string): Promise<void> {
    await attachToEntry(entryId);
    haptics.playImpact();
    showToast(strings.saved(files.length));
    goBack();
  }

  function explainTextLimit(error: unknown): void {
    if (!(error instanceof SharedTextTooLongError)) {
      throw error;
    }
    setSubmittedShare(null);
    void showAlert({ title: strings.textTooLongTitle, message: strings.textTooLongMessage });
  }

  function discardAllFiles(): Promise<void> {
    return submitShare(async () => {
      await discardFiles(files.map((file) => file.localUri));
      goBack();
    });
  }

  return {
    ...(submittedShare ?? share),
    isSubmitting: submittedShare !== null,

    async saveToEntry(entryId) {
      if (await confirmFirstAttachment()) {
        await submitShare(() => attachAndClose(entryId).catch(explainTextLimit));
      }
    },

    async startEntry(kind) {
      if (await confirmFirstAttachment()) {
        await submitShare(async () => {
          const target = await moveToEntryDraft(kind);
          router.replace({ pathname: '/entry-editor', params: { ...target } });
        });
      }
    },

    async removeFile(file) {
      await runWrite(() => discardFiles([file.localUri]));
    },

    async removeText() {
      await runWrite(discardText);
    },

    async cancel() {
      const isConfirmed = await confirm({
        title: strings.discardTitle(files.length),
        message: strings.discardMessage,
        confirmLabel: common.discard,
        cancelLabel: strings.keep,
        isDestructive: true,
      });
      if (isConfirmed) {
        await discardAllFiles();
      }
    },
  };
}
