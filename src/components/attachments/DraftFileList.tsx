import { partition } from 'es-toolkit/array/partition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ENTRY_SIZES } from '@/constants/entries';
import { attachmentStrings } from '@/constants/strings/attachments';
import { SPACING, type AccentColor } from '@/constants/theme';
import type { StoredFile } from '@/db/entryRepository';
import { useIsPremium } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { AudioPlayer } from './AudioPlayer';
import { FileRow } from './FileRow';
import { Thumbnail, ThumbnailButton, ThumbnailGrid } from './Thumbnail';

/** A new file of a draft, or an attachment of the entry that the draft edits. */
export interface DraftFile {
  key: string;
  file: Omit<StoredFile, 'localUri'>;
  localUri: string | undefined;
  remove(): void;
}

interface DraftFileListProps {
  items: readonly DraftFile[];
  color: AccentColor;
  /** Hides the players, because starting playback ends a recording on iOS. */
  isRecording?: boolean;
}

export function DraftFileList({ items, color, isRecording }: DraftFileListProps): ReactNode {
  const strings = useStrings(attachmentStrings);
  const isPremium = useIsPremium();
  const [pictures, others] = partition(
    items,
    ({ file, localUri }) => isPremium && file.type === 'image' && localUri !== undefined,
  );

  return (
    <View style={styles.list}>
      {pictures.length > 0 && (
        <ThumbnailGrid>
          {pictures.map(({ key, file, localUri, remove }) => (
            <View key={key}>
              <Thumbnail localUri={localUri} size={ENTRY_SIZES.thumbnail} />
              <ThumbnailButton
                icon="close"
                label={strings.remove(file.fileName)}
                onPress={remove}
              />
            </View>
          ))}
        </ThumbnailGrid>
      )}
      {others.map(({ key, file, localUri, remove }) => {
        const removeButton = (
          <IconButton
            icon="close"
            size="md"
            color="textSecondary"
            label={strings.remove(file.fileName)}
            onPress={remove}
          />
        );
        return isPremium && !isRecording && file.type === 'audio' && localUri ? (
          <AudioPlayer
            key={key}
            file={file}
            localUri={localUri}
            color={color}
            trailing={removeButton}
          />
        ) : (
          <FileRow key={key} file={file} isLocked={!isPremium} trailing={removeButton} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
