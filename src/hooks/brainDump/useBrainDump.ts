import { useRef, useState } from 'react';

import { useDictation, type Dictation } from '@/hooks/dictation/useDictation';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useGoBack } from '@/hooks/useGoBack';
import { useNotebook } from '@/hooks/useNotebook';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { DUMP_DRAFT_KEY, selectDumpDraft, toStoredDraft } from '@/store/brainDump/dumpDrafts';
import {
  chooseUrgency,
  replaceDumpText,
  type DumpDraft,
  type DumpRow,
} from '@/utils/brainDump/dumpDraft';
import { appendText, removeFullStop } from '@/utils/dictatedText';
import { URGENCIES } from '@domain/records';

import { useSaveDump } from './useSaveDump';

interface BrainDumpState {
  draft: DumpDraft;
  dictation: Dictation;
  /** True while saving or discarding, when the draft cannot be edited. */
  isClosing: boolean;
  setText(text: string): void;
  /** Raises the row's urgency by one step, from the highest back to the lowest. */
  cycleUrgency(row: DumpRow): void;
  save(): void;
  cancel(): void;
}

export function useBrainDump(): BrainDumpState {
  const { haptics } = useServices();
  const { notebookStore } = useStores();
  const saveDraft = useSaveDraft();
  const saveDump = useSaveDump();
  const confirmDiscard = useConfirmDiscard();
  const goBack = useGoBack();
  const storedDraft = useNotebook(selectDumpDraft);
  const isSubmitted = useRef(false);
  // Saving and discarding remove the draft, and the sheet must not empty while it slides away.
  const [closingDraft, setClosingDraft] = useState<DumpDraft | null>(null);

  function getDraft(): DumpDraft {
    return selectDumpDraft(notebookStore.getState().notebook);
  }

  function setText(text: string): void {
    saveDraft(DUMP_DRAFT_KEY, toStoredDraft(replaceDumpText(getDraft(), text)));
  }

  const dictation = useDictation({
    onSegment: (segment) => setText(appendText(getDraft().text, removeFullStop(segment), '\n')),
  });

  function cycleUrgency(row: DumpRow): void {
    if (!closingDraft) {
      haptics.playSelection();
      const urgency = URGENCIES.at(URGENCIES.indexOf(row.urgency) - 1)!;
      saveDraft(DUMP_DRAFT_KEY, chooseUrgency(getDraft(), row, urgency));
    }
  }

  async function saveAndClose(): Promise<void> {
    if (isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    await dictation.stop();
    setClosingDraft(getDraft());
    if (await saveDump()) {
      goBack();
    } else {
      isSubmitted.current = false;
      setClosingDraft(null);
    }
  }

  async function discardAndClose(): Promise<void> {
    await dictation.stop();
    const draft = getDraft();
    if (draft.text.trim() === '' || (await confirmDiscard())) {
      setClosingDraft(draft);
      saveDraft(DUMP_DRAFT_KEY, null);
      goBack();
    }
  }

  return {
    draft: closingDraft ?? storedDraft,
    dictation,
    isClosing: closingDraft !== null,
    setText,
    cycleUrgency,
    save: () => void saveAndClose(),
    cancel: () => void discardAndClose(),
  };
}
