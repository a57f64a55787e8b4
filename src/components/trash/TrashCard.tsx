import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createTextPreview } from '@/components/entries/EntryCard';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { ATTACHMENT_TYPE_STYLES, ENTRY_KIND_ICONS } from '@/constants/entries';
import { entryStrings } from '@/constants/strings/entries';
import { trashStrings } from '@/constants/strings/trash';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStrings } from '@/hooks/useStrings';
import type { TrashItem } from '@/store/trash/trash';

const WARNING_DAY_COUNT = 3;

interface TrashCardProps {
  item: TrashItem;
  daysLeft: number;
  onRestore(item: TrashItem): void;
  onErase(item: TrashItem): void;
}

export function TrashCard({ item, daysLeft, onRestore, onErase }: TrashCardProps): ReactNode {
  const strings = useStrings(trashStrings);
  const kindStrings = useStrings(entryStrings);
  const { formatDay, formatFileSize } = useFormatter();
  const hasLargeText = useHasLargeText();

  let title: string;
  let description: string;
  let tile: ReactNode;
  if (item.collection === 'ideas') {
    const entryCount = item.entryIds.length;
    title = item.record.title;
    description = [kindStrings.idea, entryCount > 0 && strings.countEntries(entryCount)]
      .filter(Boolean)
      .join(' · ');
    tile = <IconTile icon="lightbulb-outline" />;
  } else if (item.collection === 'attachments') {
    const { type, fileName, sizeBytes } = item.record;
    title = fileName;
    description = `${strings.attachment} · ${formatFileSize(sizeBytes)}`;
    tile = <IconTile {...ATTACHMENT_TYPE_STYLES[type]} />;
  } else {
    const { kind, text, occurredAt } = item.record;
    title = createTextPreview(text) || strings.attachmentsOnly;
    description = `${kindStrings[kind].name} · ${formatDay(occurredAt)}`;
    tile = <IconTile icon={ENTRY_KIND_ICONS[kind]} color={kind} />;
  }

  return (
    <Card style={styles.card}>
      {!hasLargeText && <View style={styles.tile}>{tile}</View>}
      <View style={styles.labels}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
        <Text
          variant="captionMedium"
          color={daysLeft <= WARNING_DAY_COUNT ? 'warning' : 'textSecondary'}
        >
          {strings.countDaysLeft(daysLeft)}
        </Text>
      </View>
      <IconButton
        icon="restore"
        color="primary"
        label={strings.restoreItem(title)}
        onPress={() => onRestore(item)}
      />
      <IconButton
        icon="delete-forever-outline"
        color="danger"
        label={strings.eraseItem(title)}
        onPress={() => onErase(item)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  tile: { marginRight: SPACING.md },
  labels: { flex: 1, gap: SPACING.xxs },
});
