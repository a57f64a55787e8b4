import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

/** `raised` lies on the screen's background, and `inset` inside a card or a sheet. */
type CardVariant = 'raised' | 'inset';

function useCardStyle(variant: CardVariant): ViewProps['style'] {
  const { colors, shadows } = useTheme();
  return variant === 'raised'
    ? [styles.raised, { backgroundColor: colors.surface, boxShadow: shadows.card }]
    : [styles.inset, { backgroundColor: colors.background }];
}

interface CardProps extends ViewProps {
  variant?: CardVariant;
}

export function Card({ variant = 'raised', style, ...props }: CardProps): ReactNode {
  const cardStyle = useCardStyle(variant);
  return <View {...props} style={[cardStyle, style]} />;
}

/** Marks the card whose record is in the detail pane, without changing the card's layout. */
export function SelectionOutline(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.outline, { borderColor: colors.primary }]} />;
}

interface PressableCardProps extends TouchableProps {
  variant?: CardVariant;
  isSelected?: boolean;
}

export function PressableCard({
  variant = 'raised',
  isSelected,
  style,
  children,
  ...props
}: PressableCardProps): ReactNode {
  const cardStyle = useCardStyle(variant);
  return (
    <Touchable {...props} style={[cardStyle, style]}>
      {children}
      {isSelected && <SelectionOutline />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  raised: { padding: SPACING.md, borderRadius: RADIUS.card },
  inset: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderRadius: RADIUS.card,
    borderWidth: SIZES.selectedBorder,
  },
});
