import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTheme } from '@/hooks/useTheme';

import { ScreenBottomInsetContext } from './Screen';

/** A screen's main actions. On a phone it is a bar that extends below the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const bottomInset = use(ScreenBottomInsetContext);
  const isWide = useIsWideLayout();
  const barStyle = {
    marginBottom: -bottomInset,
    paddingBottom: bottomInset,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: SIZES.border,
  };

  return (
    <View style={!isWide && barStyle}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
