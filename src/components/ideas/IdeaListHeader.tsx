import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { SPACING } from '@/constants/theme';
import { useIdeaFilters } from '@/hooks/ideas/useIdeaFilters';
import { useStores } from '@/hooks/useAppContext';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useStrings } from '@/hooks/useStrings';
import { prepareSearch } from '@/store/search';

import { IdeaFilterChips } from './IdeaFilterChips';

/** The title, search field and filters. A short layout gives the title's row to the list. */
export function IdeaListHeader({ hasNotes }: { hasNotes: boolean }): ReactNode {
  const { notebookStore } = useStores();
  const strings = useStrings(ideaStrings);
  const { tabs } = useStrings(commonStrings);
  const { filters, updateFilters } = useIdeaFilters();
  const isShort = useIsShortLayout();

  const completedChip = (
    <Chip
      icon="check-circle-outline"
      label={strings.completed}
      accessibilityLabel={strings.showCompleted}
      isSelected={filters.showCompleted}
      onPress={() => updateFilters({ showCompleted: !filters.showCompleted })}
    />
  );

  return (
    <View style={isShort && styles.shortHeader}>
      {!isShort && <TabHeader title={tabs.ideas}>{hasNotes && completedChip}</TabHeader>}
      <SyncBanner />
      {hasNotes && (
        <View style={styles.controls}>
          <View style={styles.searchRow}>
            <View style={styles.searchField}>
              <SearchField
                label={strings.search}
                value={filters.query}
                onChangeText={(query) => updateFilters({ query })}
                onFocus={() => void prepareSearch(notebookStore.getState().notebook)}
              />
            </View>
            {isShort && completedChip}
          </View>
          <IdeaFilterChips />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortHeader: { paddingTop: SPACING.sm },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  searchField: { flex: 1, minWidth: '50%' },
});
