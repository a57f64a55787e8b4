import { useRouter } from 'expo-router';
import { useState } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { shareInStrings } from '@/constants/strings/shareIn';
import type { StoredFile } from '@/db/entryRepository';
import { selectSharedFiles } from '@/store/shareInStore';
import type { EntryKind } from '@domain/records';

import { useServices, useStores } from './useAppContext';
import { useDialog } from './useDialog';
import { useFirstAttachmentNotice } from './useFirstAttachmentNotice';
import { useGoBack } from './useGoBack';
import { useNotebook } from './useNotebook';
import { useRunWrite } from './useRunWrite';
import { useStrings } from './useStrings';
import { useToast } from './useToast';

export interface ShareInActions {
  files: readonly StoredFile[];
  isSubmitting: boolean;
  saveToEntry(entryId: string): Promise<void>;
  startEntry(kind: EntryKind): Promise<void>;
  removeFile(file: StoredFile): Promise<void>;
  cancel(): Promise<void>;
}

export function useShareInActions(): ShareInActions {
  const { haptics } = useServices();
  const { attachToEntry, moveToEntryDraft, discardFiles } = useStores().shareInStore.getState();
  const router = useRouter();
  const goBack = useGoBack();
  const runWrite = useRunWrite();
  const confirmFirstAttachment = useFirstAttachmentNotice();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const strings = useStrings(shareInStrings);
  const common = useStrings(commonStrings);
  const files = useNotebook(selectSharedFiles);
  // The sheet keeps showing these while it closes, although they have left the draft.
  const [submittedFiles, setSubmittedFiles] = useState<readonly StoredFile[] | null>(null);

  /** Runs `writeAndClose` unless another submission is running. */
  async function submit(writeAndClose: () => Promise<void>): Promise<void> {
    if (submittedFiles) {
      return;
    }
    setSubmittedFiles(files);
    if (!(await runWrite(writeAndClose))) {
      setSubmittedFiles(null);
    }
  }

  function discardAllFiles(): Promise<void> {
    return submit(async () => {
      await discardFiles(files.map((file) => file.localUri));
      goBack();
    });
  }

  return {
    files: submittedFiles ?? files,
    isSubmitting: submittedFiles !== null,

    async saveToEntry(entryId) {
      if (await confirmFirstAttachment()) {
        await submit(async () => {
          await attachToEntry(entryId);
          haptics.playImpact();
          showToast(strings.saved(files.length));
          goBack();
        });
      }
    },

    async startEntry(kind) {
      if (await confirmFirstAttachment()) {
        await submit(async () => {
          const target = await moveToEntryDraft(kind);
          router.replace({ pathname: '/entry-editor', params: { ...target } });
        });
      }
    },

    async removeFile(file) {
      await runWrite(() => discardFiles([file.localUri]));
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
