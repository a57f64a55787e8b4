import type { ReactNode } from 'react';

import { HistoryGate } from '@/components/entries/HistoryGate';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ideaStrings } from '@/constants/strings/ideas';
import { useStores } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { isSearching, type IdeaFilters } from '@/store/ideas/ideaList';

interface IdeaListEmptyStateProps {
  filters: IdeaFilters;
  hiddenMatchCount: number;
  onShowHiddenMatches(): void;
  onAddIdea(): void;
}

export function IdeaListEmptyState({
  filters,
  hiddenMatchCount,
  onShowHiddenMatches,
  onAddIdea,
}: IdeaListEmptyStateProps): ReactNode {
  const strings = useStrings(ideaStrings);
  const { formatNumber } = useFormatter();
  const { updateFilters } = useStores().ideaFilterStore.getState();
  const hasCompletedIdeas = useNotebook(({ indexes }) => indexes.ideas.getSize('completed') > 0);

  if (isSearching(filters)) {
    const hasHiddenMatches = hiddenMatchCount > 0;
    // Entries are not searched until they are loaded, so "no results" could be wrong before then.
    return (
      <HistoryGate>
        <EmptyState
          icon="magnify"
          color="neutral"
          title={strings.noResultsTitle}
          message={
            hasHiddenMatches
              ? strings.hiddenMatches(hiddenMatchCount, formatNumber(hiddenMatchCount))
              : strings.noResultsMessage
          }
        >
          {hasHiddenMatches && (
            <Button variant="tinted" label={strings.showAll} onPress={onShowHiddenMatches} />
          )}
        </EmptyState>
      </HistoryGate>
    );
  }

  if (filters.categoryId !== null || filters.urgency !== null) {
    return (
      <EmptyState
        icon="filter-outline"
        color="neutral"
        title={strings.noFilterResultsTitle}
        message={strings.noFilterResultsMessage}
      >
        <Button
          variant="tinted"
          label={strings.clearFilters}
          onPress={() => updateFilters({ categoryId: null, urgency: null })}
        />
      </EmptyState>
    );
  }

  if (hasCompletedIdeas) {
    return (
      <EmptyState
        icon="check-all"
        color="success"
        title={strings.allDoneTitle}
        message={strings.allDoneMessage}
      >
        <Button icon="plus" label={strings.addFirstIdea} onPress={onAddIdea} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="lightbulb-on-outline"
      title={strings.emptyTitle}
      message={strings.emptyMessage}
    >
      <Button icon="plus" label={strings.addFirstIdea} onPress={onAddIdea} />
    </EmptyState>
  );
}
