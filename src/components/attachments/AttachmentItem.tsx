import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { attachmentStrings } from '@/constants/strings/attachments';
import { SIZES, type AccentColor } from '@/constants/theme';
import type { AttachmentRow } from '@/db/rows';
import { useAttachment } from '@/hooks/attachments/useAttachment';
import { useIsPremium } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import type { ViewerScope } from '@/store/attachments/viewerPictures';

import { AudioPlayer } from './AudioPlayer';
import { FileRow } from './FileRow';
import { Thumbnail, ThumbnailButton } from './Thumbnail';

interface AttachmentItemProps {
  row: AttachmentRow;
  /** The colour of an audio player. */
  color: AccentColor;
}

/** A saved attachment as a row that opens it, or as a player if it is audio that can play now. */
export function AttachmentItem({ row, color }: AttachmentItemProps): ReactNode {
  const strings = useStrings(attachmentStrings);
  const { colors } = useTheme();
  const isPremium = useIsPremium();
  const { status, open, retryUpload } = useAttachment(row);
  const { record, localUri } = row;
  const statusText = status ? strings.statuses[status] : undefined;

  let trailing: ReactNode;
  if (status === 'uploading' || status === 'downloading') {
    trailing = <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />;
  } else if (status === 'uploadFailed') {
    const label = strings.retryUpload(record.fileName);
    trailing = <IconButton icon="refresh" color="danger" label={label} onPress={retryUpload} />;
  }

  if (isPremium && record.type === 'audio' && localUri) {
    return (
      <AudioPlayer
        file={record}
        localUri={localUri}
        color={color}
        status={statusText}
        trailing={trailing}
      />
    );
  }
  const label = isPremium ? strings.open(record.fileName) : strings.openLocked(record.fileName);
  return (
    <FileRow
      file={record}
      status={statusText}
      isLocked={!isPremium}
      action={{ label, onPress: open }}
      trailing={trailing}
    />
  );
}

interface AttachmentThumbnailProps {
  row: AttachmentRow;
  size: number;
  viewerScope?: ViewerScope;
}

/** A saved picture that opens in the viewer. Render it for Premium users only. */
export function AttachmentThumbnail({
  row,
  size,
  viewerScope,
}: AttachmentThumbnailProps): ReactNode {
  const strings = useStrings(attachmentStrings);
  const { colors } = useTheme();
  const { status, open, retryUpload } = useAttachment(row, viewerScope);
  const { fileName } = row.record;
  return (
    <View>
      <Touchable label={strings.open(fileName)} onPress={open}>
        <Thumbnail localUri={row.localUri} size={size} />
      </Touchable>
      {status === 'downloading' && (
        <ActivityIndicator aria-hidden color={colors.primary} style={StyleSheet.absoluteFill} />
      )}
      {status === 'uploadFailed' && (
        <ThumbnailButton
          icon="refresh"
          color="danger"
          label={strings.retryUpload(fileName)}
          onPress={retryUpload}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.touchTarget },
});
