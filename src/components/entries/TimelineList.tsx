import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ENTRY_KIND_ICONS } from '@/constants/entries';
import { entryStrings } from '@/constants/strings/entries';
import { SIZES, SPACING } from '@/constants/theme';
import type { Notebook } from '@/db/notebook';
import type { EntryRow } from '@/db/rows';
import { useOpenEntryEditor } from '@/hooks/entries/useOpenEntryEditor';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useRowAnimation } from '@/hooks/useRowAnimation';
import { useStrings } from '@/hooks/useStrings';
import { getEntryDraftKey, selectEntryDrafts, type EntryDraft } from '@/store/entries/entryDrafts';
import { findDayBoundaries } from '@/utils/dayGroups';
import type { EntryKind } from '@domain/records';

import { EntryCard } from './EntryCard';
import { EntryDraftCard } from './EntryDraftCard';

const ENTRY_COUNTERS: Record<EntryKind, (notebook: Notebook) => number> = {
  event: (notebook) => notebook.getUsage().eventCount,
  thought: (notebook) => notebook.getUsage().thoughtCount,
};

/** Updates only while the screen has the focus, so typing in the editor renders no timeline. */
function useEntryDrafts(kind: EntryKind): EntryDraft[] {
  const isFocused = useIsFocused();
  const [shownDrafts, setShownDrafts] = useState<EntryDraft[]>([]);
  const drafts = useNotebook(
    useShallow((notebook) => (isFocused ? selectEntryDrafts(notebook, kind) : shownDrafts)),
  );
  if (drafts !== shownDrafts) {
    setShownDrafts(drafts);
  }
  return drafts;
}

interface TimelineListProps {
  kind: EntryKind;
  selectedId: string | null;
  onOpen(entryId: string): void;
}

/** All entries of `kind` under a header for each local day. Requires history. */
export function TimelineList({ kind, selectedId, onOpen }: TimelineListProps): ReactNode {
  const strings = useStrings(entryStrings)[kind];
  const { formatDayHeading } = useFormatter();
  const openEditor = useOpenEntryEditor();
  const rows = useNotebook((notebook) => notebook.indexes.entries.get(kind));
  const drafts = useEntryDrafts(kind);
  const listRef = useRef<FlashListRef<EntryRow>>(null);

  useScrollToTop(listRef);
  useRowAnimation(listRef, ENTRY_COUNTERS[kind]);

  const draftCards = drafts.map((draft) => (
    <EntryDraftCard key={getEntryDraftKey(draft.target)} draft={draft} />
  ));

  if (rows.length === 0) {
    return (
      <>
        <View style={styles.gutter}>{draftCards}</View>
        <EmptyState
          icon={ENTRY_KIND_ICONS[kind]}
          color={kind}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
        >
          <Button icon="plus" label={strings.addFirst} onPress={() => openEditor({ kind })} />
        </EmptyState>
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.record.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<>{draftCards}</>}
      renderItem={({ item, index }) => {
        const { isFirstOfDay, isLastOfDay } = findDayBoundaries(rows, index);
        return (
          <>
            {isFirstOfDay && <SectionHeader title={formatDayHeading(item.record.occurredAt)} />}
            <EntryCard
              row={item}
              list="timeline"
              hasConnector={!isLastOfDay}
              isSelected={item.record.id === selectedId}
              onOpen={onOpen}
            />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SIZES.addButtonClearance },
});
