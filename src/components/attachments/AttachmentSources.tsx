import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { TileButton } from '@/components/ui/TileButton';
import { attachmentStrings } from '@/constants/strings/attachments';
import { SPACING } from '@/constants/theme';
import type { AttachmentSource } from '@/hooks/attachments/useAttachmentSources';
import { useStrings } from '@/hooks/useStrings';

const SOURCES: readonly { source: AttachmentSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'photos', icon: 'image-outline' },
  { source: 'file', icon: 'file-outline' },
  { source: 'audio', icon: 'music-note' },
  { source: 'record', icon: 'microphone-outline' },
];

interface AttachmentSourcesProps {
  disabled: boolean;
  onSelect(source: AttachmentSource): void;
}

export function AttachmentSources({ disabled, onSelect }: AttachmentSourcesProps): ReactNode {
  const strings = useStrings(attachmentStrings);
  return (
    <View style={styles.row}>
      {SOURCES.map(({ source, icon }) => (
        <TileButton
          key={source}
          icon={icon}
          label={strings.sources[source]}
          disabled={disabled}
          onPress={() => onSelect(source)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
