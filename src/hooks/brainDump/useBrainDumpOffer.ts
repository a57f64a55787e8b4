import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';

import { useStores } from '@/hooks/useAppContext';
import { useRunWrite } from '@/hooks/useRunWrite';
import { formatIdeaAsLines, moveIdeaDraftToDump } from '@/store/brainDump/dumpDrafts';
import type { IdeaEditorSession, IdeaFormValues } from '@/store/ideas/ideaDrafts';
import { parseIdeaLines } from '@/utils/ideaLines';
import { moveTitleOverflowToNote, type TitleAndNote } from '@/utils/textLimits';

interface BrainDumpOffer {
  /** How many ideas the pasted or shared lines make. Zero if there were none. */
  ideaCount: number;
  /** Reports the fields as they are when the title receives several lines. */
  recordPaste(fields: TitleAndNote): void;
  /** Replaces the editor with the brain dump, which takes over its text. */
  openBrainDump(): void;
}

/** The editor moves pasted lines to the note and trims them, so `paste` has the indentation. */
function formatPastedLines(paste: TitleAndNote, { title, note }: TitleAndNote): string {
  const pastedValues = moveTitleOverflowToNote(paste);
  const isUnedited = pastedValues.title === title && pastedValues.note === note;
  return isUnedited ? formatIdeaAsLines(paste) : `${title}\n${note}`;
}

export function useBrainDumpOffer(
  session: IdeaEditorSession,
  values: IdeaFormValues,
  sharedText: string | undefined,
): BrainDumpOffer {
  const router = useRouter();
  const { notebookStore } = useStores();
  const runWrite = useRunWrite();
  const isOpening = useRef(false);
  const [paste, setPaste] = useState(
    sharedText?.trim().includes('\n') ? { title: sharedText, note: '' } : null,
  );
  const pastedText = paste && formatPastedLines(paste, values);

  async function openBrainDump(): Promise<void> {
    if (isOpening.current) {
      return;
    }
    isOpening.current = true;
    const text = pastedText ?? formatIdeaAsLines(values);
    const { write } = notebookStore.getState();
    const isMoved = await runWrite(() =>
      write((transaction) => moveIdeaDraftToDump(transaction, session, values, text)),
    );
    isOpening.current = isMoved;
    if (isMoved) {
      router.replace('/brain-dump');
    }
  }

  return {
    ideaCount: pastedText === null ? 0 : parseIdeaLines(pastedText).length,
    recordPaste: setPaste,
    openBrainDump: () => void openBrainDump(),
  };
}
