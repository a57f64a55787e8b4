import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { SPACING } from '@/constants/theme';

import { CHIP_HIT_SLOP } from './Chip';

interface ChipRowProps {
  children: ReactNode;
  ref?: Ref<ScrollViewInstance>;
}

/** A row of chips that scrolls to the screen's edges. Its parent has the screen gutter. */
export function ChipRow({ children, ref }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// A scroll view clips its children's hit slop, so the row is padded by that much.
const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -CHIP_HIT_SLOP,
  },
  content: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: CHIP_HIT_SLOP,
  },
});
