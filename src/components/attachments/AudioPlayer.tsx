import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { attachmentStrings } from '@/constants/strings/attachments';
import { SPACING, type AccentColor } from '@/constants/theme';
import { usePlayback } from '@/hooks/attachments/usePlayback';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import type { Attachment } from '@domain/records';

import { SeekBar } from './SeekBar';

interface AudioPlayerProps {
  file: Pick<Attachment, 'fileName' | 'durationMs' | 'waveform'>;
  localUri: string;
  color: AccentColor;
  /** Shown above the bar. A file without a waveform shows its name there. */
  status?: string;
  trailing?: ReactNode;
}

export function AudioPlayer({
  file,
  localUri,
  color,
  status,
  trailing,
}: AudioPlayerProps): ReactNode {
  const strings = useStrings(attachmentStrings);
  const { formatDuration } = useFormatter();
  const playback = usePlayback(localUri);
  const { isPlaying, positionMs } = playback;
  const durationMs = playback.durationMs || (file.durationMs ?? 0);
  const caption = [status, !file.waveform && file.fileName].filter(Boolean).join(' · ');

  return (
    <Card variant="inset" style={styles.card}>
      {caption !== '' && (
        <Text variant="captionMedium" numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
      )}
      <View style={[styles.controls, !trailing && styles.controlsAtEdge]}>
        <IconButton
          icon={isPlaying ? 'pause-circle' : 'play-circle'}
          color={color}
          label={isPlaying ? strings.pause(file.fileName) : strings.play(file.fileName)}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <SeekBar
          waveform={file.waveform}
          positionMs={positionMs}
          durationMs={durationMs}
          color={color}
          onSeek={playback.seekTo}
        />
        {durationMs > 0 && (
          <Text variant="caption" color="textSecondary" style={styles.time}>
            {formatDuration(isPlaying || positionMs > 0 ? positionMs : durationMs)}
          </Text>
        )}
        {trailing}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  caption: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, marginBottom: -SPACING.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  controlsAtEdge: { paddingRight: SPACING.md },
  time: { marginLeft: SPACING.sm, fontVariant: ['tabular-nums'] },
});
