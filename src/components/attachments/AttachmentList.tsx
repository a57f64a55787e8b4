import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING, type AccentColor } from '@/constants/theme';
import type { AttachmentRow } from '@/db/rows';
import { useIsPremium } from '@/hooks/useNotebook';

import { AttachmentItem, AttachmentThumbnail } from './AttachmentItem';
import { ThumbnailGrid } from './Thumbnail';

interface AttachmentListProps {
  rows: readonly AttachmentRow[];
  color: AccentColor;
  thumbnailSize: number;
  showsTranscripts?: boolean;
}

/** Thumbnails first, then the other attachments. It belongs on a `surface` background. */
export function AttachmentList({
  rows,
  color,
  thumbnailSize,
  showsTranscripts,
}: AttachmentListProps): ReactNode {
  const isPremium = useIsPremium();
  const [pictures, others] = partition(
    rows,
    (row) => isPremium && row.record.type === 'image' && row.localUri !== undefined,
  );
  return (
    <>
      {pictures.length > 0 && (
        <ThumbnailGrid>
          {pictures.map((row) => (
            <AttachmentThumbnail key={row.record.id} row={row} size={thumbnailSize} />
          ))}
        </ThumbnailGrid>
      )}
      {others.map((row) => (
        <View key={row.record.id}>
          <AttachmentItem row={row} color={color} />
          {showsTranscripts && Boolean(row.record.transcript) && (
            <Text selectable variant="secondary" color="textSecondary" style={styles.transcript}>
              {row.record.transcript}
            </Text>
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
