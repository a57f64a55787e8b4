import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter, useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { EntrySearchResult } from '@/components/entries/EntrySearchResult';
import { Banner } from '@/components/ui/Banner';
import { ideaStrings } from '@/constants/strings/ideas';
import { SIZES, SPACING } from '@/constants/theme';
import type { Notebook } from '@/db/notebook';
import { useIdeaFilters } from '@/hooks/ideas/useIdeaFilters';
import { useScrollToRevealedIdea } from '@/hooks/ideas/useScrollToRevealedIdea';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useRowAnimation } from '@/hooks/useRowAnimation';
import { useStrings } from '@/hooks/useStrings';
import {
  DEFAULT_IDEA_FILTERS,
  isIdeaRow,
  isSectionHeader,
  selectIdeaList,
  type IdeaListItem,
} from '@/store/ideas/ideaList';

import { IdeaListEmptyState } from './IdeaListEmptyState';
import { IdeaListRow } from './IdeaListRow';
import { IdeaSectionHeader } from './IdeaSectionHeader';

/** Skips the searches for keystrokes that follow each other faster than results can be read. */
const SEARCH_DEBOUNCE_MS = 80;

function getItemKey(item: IdeaListItem): string {
  return isSectionHeader(item) ? item.section : item.record.id;
}

function getItemType(item: IdeaListItem): string {
  if (isSectionHeader(item)) {
    return 'header';
  }
  return isIdeaRow(item) ? 'idea' : 'entry';
}

function countActiveIdeas(notebook: Notebook): number {
  return notebook.getUsage().activeIdeaCount;
}

interface IdeaListProps {
  hasNotes: boolean;
  selectedId: string | null;
  onOpenIdea(id: string): void;
  onAddIdea(): void;
}

export function IdeaList({
  hasNotes,
  selectedId,
  onOpenIdea,
  onAddIdea,
}: IdeaListProps): ReactNode {
  const router = useRouter();
  const strings = useStrings(ideaStrings);
  const { formatNumber } = useFormatter();
  const { filters: typedFilters, updateFilters } = useIdeaFilters();
  const [query] = useDebounce(typedFilters.query.trim(), SEARCH_DEBOUNCE_MS, { leading: true });
  const filters = { ...typedFilters, query };
  const { items, hiddenMatchCount } = useNotebook((notebook) => selectIdeaList(notebook, filters));
  const listRef = useRef<FlashListRef<IdeaListItem>>(null);

  useScrollToTop(listRef);
  useRowAnimation(listRef, countActiveIdeas);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query, filters.categoryId, filters.urgency]);
  useScrollToRevealedIdea(listRef, items);

  function showHiddenMatches(): void {
    updateFilters({ categoryId: null, urgency: null, showCompleted: true });
  }

  function openEntry(id: string): void {
    router.navigate(`/entry/${id}`);
  }

  function renderItem({ item, index }: { item: IdeaListItem; index: number }): ReactElement {
    if (isSectionHeader(item)) {
      return <IdeaSectionHeader header={item} />;
    }
    if (isIdeaRow(item)) {
      const isSelected = item.record.id === selectedId;
      return <IdeaListRow row={item} query={query} isSelected={isSelected} onOpen={onOpenIdea} />;
    }
    const hasConnector = index < items.length - 1;
    return (
      <EntrySearchResult row={item} query={query} hasConnector={hasConnector} onOpen={openEntry} />
    );
  }

  if (items.length === 0) {
    return (
      <IdeaListEmptyState
        filters={hasNotes ? filters : DEFAULT_IDEA_FILTERS}
        hiddenMatchCount={hiddenMatchCount}
        onShowHiddenMatches={showHiddenMatches}
        onAddIdea={onAddIdea}
      />
    );
  }

  const hiddenMatchesBanner = (
    <Banner
      icon="filter-outline"
      message={strings.hiddenMatches(hiddenMatchCount, formatNumber(hiddenMatchCount))}
      action={{ label: strings.showAll, onPress: showHiddenMatches }}
    />
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={hiddenMatchCount > 0 ? hiddenMatchesBanner : null}
      // Otherwise a new first row is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SIZES.addButtonClearance },
});
