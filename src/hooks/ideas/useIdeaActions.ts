import { ideaStrings } from '@/constants/strings/ideas';
import {
  deleteIdea as deleteIdeaOnly,
  deleteIdeaWithEntries,
  restoreIdea as restoreIdeaWithEntries,
  setIdeaStatus,
} from '@/db/ideaRepository';
import { useReminderRemoval } from '@/hooks/calendar/useReminderRemoval';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import type { Idea } from '@domain/records';

interface IdeaActions {
  /** Completes an active idea, or reopens a completed one within the free limit. */
  toggleCompleted(idea: Idea): Promise<void>;
  /** Asks about the idea's entries if it has any. Resolves to whether it was deleted. */
  deleteIdea(idea: Idea): Promise<boolean>;
  restoreIdea(idea: Idea): Promise<void>;
}

export function useIdeaActions(): IdeaActions {
  const { haptics } = useServices();
  const { notebookStore } = useStores();
  const { write, writeWithHistory } = notebookStore.getState();
  const strings = useStrings(ideaStrings);
  const runWrite = useRunWrite();
  const { showDialog } = useDialog();
  const { showUndoToast } = useToast();
  const { offerReminderRemoval } = useReminderRemoval();

  async function toggleCompleted({ id, status, completedAt }: Idea): Promise<void> {
    const nextStatus = status === 'active' ? 'completed' : 'active';
    if (await runWrite(() => write((transaction) => setIdeaStatus(transaction, id, nextStatus)))) {
      haptics.playImpact();
      showUndoToast({
        message: nextStatus === 'completed' ? strings.ideaCompleted : strings.ideaReopened,
        recordIds: [id],
        undo: (transaction) => transaction.updateRecord('ideas', id, { status, completedAt }),
      });
      if (nextStatus === 'completed') {
        void offerReminderRemoval(id);
      }
    }
  }

  function askAboutEntries(entryCount: number): Promise<'keep' | 'delete' | null> {
    return showDialog({
      title: strings.deleteTitle,
      message: strings.deleteMessage(entryCount),
      choices: [
        { value: 'keep', label: strings.keepEntries },
        { value: 'delete', label: strings.deleteEntries, variant: 'danger' },
      ],
    });
  }

  async function deleteIdea({ id }: Idea): Promise<boolean> {
    const { notebook } = notebookStore.getState();
    if (!(await runWrite(() => notebook.loadHistory()))) {
      return false;
    }
    const entryCount = notebook.indexes.entriesByIdea.getSize(id);
    const entryChoice = entryCount === 0 ? 'keep' : await askAboutEntries(entryCount);
    if (entryChoice === null) {
      return false;
    }
    return runWrite(async () => {
      const recordIds = await write((transaction) => {
        (entryChoice === 'keep' ? deleteIdeaOnly : deleteIdeaWithEntries)(transaction, id);
        return [...transaction.rowChanges.values()].map(({ row }) => row.record.id);
      });
      haptics.playImpact();
      showUndoToast({
        message: strings.ideaDeleted,
        recordIds,
        undo: (transaction) => restoreIdeaWithEntries(transaction, id),
      });
      void offerReminderRemoval(id);
    });
  }

  async function restoreIdea({ id }: Idea): Promise<void> {
    await runWrite(() =>
      writeWithHistory((transaction) => restoreIdeaWithEntries(transaction, id)),
    );
  }

  return { toggleCompleted, deleteIdea, restoreIdea };
}
