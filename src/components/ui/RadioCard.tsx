import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioCardProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
  trailing?: ReactNode;
}

export function RadioCard({
  label,
  description,
  isSelected,
  onPress,
  trailing,
}: RadioCardProps): ReactNode {
  const { colors, tints } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: tints.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, colorStyle]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.labels}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      {trailing && <View>{trailing}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
  },
  labels: { flex: 1 },
});
