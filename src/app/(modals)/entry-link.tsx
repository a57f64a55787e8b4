import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { IdeaPicker } from '@/components/entries/IdeaPicker';
import { useStores } from '@/hooks/useAppContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useNotebook } from '@/hooks/useNotebook';
import { useRunWrite } from '@/hooks/useRunWrite';

/** Changes the idea of the saved entry `id`. */
export default function EntryLinkRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { writeWithHistory } = useStores().notebookStore.getState();
  const runWrite = useRunWrite();
  const goBack = useGoBack();
  const selectedId = useNotebook((notebook) => notebook.getRow('entries', id)?.record.ideaId);

  async function linkIdea(ideaId: string | null): Promise<void> {
    const isSaved = await runWrite(() =>
      writeWithHistory((transaction) => transaction.updateRecord('entries', id, { ideaId })),
    );
    if (isSaved) {
      goBack();
    }
  }

  return (
    <IdeaPicker selectedId={selectedId ?? null} onSelect={(ideaId) => void linkIdea(ideaId)} />
  );
}
