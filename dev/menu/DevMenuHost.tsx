import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DevMenu } from './DevMenu';
import { DEV_MENU_COLORS } from './devMenuColors';

/** Adds the dev menu to the app, with a handle that fits inside the right screen gutter. */
export function DevMenuHost({ children }: PropsWithChildren): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.root}>
      {children}
      <Pressable
        role="button"
        aria-label="Open the dev menu"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.grip} />
      </Pressable>
      {isOpen && <DevMenu onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 14,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: DEV_MENU_COLORS.control,
    opacity: 0.7,
  },
  grip: { width: 3, height: 28, borderRadius: 2, backgroundColor: DEV_MENU_COLORS.accent },
});
