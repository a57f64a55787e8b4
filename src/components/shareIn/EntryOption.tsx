import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadioCard } from '@/components/ui/RadioCard';
import { entryStrings } from '@/constants/strings/entries';
import { SPACING } from '@/constants/theme';
import { selectIdea } from '@/db/selectors';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { splitAtWord } from '@/utils/textLimits';
import type { Entry } from '@domain/records';

/** More than the card's two lines show, and short enough for a screen reader. */
const MAX_LABEL_LENGTH = 200;

interface EntryOptionProps {
  entry: Entry;
  isSelected: boolean;
  onSelect(entryId: string): void;
}

export function EntryOption({ entry, isSelected, onSelect }: EntryOptionProps): ReactNode {
  const kindName = useStrings(entryStrings)[entry.kind].name;
  const { formatDay } = useFormatter();
  const ideaTitle = useNotebook((notebook) => selectIdea(notebook, entry.ideaId)?.title);
  const firstFileName = useNotebook(
    ({ indexes }) => indexes.attachmentsByEntry.get(entry.id)[0]?.record.fileName,
  );
  const [excerpt] = splitAtWord(entry.text, MAX_LABEL_LENGTH);

  return (
    <View style={styles.option}>
      <RadioCard
        label={excerpt || firstFileName || kindName}
        description={[kindName, formatDay(entry.occurredAt), ideaTitle].filter(Boolean).join(' · ')}
        isSelected={isSelected}
        onPress={() => onSelect(entry.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { paddingBottom: SPACING.sm },
});
