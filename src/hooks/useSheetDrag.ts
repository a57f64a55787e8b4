import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/theme';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };

interface SheetDrag {
  gesture: PanGesture;
  /** The sheet's distance below its open position. */
  offset: SharedValue<number>;
}

/** Slides a sheet up on mount, and calls `onDismiss` after a long or fast drag down. */
export function useSheetDrag(onDismiss: () => void): SheetDrag {
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight / 2);

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const gesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      if (!canceled && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
        offset.set(withTiming(windowHeight, SLIDE_TIMING));
        scheduleOnRN(onDismiss);
      } else {
        offset.set(withTiming(0, SLIDE_TIMING));
      }
    },
  });

  return { gesture, offset };
}
