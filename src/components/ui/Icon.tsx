import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactNode } from 'react';

import { ICON_CODE_POINTS } from '@/constants/icons';
import { ICON_SIZES, MAX_ICON_SCALES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const MaterialDesignIcons = createIconSet(ICON_CODE_POINTS, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
  fontSource: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
});

export type IconName = keyof typeof ICON_CODE_POINTS;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
  /** False inside a frame that has no room for a larger icon. */
  allowFontScaling?: boolean;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({
  name,
  size = 'lg',
  color = 'text',
  allowFontScaling = true,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={ICON_SIZES[size]}
      color={colors[color]}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_ICON_SCALES[size]}
    />
  );
}
