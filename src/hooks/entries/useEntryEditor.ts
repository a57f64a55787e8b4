import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { DraftFile } from '@/components/attachments/DraftFileList';
import { attachmentStrings } from '@/constants/strings/attachments';
import { restoreRecord } from '@/db/entryRepository';
import {
  useAttachmentSources,
  type AttachmentSourceState,
} from '@/hooks/attachments/useAttachmentSources';
import { useDraftFiles } from '@/hooks/attachments/useDraftFiles';
import { useDictation, type Dictation } from '@/hooks/dictation/useDictation';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useGoBack } from '@/hooks/useGoBack';
import { useNotebook } from '@/hooks/useNotebook';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useReportDraftFailure } from '@/hooks/useSaveDraft';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import { EntryDraftEditor } from '@/store/entries/entryDraftEditor';
import {
  isEntryDraftChanged,
  selectDraftValues,
  validateEntry,
  type EntryFormError,
  type EntryTarget,
  type EntryValues,
} from '@/store/entries/entryDrafts';
import { appendText } from '@/utils/dictatedText';

interface EditorContent {
  values: EntryValues;
  files: DraftFile[];
}

interface EntryEditorState extends EditorContent {
  sources: AttachmentSourceState;
  dictation: Dictation;
  error: EntryFormError | undefined;
  isSaving: boolean;
  setValues(values: Partial<EntryValues>): void;
  save(): void;
  cancel(): void;
}

/** `target` must stay the same while the caller is mounted. Editing requires history. */
export function useEntryEditor(target: EntryTarget): EntryEditorState {
  const services = useServices();
  const { notebookStore } = useStores();
  const { countRemoved } = useStrings(attachmentStrings);
  const { showUndoToast } = useToast();
  const reportDraftFailure = useReportDraftFailure();
  const runWrite = useRunWrite();
  const confirmDiscard = useConfirmDiscard();
  const goBack = useGoBack();
  const [editor] = useState(() => new EntryDraftEditor(target, notebookStore, services));
  const sources = useAttachmentSources(editor);
  const isSubmitted = useRef(false);
  // Saving and discarding remove the draft, and the sheet must not empty while it slides away.
  const [closingContent, setClosingContent] = useState<EditorContent | null>(null);

  function offerToRestoreAttachments(ids: string[]): void {
    showUndoToast({
      message: countRemoved(ids.length),
      recordIds: ids,
      undo: (transaction) => ids.forEach((id) => restoreRecord(transaction, 'attachments', id)),
    });
  }

  const dictation = useDictation({
    onSegment(segment) {
      const { text } = selectDraftValues(notebookStore.getState().notebook, editor.getDraft());
      editor.setValues({ text: appendText(text, segment) }).catch(reportDraftFailure);
    },
    onAudio: sources.addDictatedAudio,
  });
  const draftValues = useNotebook(
    useShallow((notebook) => selectDraftValues(notebook, editor.selectDraft(notebook))),
  );
  const draftFiles = useDraftFiles(editor, reportDraftFailure);
  const content = closingContent ?? { values: draftValues, files: draftFiles };

  const form = useFormik({
    initialValues: content.values,
    enableReinitialize: true,
    validate({ text }) {
      const error = validateEntry(text, editor.countAttachments());
      return error ? { text: error } : {};
    },
    async onSubmit(): Promise<boolean> {
      const { removedAttachmentIds } = editor.getDraft();
      setClosingContent(content);
      if (!(await runWrite(() => editor.save()))) {
        setClosingContent(null);
        return false;
      }
      services.haptics.playImpact();
      goBack();
      if (removedAttachmentIds.length > 0) {
        offerToRestoreAttachments(removedAttachmentIds);
      }
      return true;
    },
  });

  async function finishAttaching(): Promise<void> {
    await dictation.stop();
    await sources.recorder.getState().stop('user');
    await editor.waitForFiles();
  }

  async function saveAndClose(): Promise<void> {
    if (!isSubmitted.current) {
      isSubmitted.current = true;
      await finishAttaching();
      isSubmitted.current = (await form.submitForm()) === true;
    }
  }

  async function discardAndClose(): Promise<void> {
    await finishAttaching();
    if (!isEntryDraftChanged(editor.getDraft()) || (await confirmDiscard())) {
      setClosingContent(content);
      goBack();
      await editor.discard().catch(reportDraftFailure);
    }
  }

  const error = validateEntry(content.values.text, content.files.length);
  // An empty entry is an error only once Save has been refused.
  const showsError = error === 'tooLong' || !form.isValid;

  return {
    ...content,
    sources,
    dictation,
    error: showsError ? error : undefined,
    isSaving: form.isSubmitting,
    setValues(values) {
      if (!closingContent) {
        editor.setValues(values).catch(reportDraftFailure);
      }
    },
    save: () => void saveAndClose(),
    cancel: () => void discardAndClose(),
  };
}
