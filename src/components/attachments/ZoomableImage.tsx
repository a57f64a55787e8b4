import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS, SIZES } from '@/constants/theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 2 * SIZES.touchTarget;
const TIMING = { duration: ANIMATION_DURATION_MS };

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Reports a swipe while the picture is not zoomed. `step` is 1 for a swipe to the left. */
  onSwipe(step: 1 | -1): void;
  onError(): void;
}

/** Zooms by pinch or double tap, around the fingers, and pans within the picture's frame. */
export function ZoomableImage({ uri, label, onSwipe, onError }: ZoomableImageProps): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function constrainTransform(scale: number, x: number, y: number): typeof transform.value {
    'worklet';
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function getZoomedTransform(
    scale: number,
    focalX: number,
    focalY: number,
  ): typeof transform.value {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    const offsetX = focalX - size.get().width / 2;
    const offsetY = focalY - size.get().height / 2;
    return constrainTransform(
      scale,
      offsetX - (offsetX - current.x) * ratio,
      offsetY - (offsetY - current.y) * ratio,
    );
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(getZoomedTransform(scale, focalX, focalY));
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(constrainTransform(scale, x + changeX, y + changeY));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && transform.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: SIZES.touchTarget,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(scale, x, y), TIMING));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => {
          size.set({ width: layout.width, height: layout.height });
          transform.set({ scale: 1, x: 0, y: 0 });
        }}
        style={styles.frame}
      >
        <Animated.View style={[styles.fill, animatedStyle]}>
          <Image
            accessible
            alt={label}
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
