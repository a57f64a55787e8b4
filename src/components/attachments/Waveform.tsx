import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_SIZES } from '@/constants/entries';
import { OPACITY, RADIUS, type AccentColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const { waveformBar, waveformGap, waveformHeight } = ENTRY_SIZES;

interface WaveformProps {
  /** Returns `barCount` levels from 0 to 1, for as many bars as fit. */
  getLevels(barCount: number): number[];
  color: AccentColor;
  /** From 0 to 1. The bars after it are dimmed. */
  progress?: number;
}

export function Waveform({ getLevels, color, progress = 1 }: WaveformProps): ReactNode {
  const { colors } = useTheme();
  const [barCount, setBarCount] = useState(0);
  return (
    <View
      style={styles.waveform}
      onLayout={({ nativeEvent }) =>
        setBarCount(Math.floor(nativeEvent.layout.width / (waveformBar + waveformGap)))
      }
    >
      {getLevels(barCount).map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= progress * barCount && styles.dimmedBar,
            { height: Math.max(waveformBar, level * waveformHeight) },
            { backgroundColor: colors[color] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: waveformHeight,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { width: waveformBar, borderRadius: RADIUS.full },
  dimmedBar: { opacity: OPACITY.disabled },
});
