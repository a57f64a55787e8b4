import { useSegments } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useIsWideLayout, useListPaneWidth } from '@/hooks/useIsWideLayout';

/** The + button and its gap to the toast. */
const ADD_BUTTON_SPACE = SIZES.addButton + SPACING.md;

type ToastPosition = { left: number; width: number } & ({ top: number } | { bottom: number });

/** Returns a position in the window that is clear of the tab bar, a footer and the + button. */
export function useToastPosition(): ToastPosition {
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const listPaneWidth = useListPaneWidth();
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const hasLargeText = useHasLargeText();
  const [group, tab]: string[] = useSegments();
  const hasAddButton = group === '(tabs)' && tab !== 'more';
  const width = (isWide ? listPaneWidth : windowWidth) - 2 * SPACING.lg;
  const left = hasAddButton ? insets.left + SPACING.lg : (windowWidth - width) / 2;

  // At the bottom, the toast would cover a sheet's buttons, or much of a short window's content.
  if (group === '(modals)' || isShort) {
    return { left, width, top: insets.top + SPACING.xs };
  }
  const bottom = insets.bottom + SIZES.tabBar + SPACING.lg + SPACING.xs;
  // Large text needs the full width, and stacks the buttons of a footer.
  if (hasLargeText) {
    return { left, width, bottom: bottom + ADD_BUTTON_SPACE };
  }
  return { left, width: hasAddButton ? width - ADD_BUTTON_SPACE : width, bottom };
}
