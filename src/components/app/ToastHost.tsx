import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { ANIMATION_DURATION_MS, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useToastPosition } from '@/hooks/app/useToastPosition';
import { useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import type { Toast } from '@/store/toastStore';

const TOAST_DURATION_MS = 6000;

function ToastView({ toast, onHide }: { toast: Toast; onHide(): void }): ReactNode {
  const { colors, shadows } = useTheme();
  const strings = useStrings(commonStrings);
  const position = useToastPosition();

  function handleUndo(): void {
    // The write is queued first, so sync never sees the record released but not yet restored.
    toast.undo?.run();
    onHide();
  }

  return (
    <KeyboardStickyView enabled={'bottom' in position} style={[styles.frame, position]}>
      <Animated.View
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors.text, boxShadow: shadows.floating }]}
      >
        {/* A press uncovers what is below, which a screen reader can reach anyway. */}
        <Pressable accessible={false} tabIndex={-1} onPress={onHide} style={styles.message}>
          <Text variant="secondary" color="background">
            {toast.message}
          </Text>
        </Pressable>
        {toast.undo && (
          <Touchable label={strings.undo} onPress={handleUndo} style={styles.action}>
            <Text variant="button" color="background">
              {strings.undo}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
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
  toast: { flexDirection: 'row', minHeight: SIZES.button, borderRadius: RADIUS.control },
  message: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  action: { justifyContent: 'center', paddingRight: SPACING.lg },
});
