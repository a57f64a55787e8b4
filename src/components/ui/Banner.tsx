import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING, type AccentColor } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  color?: AccentColor;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, message, color = 'primary', action }: BannerProps): ReactNode {
  const { tints } = useTheme();
  const isActionBelowMessage = useHasLargeText();

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: tints[color] }]}>
      <Icon name={icon} size="md" color={color} />
      <Text variant="secondaryMedium" color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={[styles.action, isActionBelowMessage ? styles.actionBelow : styles.actionBeside]}
        >
          <Text variant="section" color={color} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
  actionBeside: { maxWidth: '40%' },
  actionBelow: { width: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
});
