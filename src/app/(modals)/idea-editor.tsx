import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { IdeaEditor } from '@/components/ideas/IdeaEditor';
import { NotFoundSheet } from '@/components/ui/NotFoundSheet';
import { ideaStrings } from '@/constants/strings/ideas';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';
import { startIdeaEdit, startNewIdea } from '@/store/ideas/ideaDrafts';

/** `id` edits an idea. A new one starts in `categoryId`, or from `text` if opened with `push`. */
export default function IdeaEditorRoute(): ReactNode {
  const { id, categoryId, text } = useLocalSearchParams<{
    id?: string;
    categoryId?: string;
    text?: string;
  }>();
  const { generateId } = useServices();
  const { notebookStore } = useStores();
  const strings = useStrings(ideaStrings);
  const [session] = useState(() => {
    const { notebook } = notebookStore.getState();
    return id === undefined
      ? startNewIdea(notebook, { categoryId, text, draftId: generateId() })
      : startIdeaEdit(notebook, id);
  });

  return session ? (
    <IdeaEditor session={session} sharedText={text} />
  ) : (
    <NotFoundSheet title={strings.editIdea} />
  );
}
