import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface MetaTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A caption after a small icon, such as a count or a reminder. */
export function MetaText({ icon, text, color = 'textSecondary' }: MetaTextProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size="xs" color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.xs },
  text: { flexShrink: 1 },
});
