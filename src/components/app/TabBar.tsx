import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';

export const TAB_ROUTE_NAMES = ['index', 'events', 'thoughts', 'more'] as const;

const TABS = {
  index: { labelKey: 'ideas', icon: 'lightbulb-outline', selectedIcon: 'lightbulb' },
  events: { labelKey: 'events', icon: 'calendar-check-outline', selectedIcon: 'calendar-check' },
  thoughts: {
    labelKey: 'thoughts',
    icon: 'chat-processing-outline',
    selectedIcon: 'chat-processing',
  },
  more: {
    labelKey: 'more',
    icon: 'dots-horizontal-circle-outline',
    selectedIcon: 'dots-horizontal-circle',
  },
} as const;

/** Four labels share one row, so they cannot follow the largest text sizes. */
const MAX_LABEL_SCALE = 1.3;

export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const { colors, tints } = useTheme();
  const labels = useStrings(commonStrings).tabs;
  const isShort = useIsShortLayout();

  function openTab(routeKey: string, isSelected: boolean): void {
    // `useScrollToTop` listens for this event.
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) {
      navigateToTab(routeKey);
    }
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { labelKey, icon, selectedIcon } = TABS[route.name as keyof typeof TABS];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={labels[labelKey]}
              aria-selected={isSelected}
              onPress={() => openTab(route.key, isSelected)}
              style={[styles.tab, isShort && styles.shortTab]}
            >
              <View
                style={[
                  styles.indicator,
                  isShort && styles.shortIndicator,
                  isSelected && { backgroundColor: tints.primary },
                ]}
              >
                <Icon
                  name={isSelected ? selectedIcon : icon}
                  color={color}
                  allowFontScaling={false}
                />
              </View>
              <Text
                variant="captionMedium"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {labels[labelKey]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: SIZES.border },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZES.sheetMaxWidth },
  tab: {
    flex: 1,
    minHeight: SIZES.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  shortTab: { flexDirection: 'row', gap: SPACING.xs, minHeight: SIZES.touchTarget },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  shortIndicator: { paddingHorizontal: SPACING.sm },
});
