import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RadioCard } from '@/components/ui/RadioCard';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { entryStrings } from '@/constants/strings/entries';
import { SPACING } from '@/constants/theme';
import { selectCategory, selectIdea } from '@/db/selectors';
import { useGoBack } from '@/hooks/useGoBack';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { searchIdeas } from '@/store/search';
import type { Idea } from '@domain/records';

interface IdeaOptionProps {
  idea: Idea;
  isSelected: boolean;
  onSelect(ideaId: string): void;
}

function IdeaOption({ idea, isSelected, onSelect }: IdeaOptionProps): ReactNode {
  const strings = useStrings(entryStrings);
  const { urgencies } = useStrings(commonStrings);
  const categoryName = useNotebook((notebook) => selectCategory(notebook, idea.categoryId)?.name);
  const status = idea.status === 'completed' ? strings.completedIdea : urgencies[idea.urgency];
  return (
    <View style={styles.option}>
      <RadioCard
        label={idea.title}
        description={[status, categoryName].filter(Boolean).join(' · ')}
        isSelected={isSelected}
        onPress={() => onSelect(idea.id)}
      />
    </View>
  );
}

interface IdeaPickerProps {
  selectedId: string | null;
  /** Receives null to remove the link. The caller closes the sheet. */
  onSelect(ideaId: string | null): void;
}

export function IdeaPicker({ selectedId, onSelect }: IdeaPickerProps): ReactNode {
  const strings = useStrings(entryStrings);
  const { cancel } = useStrings(commonStrings);
  const goBack = useGoBack();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const rows = useNotebook((notebook) => searchIdeas(notebook, deferredQuery));
  const isLinked = useNotebook((notebook) => selectIdea(notebook, selectedId) !== null);

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={cancel} onPress={goBack} />
      {isLinked && (
        <Button
          variant="tinted"
          color="danger"
          label={strings.removeLink}
          onPress={() => onSelect(null)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Sheet title={strings.linkToIdea} isScrollable={false} footer={footer}>
      <SearchField label={strings.searchIdeas} value={query} onChangeText={setQuery} />
      <FlashList
        data={rows}
        keyExtractor={(row) => row.record.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyMessage}>
            {query === '' ? strings.noIdeas : strings.noMatchingIdeas}
          </Text>
        }
        renderItem={({ item: { record } }) => (
          <IdeaOption idea={record} isSelected={record.id === selectedId} onSelect={onSelect} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { paddingBottom: SPACING.sm },
  emptyMessage: { padding: SPACING.xl },
});
