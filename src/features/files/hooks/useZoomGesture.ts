import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import type { AnimatedStyle } from 'react-native-reanimated';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
/** Below a scroll view's threshold, so that dragging a zoomed image does not turn the page. */
const PAN_DISTANCE = 4;

type ZoomGesture = {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
  measureFrame: (event: LayoutChangeEvent) => void;
};

/** Pinch and double-tap zoom. Dragging moves the content only while it is zoomed, and pages a list otherwise. */
export function useZoomGesture(): ZoomGesture {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const frame = useSharedValue({ width: 0, height: 0 });
  // Fractions of the overflow, from -1 to 1, so that zooming out also centers the content.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .minDistance(PAN_DISTANCE)
    .onChange(({ changeX, changeY }) => {
      const overflow = (scale.get() - 1) / 2;
      if (overflow === 0) return;
      offsetX.set(clamp(offsetX.get() + changeX / (frame.get().width * overflow), -1, 1));
      offsetY.set(clamp(offsetY.get() + changeY / (frame.get().height * overflow), -1, 1));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      if (!isZoomed) {
        offsetX.set(1 - (2 * x) / frame.get().width);
        offsetY.set(1 - (2 * y) / frame.get().height);
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: offsetX.get() * frame.get().width * overflow },
        { translateY: offsetY.get() * frame.get().height * overflow },
        { scale: scale.get() },
      ],
    };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    measureFrame: ({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height }),
  };
}
