import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { RADIUS, SPACING, type AccentColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

const TRIGGER_DISTANCE = 96;

interface SwipeAction {
  icon: IconName;
  color: AccentColor;
  onTrigger(): void;
}

interface ActionBackgroundProps {
  action: SwipeAction;
  /** 1 for the action of a swipe to the right, -1 for the other. */
  sign: 1 | -1;
  translation: SharedValue<number>;
}

function ActionBackground({ action, sign, translation }: ActionBackgroundProps): ReactNode {
  const { colors } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: translation.get() * sign > 0 ? 1 : 0 }));
  const alignItems = sign === 1 ? 'flex-start' : 'flex-end';

  return (
    <Animated.View
      style={[styles.action, { alignItems, backgroundColor: colors[action.color] }, opacityStyle]}
    >
      <Icon name={action.icon} color="onPrimary" />
    </Animated.View>
  );
}

interface SwipeableRowProps {
  /** The id of the row's record, so that a recycled row starts closed. */
  recyclingKey: string;
  swipeRight: SwipeAction;
  swipeLeft: SwipeAction;
  children: ReactNode;
}

/** A card with an action for each direction. `children` must offer both to screen readers. */
export function SwipeableRow({
  recyclingKey,
  swipeRight,
  swipeLeft,
  children,
}: SwipeableRowProps): ReactNode {
  const { shadows } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => swipeableRef.current?.reset(), [recyclingKey]);

  function triggerAction(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? swipeRight : swipeLeft).onTrigger();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      onSwipeableWillOpen={triggerAction}
      renderLeftActions={(_progress, translation) => (
        <ActionBackground action={swipeRight} sign={1} translation={translation} />
      )}
      renderRightActions={(_progress, translation) => (
        <ActionBackground action={swipeLeft} sign={-1} translation={translation} />
      )}
      containerStyle={[styles.container, { boxShadow: shadows.card }]}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card },
  action: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl },
});
