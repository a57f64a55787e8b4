import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

/** The padding that the enclosing `Screen` keeps above the home indicator. */
export const ScreenBottomInsetContext = createContext(0);

interface ScreenProps {
  /** The tab bar below a tab's screen already covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

export function Screen({ isTab, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
        },
      ]}
    >
      <ScreenBottomInsetContext value={bottomInset}>{children}</ScreenBottomInsetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
