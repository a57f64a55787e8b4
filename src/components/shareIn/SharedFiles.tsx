import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileRow } from '@/components/attachments/FileRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { entryStrings } from '@/constants/strings/entries';
import { fileStrings } from '@/constants/strings/files';
import { shareInStrings } from '@/constants/strings/shareIn';
import { SPACING } from '@/constants/theme';
import type { ShareInActions } from '@/hooks/shareIn/useShareInActions';
import { useStrings } from '@/hooks/useStrings';
import type { FileRefusal } from '@domain/fileRefusal';
import { ENTRY_KINDS } from '@domain/records';

import { SharedText } from './SharedText';

const COLLAPSED_FILE_COUNT = 3;

interface SharedFilesProps {
  actions: ShareInActions;
  refusals: readonly FileRefusal[];
}

/** What arrived, what was refused, and the buttons that start a new entry with it. */
export function SharedFiles({ actions, refusals }: SharedFilesProps): ReactNode {
  const { files, text, removeFile, removeText, startEntry } = actions;
  const strings = useStrings(shareInStrings);
  const kindStrings = useStrings(entryStrings);
  const { describeRefusal } = useStrings(fileStrings);
  const [isExpanded, setIsExpanded] = useState(false);
  // The button that expands the list is as tall as one more file.
  const isCollapsed = !isExpanded && files.length > COLLAPSED_FILE_COUNT + 1;
  const visibleFiles = isCollapsed ? files.slice(0, COLLAPSED_FILE_COUNT) : files;

  return (
    <View style={styles.container}>
      {visibleFiles.map((file) => (
        <FileRow
          key={file.localUri}
          file={file}
          trailing={
            files.length > 1 && (
              <IconButton
                icon="close"
                size="md"
                color="textSecondary"
                label={strings.removeFile(file.fileName)}
                onPress={() => removeFile(file)}
              />
            )
          }
        />
      ))}
      {isCollapsed && (
        <Button
          variant="text"
          label={strings.showAll(files.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {text ? <SharedText text={text} onRemove={removeText} /> : null}
      {refusals.map((refusal, index) => (
        <Banner
          key={index}
          icon="alert-circle-outline"
          color="warning"
          message={describeRefusal(refusal)}
        />
      ))}
      <ButtonRow>
        {ENTRY_KINDS.map((kind) => (
          <Button
            key={kind}
            variant="tinted"
            color={kind}
            icon="plus"
            label={kindStrings[kind].newTitle}
            style={styles.newEntryButton}
            onPress={() => startEntry(kind)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  newEntryButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
