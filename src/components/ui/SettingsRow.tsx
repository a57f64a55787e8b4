import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { SPACING, type AccentColor } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStrings } from '@/hooks/useStrings';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { LockMark } from './LockMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  color?: AccentColor;
  label: string;
  description?: string;
  value?: string;
  isLocked?: boolean;
  /** Without it, the row only shows information. */
  onPress?(): void;
}

export function SettingsRow({
  icon,
  color,
  label,
  description,
  value,
  isLocked,
  onPress,
}: SettingsRowProps): ReactNode {
  const strings = useStrings(commonStrings);
  const isValueBelowLabel = useHasLargeText();

  const content = (
    <>
      <IconTile icon={icon} color={color} />
      <View style={styles.labels}>
        <Text variant="bodyMedium">{label}</Text>
        {value !== undefined && isValueBelowLabel && (
          <Text variant="secondary" color="textSecondary">
            {value}
          </Text>
        )}
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && !isValueBelowLabel && (
        <Text variant="secondary" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {isLocked && <LockMark />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={label}
      accessibilityHint={compact([value, description, isLocked && strings.needsPremium]).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
  value: { maxWidth: '40%' },
});
