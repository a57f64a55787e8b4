import { useRouter } from 'expo-router';
import { useRef } from 'react';

import { entryStrings } from '@/constants/strings/entries';
import { deleteEntry, restoreEntries } from '@/db/entryRepository';
import { selectLiveRecord } from '@/db/selectors';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import { createIdeaFromThought } from '@/store/entries/thoughtConversion';
import type { Entry } from '@domain/records';

interface EntryActions {
  /** Resolves to whether the entry was deleted. */
  deleteWithUndo(): Promise<boolean>;
  convertToIdea(): Promise<void>;
}

export function useEntryActions({ id, kind }: Entry): EntryActions {
  const { haptics } = useServices();
  const { writeWithHistory } = useStores().notebookStore.getState();
  const router = useRouter();
  const strings = useStrings(entryStrings);
  const { showToast, showUndoToast } = useToast();
  const runWrite = useRunWrite();
  const isCreatingIdea = useRef(false);

  return {
    async deleteWithUndo() {
      const isDeleted = await runWrite(() =>
        writeWithHistory((transaction) => {
          // A second tap would give the entry a later deletedAt than its attachments.
          if (selectLiveRecord(transaction, 'entries', id)) {
            deleteEntry(transaction, id);
          }
        }),
      );
      if (isDeleted) {
        haptics.playImpact();
        showUndoToast({
          message: strings[kind].deleted,
          recordIds: [id],
          undo: (transaction) => restoreEntries(transaction, [id]),
        });
      }
      return isDeleted;
    },

    async convertToIdea() {
      if (isCreatingIdea.current) {
        return;
      }
      isCreatingIdea.current = true;
      await runWrite(async () => {
        const idea = await writeWithHistory((transaction) =>
          createIdeaFromThought(transaction, id, strings.thought.name),
        );
        haptics.playImpact();
        showToast(strings.ideaCreated);
        router.navigate(`/idea/${idea.id}`);
      });
      isCreatingIdea.current = false;
    },
  };
}
