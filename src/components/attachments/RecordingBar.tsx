import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { attachmentStrings } from '@/constants/strings/attachments';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';

import { Waveform } from './Waveform';

interface RecordingBarProps {
  durationMs: number;
  /** The latest input levels from 0 to 1, oldest first. */
  levels: readonly number[];
  onStop(): void;
}

/** The timer, the level meter and the stop button of a running recording. */
export function RecordingBar({ durationMs, levels, onStop }: RecordingBarProps): ReactNode {
  const strings = useStrings(attachmentStrings);
  const { formatDuration } = useFormatter();
  const { colors } = useTheme();
  // The automatic screen lock would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function getLatestLevels(barCount: number): number[] {
    return Array.from({ length: barCount }, (_, index) => levels.at(index - barCount) ?? 0);
  }

  return (
    <Card variant="inset" style={styles.bar}>
      <View
        role="img"
        aria-label={strings.recording}
        style={[styles.dot, { backgroundColor: colors.danger }]}
      />
      <Text role="timer" variant="secondaryMedium" style={styles.time}>
        {formatDuration(durationMs)}
      </Text>
      <View style={styles.meter}>
        <Waveform getLevels={getLatestLevels} color="danger" />
      </View>
      <IconButton
        icon="stop-circle"
        color="danger"
        label={strings.stopRecording}
        onPress={onStop}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xxs,
    paddingVertical: SPACING.xs,
  },
  dot: { width: SIZES.dot, height: SIZES.dot, borderRadius: RADIUS.full },
  time: { marginHorizontal: SPACING.sm, fontVariant: ['tabular-nums'] },
  meter: { flex: 1 },
});
