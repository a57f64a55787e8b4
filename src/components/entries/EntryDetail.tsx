import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { commonStrings } from '@/constants/strings/common';
import { entryStrings } from '@/constants/strings/entries';
import { restoreEntries } from '@/db/entryRepository';
import { useEntryActions } from '@/hooks/entries/useEntryActions';
import { useOpenEntryEditor } from '@/hooks/entries/useOpenEntryEditor';
import { useStores } from '@/hooks/useAppContext';
import { useNotebook } from '@/hooks/useNotebook';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import type { Entry } from '@domain/records';

import { EntryContent } from './EntryContent';
import { HistoryGate } from './HistoryGate';

function EntryHeaderActions({ entry, onDeleted }: { entry: Entry; onDeleted(): void }): ReactNode {
  const { id, kind } = entry;
  const strings = useStrings(entryStrings)[kind];
  const openEditor = useOpenEntryEditor();
  const { deleteWithUndo } = useEntryActions(entry);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={strings.edit}
        onPress={() => openEditor({ kind, entryId: id })}
      />
      <IconButton
        icon="trash-can-outline"
        label={strings.delete}
        onPress={() => void deleteWithUndo().then((isDeleted) => isDeleted && onDeleted())}
      />
    </>
  );
}

function MissingEntry({ entry }: { entry: Entry | undefined }): ReactNode {
  const strings = useStrings(entryStrings);
  const { restore } = useStrings(commonStrings);
  const { writeWithHistory } = useStores().notebookStore.getState();
  const runWrite = useRunWrite();

  if (!entry || entry.erased) {
    return <NotFoundState title={strings.notFoundTitle} message={strings.notFoundMessage} />;
  }
  const restoreEntry = (): void =>
    void runWrite(() => writeWithHistory((transaction) => restoreEntries(transaction, [entry.id])));
  return (
    <EmptyState
      icon="trash-can-outline"
      color="neutral"
      title={strings[entry.kind].deletedTitle}
      message={strings.deletedMessage}
    >
      <Button icon="restore" label={restore} onPress={restoreEntry} />
    </EmptyState>
  );
}

interface EntryDetailProps {
  entryId: string;
  /** A detail pane has `none`. */
  leading: 'back' | 'none';
  /** The idea on the previous screen, to which "Open idea" goes back. */
  sourceIdeaId?: string;
  onDeleted(): void;
}

export function EntryDetail({
  entryId,
  leading,
  sourceIdeaId,
  onDeleted,
}: EntryDetailProps): ReactNode {
  const row = useNotebook((notebook) => notebook.getRow('entries', entryId));
  const isLive = row?.record.deleted === false;
  return (
    <>
      <Header leading={leading}>
        {isLive && <EntryHeaderActions entry={row.record} onDeleted={onDeleted} />}
      </Header>
      <HistoryGate>
        {isLive ? (
          <EntryContent row={row} sourceIdeaId={sourceIdeaId} />
        ) : (
          <MissingEntry entry={row?.record} />
        )}
      </HistoryGate>
    </>
  );
}
