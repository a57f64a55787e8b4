import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  label,
  description,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="bodyMedium">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <Switch
        aria-label={label}
        accessibilityHint={description}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.neutral, true: colors.primary }}
        thumbColor={colors.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
  },
  labels: { flex: 1 },
});
