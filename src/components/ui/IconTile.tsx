import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, type AccentColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

const TILE_SIZES = {
  small: { length: SIZES.iconTileSmall, borderRadius: RADIUS.full, iconSize: 'sm' },
  medium: { length: SIZES.iconTileMedium, borderRadius: RADIUS.control, iconSize: 'lg' },
  large: { length: SIZES.iconTileLarge, borderRadius: RADIUS.sheet, iconSize: 'xl' },
} as const;

interface IconTileProps {
  icon: IconName;
  color?: AccentColor;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, color = 'primary', size = 'medium' }: IconTileProps): ReactNode {
  const { tints } = useTheme();
  const { length, borderRadius, iconSize } = TILE_SIZES[size];

  return (
    <View
      style={[
        styles.tile,
        { width: length, height: length, borderRadius, backgroundColor: tints[color] },
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} allowFontScaling={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
