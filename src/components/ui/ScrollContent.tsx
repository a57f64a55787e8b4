import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '@/constants/theme';

/** Leaves room for a field's error and the button below it. */
const KEYBOARD_CLEARANCE = SIZES.button + 2 * SPACING.xl;

interface ScrollContentProps {
  style?: ViewProps['style'];
  children: ReactNode;
}

/** A screen's scrolling column, with the gutter. It keeps the focused field above the keyboard. */
export function ScrollContent({ style, children }: ScrollContentProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
