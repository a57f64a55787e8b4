import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING, type AccentColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryColor } from '@domain/records';

import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
  dotColor?: CategoryColor;
  color?: AccentColor;
}

/** A small pill that describes its card. It is not a control. */
export function Tag({ label, icon, dotColor, color }: TagProps): ReactNode {
  const { colors, tints } = useTheme();
  const contentColor = color ?? 'textSecondary';

  return (
    <View style={[styles.tag, { backgroundColor: color ? tints[color] : colors.fill }]}>
      {icon && <Icon name={icon} size="xs" color={contentColor} />}
      {dotColor && <Dot color={dotColor} />}
      <Text variant="captionMedium" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: SIZES.tag,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
