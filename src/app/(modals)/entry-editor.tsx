import type { ReactNode } from 'react';

import { EntryEditor } from '@/components/entries/EntryEditor';
import { HistoryGate } from '@/components/entries/HistoryGate';
import { Sheet } from '@/components/ui/Sheet';
import { entryStrings } from '@/constants/strings/entries';
import { useEntryTargetParams } from '@/hooks/entries/useOpenEntryEditor';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { getEntryDraftKey } from '@/store/entries/entryDrafts';

export default function EntryEditorRoute(): ReactNode {
  const target = useEntryTargetParams();
  const strings = useStrings(entryStrings);
  const isHistoryLoaded = useNotebook((notebook) => notebook.historyStatus === 'ready');

  // A new entry can be typed while the history loads.
  if (target.entryId && !isHistoryLoaded) {
    return (
      <Sheet title={strings[target.kind].edit}>
        <HistoryGate />
      </Sheet>
    );
  }
  return <EntryEditor key={getEntryDraftKey(target)} target={target} />;
}
