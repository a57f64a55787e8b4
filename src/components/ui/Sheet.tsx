import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useSheetDrag } from '@/hooks/useSheetDrag';
import { useTheme } from '@/hooks/useTheme';

import { Scrim } from './Scrim';
import { Text } from './Text';

interface SheetProps {
  title: string;
  headerAction?: ReactNode;
  /** Stays visible below the content, usually `SheetActions`. */
  footer?: ReactNode;
  /** False gives the sheet its full height, for content that has its own list. */
  isScrollable?: boolean;
  /** Replaces closing the route after a drag or a tap outside. It must close the route. */
  onDismiss?(): void;
  children: ReactNode;
}

/** The panel of a route in `(modals)`. Android's Back closes the route, like any other. */
export function Sheet({
  title,
  headerAction,
  footer,
  isScrollable = true,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const goBack = useGoBack();
  const dismiss = onDismiss ?? goBack;
  const { gesture, offset } = useSheetDrag(dismiss);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const frameInsetStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingRight: insets.right,
    paddingLeft: insets.left,
  };
  const insetStyle = isWide
    ? { marginBottom: insets.bottom + SPACING.sm }
    : { paddingBottom: insets.bottom };

  return (
    <View style={styles.fill}>
      <Scrim onPress={dismiss} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the panel already leaves free.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, isWide && styles.wideFrame, frameInsetStyle]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={dismiss}
          style={[
            styles.panel,
            isWide && styles.widePanel,
            !isScrollable && styles.fill,
            { backgroundColor: colors.surface },
            insetStyle,
            slideStyle,
          ]}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
              <View style={styles.header}>
                <Text role="heading" variant="sheetTitle" style={styles.title}>
                  {title}
                </Text>
                {headerAction}
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="always"
              style={styles.scrollView}
              contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, styles.content]}>{children}</View>
          )}
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  widePanel: { maxWidth: SIZES.sheetMaxWidth, borderRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: SPACING.xxl + SPACING.xs,
    height: SPACING.xs,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
  },
  title: { flexShrink: 1, paddingVertical: SPACING.xs },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  // The footer holds most of the gap, so scrolled content never touches its buttons.
  contentAboveFooter: { paddingBottom: SPACING.xs },
  footer: { paddingTop: SPACING.sm },
});
