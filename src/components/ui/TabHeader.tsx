import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { Text } from './Text';

/** The title is already large, and stays on screen above the list. */
const MAX_TITLE_SCALE = 1.3;

interface TabHeaderProps {
  title: string;
  /** Actions. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
