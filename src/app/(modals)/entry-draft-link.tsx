import { useState, type ReactNode } from 'react';

import { IdeaPicker } from '@/components/entries/IdeaPicker';
import { useEntryTargetParams } from '@/hooks/entries/useOpenEntryEditor';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useNotebook } from '@/hooks/useNotebook';
import { useRunWrite } from '@/hooks/useRunWrite';
import { EntryDraftEditor } from '@/store/entries/entryDraftEditor';
import { selectDraftValues } from '@/store/entries/entryDrafts';

/** Changes the idea in the draft of the entry editor below this sheet. */
export default function EntryDraftLinkRoute(): ReactNode {
  const target = useEntryTargetParams();
  const services = useServices();
  const { notebookStore } = useStores();
  const runWrite = useRunWrite();
  const goBack = useGoBack();
  const [editor] = useState(() => new EntryDraftEditor(target, notebookStore, services));
  const selectedId = useNotebook(
    (notebook) => selectDraftValues(notebook, editor.selectDraft(notebook)).ideaId,
  );

  function linkIdea(ideaId: string | null): void {
    void runWrite(() => editor.setValues({ ideaId }));
    goBack();
  }

  return <IdeaPicker selectedId={selectedId} onSelect={linkIdea} />;
}
