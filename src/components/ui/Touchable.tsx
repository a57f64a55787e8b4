import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { OPACITY } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader announces. */
  label: string;
  /** Receives no event, and may be async: a press is over when it returns. */
  onPress(): void;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The base of every control: a role, a label, and visible pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
