import type { ReactNode } from 'react';

import { WaitingShareBanner } from '@/components/shareIn/WaitingShareBanner';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { AddButton } from '@/components/ui/AddButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { TabHeader } from '@/components/ui/TabHeader';
import { entryStrings } from '@/constants/strings/entries';
import { useOpenEntryEditor } from '@/hooks/entries/useOpenEntryEditor';
import { useDetailSelection } from '@/hooks/useDetailSelection';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import type { EntryKind } from '@domain/records';

import { EntryDetail } from './EntryDetail';
import { HistoryGate } from './HistoryGate';
import { TimelineList } from './TimelineList';

export function TimelineScreen({ kind }: { kind: EntryKind }): ReactNode {
  const strings = useStrings(entryStrings);
  const openEditor = useOpenEntryEditor();
  const { selectedId, openDetail, clearSelection } = useDetailSelection((id) => `/entry/${id}`);
  const hasEntries = useNotebook(({ indexes }) => indexes.entries.getSize(kind) > 0);

  const list = (
    <>
      <TabHeader title={strings[kind].timelineTitle} />
      <SyncBanner />
      <WaitingShareBanner />
      <HistoryGate>
        <TimelineList kind={kind} selectedId={selectedId} onOpen={openDetail} />
      </HistoryGate>
      <AddButton label={strings[kind].add} onPress={() => openEditor({ kind })} />
    </>
  );
  const selectionPrompt = hasEntries ? (
    <EmptyState
      icon="text-box-outline"
      color="neutral"
      title={strings[kind].selectTitle}
      message={strings.selectMessage}
    />
  ) : null;
  const detail =
    selectedId === null ? (
      selectionPrompt
    ) : (
      <EntryDetail
        key={selectedId}
        entryId={selectedId}
        leading="none"
        onDeleted={clearSelection}
      />
    );

  return (
    <Screen isTab>
      <SplitView list={list} detail={detail} />
    </Screen>
  );
}
