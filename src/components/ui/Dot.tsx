import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryColor } from '@domain/records';

export function Dot({ color }: { color: CategoryColor }): ReactNode {
  const { categoryColors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: categoryColors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: SIZES.dot, height: SIZES.dot, borderRadius: RADIUS.full },
});
