import { useShallow } from 'zustand/react/shallow';

import type { DraftFile } from '@/components/attachments/DraftFileList';
import { attachmentStrings } from '@/constants/strings/attachments';
import type { StoredFile } from '@/db/entryRepository';
import { useDialog } from '@/hooks/useDialog';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import type { EntryDraftEditor } from '@/store/entries/entryDraftEditor';
import { selectKeptAttachments } from '@/store/entries/entryDrafts';

/** Returns the files that the entry has once the draft of `editor` is saved. */
export function useDraftFiles(
  editor: EntryDraftEditor,
  onError: (error: unknown) => void,
): DraftFile[] {
  const strings = useStrings(attachmentStrings);
  const { confirm } = useDialog();
  const unsavedFiles = useNotebook((notebook) => editor.selectDraft(notebook).files);
  const attachments = useNotebook(
    useShallow((notebook) => selectKeptAttachments(notebook, editor.selectDraft(notebook))),
  );

  /** A recording or a camera's photo has no other copy, and no record for Recently deleted. */
  async function removeUnsavedFile(file: StoredFile): Promise<void> {
    const isConfirmed = await confirm({
      title: strings.removeUnsavedTitle,
      message: strings.describeUnsavedRemoval(file.fileName),
      confirmLabel: strings.removeConfirm,
      isDestructive: true,
    });
    if (isConfirmed) {
      await editor.removeFile(file);
    }
  }

  return [
    ...attachments.map(({ record, localUri }) => ({
      key: record.id,
      file: record,
      localUri,
      remove: () => void editor.removeAttachment(record.id).catch(onError),
    })),
    ...unsavedFiles.map((file) => ({
      key: file.localUri,
      file,
      localUri: file.localUri,
      remove: () => void removeUnsavedFile(file).catch(onError),
    })),
  ];
}
