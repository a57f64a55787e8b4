import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_ICON_SCALES, RADIUS, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryColor } from '@domain/records';

const DIAMETERS = { small: SIZES.dot, large: SIZES.largeDot } as const;

interface DotProps {
  color: CategoryColor;
  size?: keyof typeof DIAMETERS;
}

export function Dot({ color, size = 'small' }: DotProps): ReactNode {
  const backgroundColor = useTheme().categoryColors[color];
  const { fontScale } = useWindowDimensions();
  const diameter = DIAMETERS[size] * Math.min(fontScale, MAX_ICON_SCALES.sm);

  return (
    <View
      style={{ width: diameter, height: diameter, borderRadius: RADIUS.full, backgroundColor }}
    />
  );
}
