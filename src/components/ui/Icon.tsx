import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';

import { ICON_SIZES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, size = 'lg', color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />
  );
}
