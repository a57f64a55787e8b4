import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, type AccentColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryColor } from '@domain/records';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: AccentColor;
  /** Replaces `color`. */
  categoryColor?: CategoryColor;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  categoryColor,
}: ProgressBarProps): ReactNode {
  const { colors, categoryColors } = useTheme();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  const backgroundColor = categoryColor ? categoryColors[categoryColor] : colors[color];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      <View
        style={[
          styles.bar,
          progress > 0 && styles.startedBar,
          { width: `${percentage}%`, backgroundColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SIZES.progressBar, borderRadius: RADIUS.full, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADIUS.full },
  startedBar: { minWidth: SIZES.progressBar },
});
