import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface AddButtonProps {
  label: string;
  onPress(): void;
  onLongPress?(): void;
  /** Offers `onLongPress` to screen readers under this name. */
  longPressLabel?: string;
}

/** The round + button, in the bottom right corner of its parent. */
export function AddButton({
  label,
  onPress,
  onLongPress,
  longPressLabel,
}: AddButtonProps): ReactNode {
  const { colors, shadows } = useTheme();

  return (
    <Touchable
      label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: longPressLabel }]}
      onAccessibilityAction={onLongPress}
      style={[styles.button, { backgroundColor: colors.primary, boxShadow: shadows.addButton }]}
    >
      <Icon name="plus" color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: SIZES.addButton,
    height: SIZES.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
