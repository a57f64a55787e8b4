import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTextPreview } from '@/components/entries/EntryCard';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { shareInStrings } from '@/constants/strings/shareIn';
import { SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';

/** The text that arrived with the shared files, laid out like a `FileRow`. */
export function SharedText({ text, onRemove }: { text: string; onRemove(): void }): ReactNode {
  const strings = useStrings(shareInStrings);
  return (
    <Card variant="inset" style={styles.row}>
      <Icon name="text" color="textSecondary" />
      <View style={styles.labels}>
        <Text variant="secondaryMedium" numberOfLines={2}>
          {createTextPreview(text)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {strings.sharedText}
        </Text>
      </View>
      <IconButton
        icon="close"
        size="md"
        color="textSecondary"
        label={strings.removeText}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingLeft: SPACING.sm + SPACING.xxs,
    paddingRight: 0,
  },
  labels: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.sm },
});
