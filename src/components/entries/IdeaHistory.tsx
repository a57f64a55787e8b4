import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { ENTRY_KIND_ICONS } from '@/constants/entries';
import { entryStrings } from '@/constants/strings/entries';
import { SIZES, SPACING } from '@/constants/theme';
import type { EntryRow } from '@/db/rows';
import { useOpenEntryEditor } from '@/hooks/entries/useOpenEntryEditor';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { ENTRY_KINDS } from '@domain/records';

import { EntryCard } from './EntryCard';
import { HistoryGate } from './HistoryGate';

const NO_ROWS: readonly EntryRow[] = [];

interface IdeaHistoryProps {
  ideaId: string;
  /** The idea's own fields, which scroll with its history. */
  children: ReactNode;
}

/** An idea's events and thoughts, latest first, above the buttons that add them. */
export function IdeaHistory({ ideaId, children }: IdeaHistoryProps): ReactNode {
  const router = useRouter();
  const strings = useStrings(entryStrings);
  const openEditor = useOpenEntryEditor();
  const rows = useNotebook(({ historyStatus, indexes }) =>
    historyStatus === 'ready' ? indexes.entriesByIdea.get(ideaId) : NO_ROWS,
  );

  function openEntry(id: string): void {
    router.navigate({ pathname: '/entry/[id]', params: { id, sourceIdeaId: ideaId } });
  }

  return (
    <>
      <View style={styles.column}>
        <FlashList
          data={rows}
          keyExtractor={(row) => row.record.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {children}
              <SectionHeader title={strings.history} count={rows.length || undefined} />
            </View>
          }
          ListEmptyComponent={
            <HistoryGate>
              <Card style={styles.emptyCard}>
                <IconTile icon="history" color="neutral" />
                <Text variant="secondary" color="textSecondary" style={styles.emptyMessage}>
                  {strings.emptyHistory}
                </Text>
              </Card>
            </HistoryGate>
          }
          renderItem={({ item, index }) => (
            <EntryCard
              row={item}
              list="history"
              hasConnector={index < rows.length - 1}
              onOpen={openEntry}
            />
          )}
        />
      </View>
      <ScreenFooter>
        <ButtonRow>
          {ENTRY_KINDS.map((kind) => (
            <Button
              key={kind}
              variant="tinted"
              color={kind}
              icon={ENTRY_KIND_ICONS[kind]}
              label={strings[kind].add}
              onPress={() => openEditor({ kind, ideaId })}
              style={styles.addButton}
            />
          ))}
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.contentMaxWidth },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.sm },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  emptyMessage: { flex: 1 },
  addButton: { paddingHorizontal: SPACING.xs },
});
