import { useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { ANIMATION_DURATION_MS, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useStores } from '@/hooks/useAppContext';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useIsWideLayout, useListPaneWidth } from '@/hooks/useIsWideLayout';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import type { Toast } from '@/store/toastStore';

const TOAST_DURATION_MS = 6000;

/** Keeps its children clear of the tab bar, a footer, the + button, a sheet and the keyboard. */
function ToastFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const listPaneWidth = useListPaneWidth();
  const paneWidth = useIsWideLayout() ? listPaneWidth : windowWidth;
  const [group, tab]: string[] = useSegments();
  const isAboveSheet = group === '(modals)';
  const hasAddButton = group === '(tabs)' && tab !== 'more';
  const barHeight = useIsShortLayout() && hasAddButton ? SIZES.touchTarget : SIZES.tabBar;
  const width = paneWidth - 2 * SPACING.lg - (hasAddButton ? SIZES.addButton + SPACING.md : 0);
  const left = hasAddButton ? insets.left + SPACING.lg : (windowWidth - width) / 2;
  const verticalPosition = isAboveSheet
    ? { top: insets.top + SPACING.sm }
    : { bottom: insets.bottom + barHeight + SPACING.lg + SPACING.xs };

  return (
    <KeyboardStickyView
      enabled={!isAboveSheet}
      style={[styles.frame, verticalPosition, { left, width }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

function ToastView({ toast, onHide }: { toast: Toast; onHide(): void }): ReactNode {
  const { colors, shadows } = useTheme();
  const strings = useStrings(commonStrings);

  function handleUndo(): void {
    // The write is queued first, so sync never sees the record released but not yet restored.
    toast.undo?.run();
    onHide();
  }

  return (
    <ToastFrame>
      <Animated.View
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors.text, boxShadow: shadows.floating }]}
      >
        <Text variant="secondary" color="background" style={styles.message}>
          {toast.message}
        </Text>
        {toast.undo && (
          <Touchable label={strings.undo} onPress={handleUndo} style={styles.action}>
            <Text variant="button" color="background">
              {strings.undo}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </ToastFrame>
  );
}

export function ToastHost({ overlayKey }: { overlayKey: number }): ReactNode {
  const { toast, hideToast } = useStore(useStores().toastStore);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }

  const content = <ToastView toast={toast} onHide={hideToast} />;
  // On iOS, a modal route covers the root view.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay key={overlayKey} unstable_accessibilityContainerViewIsModal={false}>
        {content}
      </FullWindowOverlay>
    );
  }
  return content;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginRight: -SPACING.lg,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
});
