import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { HistoryGate } from '@/components/entries/HistoryGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { trashStrings } from '@/constants/strings/trash';
import { SIZES, SPACING } from '@/constants/theme';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useNotebook } from '@/hooks/useNotebook';
import { useRunWrite } from '@/hooks/useRunWrite';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import {
  countDaysLeft,
  listTrashItems,
  restoreTrashItem,
  selectRemovedAttachments,
  type TrashItem,
} from '@/store/trash/trash';

import { TrashCard } from './TrashCard';

export function TrashScreen(): ReactNode {
  const { clock, haptics } = useServices();
  const { notebookStore, syncStore } = useStores();
  const strings = useStrings(trashStrings);
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const runWrite = useRunWrite();
  const [now] = useState(() => clock.now());
  const isLoaded = useNotebook((notebook) => notebook.historyStatus === 'ready');
  const ideas = useNotebook((notebook) => notebook.indexes.ideas.get('deleted'));
  const entries = useNotebook((notebook) => notebook.indexes.entries.get('deleted'));
  const attachments = useNotebook(useShallow(selectRemovedAttachments));
  const items = listTrashItems(ideas, entries, attachments, now);

  async function restoreItem(item: TrashItem): Promise<void> {
    const { writeWithHistory } = notebookStore.getState();
    const isRestored = await runWrite(() =>
      writeWithHistory((transaction) => restoreTrashItem(transaction, item)),
    );
    if (isRestored) {
      haptics.playImpact();
      showToast(strings.restored);
    }
  }

  async function eraseItems(erasedItems: TrashItem[], title: string): Promise<void> {
    const question = { title, message: strings.eraseMessage, confirmLabel: strings.erase };
    if (!(await confirm({ ...question, isDestructive: true }))) {
      return;
    }
    const references = erasedItems.map(({ collection, record }) => ({ collection, id: record.id }));
    if (await runWrite(() => syncStore.getState().eraseRecords(references))) {
      haptics.playImpact();
      showToast(strings.erased);
    }
  }

  return (
    <Screen>
      <Header title={strings.title}>
        {isLoaded && items.length > 0 && (
          <IconButton
            icon="delete-sweep-outline"
            label={strings.eraseAll}
            onPress={() => void eraseItems(items, strings.eraseAllTitle)}
          />
        )}
      </Header>
      <HistoryGate>
        {items.length === 0 ? (
          <EmptyState
            icon="trash-can-outline"
            color="neutral"
            title={strings.emptyTitle}
            message={strings.explanation}
          />
        ) : (
          <View style={styles.column}>
            <FlashList
              data={items}
              keyExtractor={(item) => item.record.id}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.content}
              ListHeaderComponent={
                <Text variant="secondary" color="textSecondary" style={styles.explanation}>
                  {strings.explanation}
                </Text>
              }
              renderItem={({ item }) => (
                <TrashCard
                  item={item}
                  daysLeft={countDaysLeft(item.record, now)}
                  onRestore={() => void restoreItem(item)}
                  onErase={() => void eraseItems([item], strings.eraseTitle)}
                />
              )}
            />
          </View>
        )}
      </HistoryGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.contentMaxWidth },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  explanation: { paddingHorizontal: SPACING.xxs, paddingBottom: SPACING.lg },
});
