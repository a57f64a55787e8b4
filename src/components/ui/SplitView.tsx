import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useIsWideLayout, useListPaneWidth } from '@/hooks/useIsWideLayout';
import { useTheme } from '@/hooks/useTheme';

interface SplitViewProps {
  list: ReactNode;
  /** Rendered only in a wide layout. With null, `list` is a centred column. */
  detail: ReactNode;
}

/** `list` keeps its position in the tree, and so its state, when the layout changes. */
export function SplitView({ list, detail }: SplitViewProps): ReactNode {
  const { colors } = useTheme();
  const hasDetailPane = useIsWideLayout() && detail !== null;
  const width = useListPaneWidth();

  return (
    <View style={styles.container}>
      <View
        style={
          hasDetailPane ? [styles.listPane, { width, borderColor: colors.border }] : styles.column
        }
      >
        {list}
      </View>
      {hasDetailPane && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1, maxWidth: SIZES.contentMaxWidth },
  listPane: { borderRightWidth: SIZES.border },
  fill: { flex: 1 },
});
