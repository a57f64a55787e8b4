import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** Gives each child the same width. With large text, children that do not fit get their own row. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const cellStyle = useHasLargeText() ? styles.contentSizedCell : styles.equalCell;

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  equalCell: { flex: 1, justifyContent: 'center' },
  contentSizedCell: { flexGrow: 1, maxWidth: '100%' },
});
