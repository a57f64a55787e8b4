import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { HistoryGate } from '@/components/entries/HistoryGate';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { shareInStrings } from '@/constants/strings/shareIn';
import { SPACING } from '@/constants/theme';
import type { ShareInActions } from '@/hooks/shareIn/useShareInActions';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { searchEntries } from '@/store/search';

import { EntryOption } from './EntryOption';

interface EntryChoiceSheetProps {
  actions: ShareInActions;
  /** Shown above the search field, and scrolls with the list. */
  children: ReactNode;
}

export function EntryChoiceSheet({ actions, children }: EntryChoiceSheetProps): ReactNode {
  const strings = useStrings(shareInStrings);
  const [query, setQuery] = useState('');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const deferredQuery = useDeferredValue(query);
  const rows = useNotebook((notebook) => searchEntries(notebook, deferredQuery));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // A search can hide the selected entry, and a sync can delete it.
  const selectedRow = selectedId ? rows.find(({ record }) => record.id === selectedId) : undefined;

  const header = (
    <View style={styles.header}>
      {/* With the keyboard open, the files would leave no room for the results. */}
      {!isKeyboardVisible && children}
      <SectionHeader title={strings.orAddTo(actions.files.length)} />
      <SearchField label={strings.search} value={query} onChangeText={setQuery} />
    </View>
  );

  return (
    <Sheet
      title={strings.title}
      isScrollable={false}
      footer={
        <SheetActions
          disabled={!selectedRow}
          isLoading={actions.isSubmitting}
          onCancel={actions.cancel}
          onConfirm={() => selectedRow && actions.saveToEntry(selectedRow.record.id)}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ record }) => record.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <HistoryGate>
            <Text color="textSecondary" align="center" style={styles.emptyMessage}>
              {strings.noMatches}
            </Text>
          </HistoryGate>
        }
        renderItem={({ item: { record } }) => (
          <EntryOption
            entry={record}
            isSelected={record.id === selectedId}
            onSelect={setSelectedId}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: SPACING.md },
  emptyMessage: { padding: SPACING.xl },
});
