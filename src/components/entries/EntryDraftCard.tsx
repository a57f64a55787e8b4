import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { entryStrings } from '@/constants/strings/entries';
import { SPACING } from '@/constants/theme';
import { useOpenEntryEditor } from '@/hooks/entries/useOpenEntryEditor';
import { useStrings } from '@/hooks/useStrings';
import type { EntryDraft } from '@/store/entries/entryDrafts';

import { createTextPreview } from './EntryCard';

/** Reopens a draft, including one whose idea or share is gone and that no other button opens. */
export function EntryDraftCard({ draft }: { draft: EntryDraft }): ReactNode {
  const strings = useStrings(entryStrings);
  const openEditor = useOpenEntryEditor();
  const { target, changes, files } = draft;
  const summary =
    createTextPreview(changes.text?.trim() ?? '') ||
    (files[0]?.fileName ?? strings[target.kind].name);

  return (
    <PressableCard
      label={strings.continueDraft}
      accessibilityHint={summary}
      onPress={() => openEditor(target)}
      style={styles.card}
    >
      <IconTile icon="pencil-outline" color={target.kind} />
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {strings.continueDraft}
        </Text>
        <Text numberOfLines={1}>{summary}</Text>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.sm },
  labels: { flex: 1 },
});
