import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachmentItem, AttachmentThumbnail } from '@/components/attachments/AttachmentItem';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { archiveStrings } from '@/constants/strings/archive';
import { SIZES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import {
  selectArchiveItems,
  type ArchiveFile,
  type ArchiveItem,
  type ArchiveTab,
} from '@/store/archive/archive';

import { EntryLink } from './EntryLink';

const COLUMN_COUNTS = { narrow: 3, wide: 5 };
const GRID_GAP = SPACING.xs;
const EMPTY_ICONS = {
  photos: 'image-multiple-outline',
  documents: 'file-document-outline',
  audio: 'waveform',
} as const;

function usePhotoGrid(): { columnCount: number; photoSize: number } {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const columnCount = useIsWideLayout() ? COLUMN_COUNTS.wide : COLUMN_COUNTS.narrow;
  const gridWidth = Math.min(width - left - right, SIZES.contentMaxWidth) - 2 * SPACING.lg;
  return { columnCount, photoSize: (gridWidth - (columnCount - 1) * GRID_GAP) / columnCount };
}

function FileCard({ row, entry }: ArchiveFile): ReactNode {
  const router = useRouter();
  return (
    <Card style={styles.card}>
      {/* The key keeps a recycled cell from inheriting the previous player's state. */}
      <AttachmentItem key={row.record.id} row={row} color={entry.kind} />
      <EntryLink entry={entry} onPress={() => router.navigate(`/entry/${entry.id}`)} />
    </Card>
  );
}

/** Requires history. */
export function ArchiveList({ tab }: { tab: ArchiveTab }): ReactNode {
  const strings = useStrings(archiveStrings)[tab];
  const { formatMonth } = useFormatter();
  const { columnCount, photoSize } = usePhotoGrid();
  const items = useNotebook((notebook) =>
    selectArchiveItems(notebook, tab, tab === 'photos' ? columnCount : 1),
  );

  function renderItem({ item }: { item: ArchiveItem }): ReactElement {
    if (item.type === 'month') {
      return <SectionHeader title={formatMonth(item.startsAt)} count={item.fileCount} />;
    }
    if (tab !== 'photos') {
      return <FileCard {...item.files[0]!} />;
    }
    return (
      <View style={styles.photos}>
        {item.files.map(({ row }, columnIndex) => (
          <AttachmentThumbnail key={columnIndex} row={row} size={photoSize} viewerScope="archive" />
        ))}
      </View>
    );
  }

  if (items.length === 0) {
    return (
      <EmptyState
        icon={EMPTY_ICONS[tab]}
        color="thought"
        title={strings.emptyTitle}
        message={strings.emptyMessage}
      />
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  photos: { flexDirection: 'row', gap: GRID_GAP, marginBottom: GRID_GAP },
  card: { gap: SPACING.xs, padding: SPACING.sm, marginBottom: SPACING.sm },
});
