import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { AddButton } from '@/components/ui/AddButton';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SplitView } from '@/components/ui/SplitView';
import { TabHeader } from '@/components/ui/TabHeader';
import { brainDumpStrings } from '@/constants/strings/brainDump';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { SPACING } from '@/constants/theme';
import type { Notebook } from '@/db/notebook';
import { useStores } from '@/hooks/useAppContext';
import { useDetailSelection } from '@/hooks/useDetailSelection';
import { useIdeaFilters } from '@/hooks/useIdeaFilters';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { prepareSearch } from '@/store/search';

import { IdeaDetail } from './IdeaDetail';
import { IdeaFilterChips } from './IdeaFilterChips';
import { IdeaList } from './IdeaList';

function getIdeaPath(id: string): `/idea/${string}` {
  return `/idea/${id}`;
}

function selectHasNotes(notebook: Notebook): boolean {
  return (
    Object.values(notebook.getUsage()).some((count) => count > 0) ||
    notebook.indexes.ideas.get('completed').length > 0
  );
}

export function IdeasScreen(): ReactNode {
  const router = useRouter();
  const { notebookStore } = useStores();
  const strings = useStrings(ideaStrings);
  const dumpStrings = useStrings(brainDumpStrings);
  const { tabs } = useStrings(commonStrings);
  const { filters, updateFilters } = useIdeaFilters();
  const { selectedId, openDetail, clearSelection } = useDetailSelection(getIdeaPath);
  const hasNotes = useNotebook(selectHasNotes);

  function openEditor(): void {
    const { categoryId } = filters;
    router.navigate({ pathname: '/idea-editor', params: categoryId ? { categoryId } : {} });
  }

  const list = (
    <>
      <TabHeader title={tabs.ideas}>
        {hasNotes && (
          <Chip
            icon="check-circle-outline"
            label={strings.completed}
            accessibilityLabel={strings.showCompleted}
            isSelected={filters.showCompleted}
            onPress={() => updateFilters({ showCompleted: !filters.showCompleted })}
          />
        )}
      </TabHeader>
      <SyncBanner />
      {hasNotes && (
        <View style={styles.controls}>
          <SearchField
            label={strings.search}
            value={filters.query}
            onChangeText={(query) => updateFilters({ query })}
            onFocus={() => void prepareSearch(notebookStore.getState().notebook)}
          />
          <IdeaFilterChips />
        </View>
      )}
      <IdeaList
        hasNotes={hasNotes}
        selectedId={selectedId}
        onOpenIdea={openDetail}
        onAddIdea={openEditor}
      />
      <AddButton
        label={strings.newIdea}
        onPress={openEditor}
        longPressLabel={dumpStrings.title}
        onLongPress={() => router.navigate('/brain-dump')}
      />
    </>
  );

  const detail =
    selectedId === null ? (
      <EmptyState
        icon="lightbulb-outline"
        color="neutral"
        title={strings.selectTitle}
        message={strings.selectMessage}
      />
    ) : (
      <IdeaDetail key={selectedId} ideaId={selectedId} leading="none" onClose={clearSelection} />
    );

  return (
    <Screen isTab>
      <SplitView list={list} detail={detail} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
