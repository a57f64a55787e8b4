import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { LockMark } from './LockMark';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'label' | 'disabled' | 'style'> {
  icon: IconName;
  onPress(): void;
  color?: ColorName;
  size?: 'md' | 'lg';
  isLocked?: boolean;
}

export function IconButton({
  icon,
  color,
  size,
  isLocked,
  style,
  onPress,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
      {isLocked && (
        <View style={styles.lock}>
          <LockMark isBadge />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lock: { position: 'absolute', right: 0, bottom: SPACING.xs },
});
