import { partition } from 'es-toolkit/array/partition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING, type AccentColor } from '@/constants/theme';
import type { AttachmentRow } from '@/db/rows';
import { useIsPremium } from '@/hooks/useNotebook';
import { getDistinctTranscript } from '@/utils/dictatedText';

import { AttachmentItem, AttachmentThumbnail } from './AttachmentItem';
import { ThumbnailGrid } from './Thumbnail';

function Transcript({ text }: { text: string | null }): ReactNode {
  return (
    text !== null && (
      <Text selectable variant="secondary" color="textSecondary" style={styles.transcript}>
        {text}
      </Text>
    )
  );
}

interface AttachmentListProps {
  rows: readonly AttachmentRow[];
  color: AccentColor;
  thumbnailSize: number;
  /** If set, each transcript that this text lacks shows below its voice note. */
  entryText?: string;
}

/** Thumbnails first, then the other attachments. It belongs on a `surface` background. */
export function AttachmentList({
  rows,
  color,
  thumbnailSize,
  entryText,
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
          {entryText !== undefined && (
            <Transcript text={getDistinctTranscript(row.record.transcript, entryText)} />
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
