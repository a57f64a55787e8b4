import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { PressableCard } from '@/components/ui/Card';
import { Dot } from '@/components/ui/Dot';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { categoryStrings } from '@/constants/strings/categories';
import { SIZES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { selectCategorySummaries, type CategorySummary } from '@/store/categories/categoryList';

function CategoryRow({ category, ideaCount }: CategorySummary): ReactNode {
  const router = useRouter();
  const { formatNumber } = useFormatter();
  const countText = useStrings(categoryStrings).ideaCount(ideaCount, formatNumber(ideaCount));

  return (
    <PressableCard
      label={category.name}
      accessibilityHint={countText}
      onPress={() => router.navigate({ pathname: '/category-editor', params: { id: category.id } })}
      style={styles.row}
    >
      <Dot color={category.color} size="large" />
      <Text variant="bodyMedium" style={styles.name}>
        {category.name}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {countText}
      </Text>
      <Icon name="chevron-right" color="textSecondary" />
    </PressableCard>
  );
}

export function CategoriesScreen(): ReactNode {
  const router = useRouter();
  const strings = useStrings(categoryStrings);
  const summaries = useNotebook(selectCategorySummaries);
  const openEditor = (): void => router.navigate('/category-editor');

  return (
    <Screen>
      <Header title={strings.title} />
      {summaries.length === 0 ? (
        <EmptyState
          icon="tag-outline"
          color="event"
          title={strings.emptyTitle}
          message={strings.emptyMessage}
        >
          <Button icon="plus" label={strings.addFirstCategory} onPress={openEditor} />
        </EmptyState>
      ) : (
        <View style={styles.list}>
          <FlashList
            data={summaries}
            keyExtractor={({ category }) => category.id}
            renderItem={({ item }) => <CategoryRow {...item} />}
            contentContainerStyle={styles.content}
          />
          <AddButton label={strings.newCategory} onPress={openEditor} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.contentMaxWidth },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SIZES.addButtonClearance },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  name: { flex: 1 },
});
