import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING, type AccentColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryColor } from '@domain/records';

import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CHIP_HIT_SLOP = (SIZES.touchTarget - SIZES.chip) / 2;

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  dotColor?: CategoryColor;
  trailingIcon?: IconName;
  /** Tints the chip while it is not selected. */
  color?: AccentColor;
  /** Makes the chip a toggle. */
  isSelected?: boolean;
  /** Without it, the chip is plain text. */
  onPress?(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  dotColor,
  trailingIcon,
  color,
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const { colors, tints } = useTheme();
  const unselectedBackground = color ? tints[color] : colors.fill;
  const style = [styles.chip, { backgroundColor: isSelected ? colors.text : unselectedBackground }];
  const contentColor = isSelected ? 'background' : (color ?? 'text');

  const content = (
    <>
      {icon && <Icon name={icon} size="sm" color={contentColor} />}
      {dotColor && <Dot color={dotColor} />}
      <Text variant="secondaryMedium" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="sm" color={contentColor} />}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      hitSlop={CHIP_HIT_SLOP}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs + SPACING.xxs,
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
