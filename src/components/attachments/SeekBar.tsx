import { clamp } from 'es-toolkit/math/clamp';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { attachmentStrings } from '@/constants/strings/attachments';
import { SIZES, type AccentColor } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import { decodeWaveform, resampleLevels } from '@/utils/waveform';

import { Waveform } from './Waveform';

const ACCESSIBILITY_STEP_MS = 5_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  waveform: string | null;
  positionMs: number;
  durationMs: number;
  color: AccentColor;
  onSeek(positionMs: number): void;
}

/** Seeks when the finger lifts, so a scroll that starts on the bar changes nothing. */
export function SeekBar({
  waveform,
  positionMs,
  durationMs,
  color,
  onSeek,
}: SeekBarProps): ReactNode {
  const strings = useStrings(attachmentStrings);
  const { formatDuration } = useFormatter();
  const [dragProgress, setDragProgress] = useState<number | null>(null);
  const bounds = useRef({ pageX: 0, width: 1 });
  const playedProgress = positionMs > 0 && durationMs > 0 ? positionMs / durationMs : 1;

  function getProgress({ nativeEvent }: GestureResponderEvent): number {
    return clamp((nativeEvent.pageX - bounds.current.pageX) / bounds.current.width, 0, 1);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={strings.position}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs)}
      aria-valuenow={Math.round(positionMs)}
      aria-valuetext={strings.describePosition(
        formatDuration(positionMs),
        formatDuration(durationMs),
      )}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        onSeek(clamp(positionMs + direction * ACCESSIBILITY_STEP_MS, 0, durationMs));
      }}
      onLayout={({ nativeEvent }) => {
        bounds.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        bounds.current.pageX = nativeEvent.pageX - nativeEvent.locationX;
      }}
      onResponderMove={(event) => setDragProgress(getProgress(event))}
      onResponderTerminate={() => setDragProgress(null)}
      onResponderRelease={(event) => {
        setDragProgress(null);
        onSeek(getProgress(event) * durationMs);
      }}
      style={styles.bar}
    >
      <Waveform
        getLevels={(barCount) => resampleLevels(decodeWaveform(waveform ?? ''), barCount)}
        color={color}
        progress={dragProgress ?? playedProgress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
});
