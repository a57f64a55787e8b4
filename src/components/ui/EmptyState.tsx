import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';

import { Hero, type HeroProps } from './Hero';

/** Centres a `Hero` in the remaining space, and scrolls when that is too short. */
export function EmptyState(props: HeroProps): ReactNode {
  const isShort = useIsShortLayout();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isShort && styles.shortContent]}
    >
      <Hero titleVariant={isShort ? 'sheetTitle' : 'heading'} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  // The message reaches the bottom, where a + button may cover the corner.
  shortContent: {
    paddingHorizontal: SIZES.addButtonClearance - SPACING.md,
    paddingVertical: SPACING.md,
  },
});
