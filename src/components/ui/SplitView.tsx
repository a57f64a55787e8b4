import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useIsWideLayout, useListPaneWidth } from '@/hooks/useIsWideLayout';
import { useTheme } from '@/hooks/useTheme';

interface SplitViewProps {
  list: ReactNode;
  /** Rendered only in a wide layout. */
  detail: ReactNode;
}

/** `list` keeps its position in the tree, and so its state, when the layout changes. */
export function SplitView({ list, detail }: SplitViewProps): ReactNode {
  const { colors } = useTheme();
  const isWide = useIsWideLayout();
  const width = useListPaneWidth();

  return (
    <View style={styles.container}>
      <View style={isWide ? [styles.listPane, { width, borderColor: colors.border }] : styles.fill}>
        {list}
      </View>
      {isWide && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { borderRightWidth: SIZES.border },
  fill: { flex: 1 },
});
