import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryColor } from '@domain/records';

interface DotProps {
  color: CategoryColor;
  size?: 'small' | 'large';
}

export function Dot({ color, size = 'small' }: DotProps): ReactNode {
  const { categoryColors } = useTheme();
  return <View style={[styles[size], { backgroundColor: categoryColors[color] }]} />;
}

const styles = StyleSheet.create({
  small: { width: SIZES.dot, height: SIZES.dot, borderRadius: RADIUS.full },
  large: { width: SIZES.largeDot, height: SIZES.largeDot, borderRadius: RADIUS.full },
});
