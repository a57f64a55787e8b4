import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import {
  RADIUS,
  SIZES,
  SPACING,
  type AccentColor,
  type ColorName,
  type Theme,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'tinted' | 'text';

interface ButtonProps extends Pick<TouchableProps, 'label' | 'disabled' | 'style'> {
  onPress(): void;
  variant?: ButtonVariant;
  /** The colour of the `tinted` and `text` variants. */
  color?: AccentColor;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

function getVariantStyle(
  variant: ButtonVariant,
  color: AccentColor,
  { colors, tints }: Theme,
): { container: ViewStyle; contentColor: ColorName } {
  switch (variant) {
    case 'primary':
    case 'danger':
      return { container: { backgroundColor: colors[variant] }, contentColor: 'onPrimary' };
    case 'secondary':
      return {
        container: { borderWidth: SIZES.border, borderColor: colors.border },
        contentColor: 'text',
      };
    case 'tinted':
      return { container: { backgroundColor: tints[color] }, contentColor: color };
    case 'text':
      return { container: styles.textButton, contentColor: color };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  color = 'primary',
  icon,
  isLoading = false,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { container, contentColor } = getVariantStyle(variant, color, theme);

  return (
    <Touchable
      label={label}
      disabled={disabled}
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, container, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={theme.colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size="md" color={contentColor} />}
      <Text variant="button" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  textButton: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1 },
});
