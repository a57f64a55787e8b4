import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Dims the screen below a sheet or dialog. Screen readers use the Cancel button instead. */
export function Scrim({ onPress }: { onPress(): void }): ReactNode {
  const { colors } = useTheme();

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="scrim"
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
