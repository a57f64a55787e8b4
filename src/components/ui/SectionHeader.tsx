import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TYPOGRAPHY, type ColorName } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  icon?: IconName;
  color?: ColorName;
}

export function SectionHeader({
  title,
  count,
  icon,
  color = 'textSecondary',
}: SectionHeaderProps): ReactNode {
  const { formatNumber } = useFormatter();

  return (
    <View accessible role="heading" style={styles.header}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="section" color={color} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="section" color="textSecondary" style={styles.count}>
          {formatNumber(count)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
  title: { flexShrink: 1 },
  count: { fontWeight: TYPOGRAPHY.secondary.fontWeight },
});
