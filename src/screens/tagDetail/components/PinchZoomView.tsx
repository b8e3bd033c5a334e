import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MAX_SCALE = 5;

interface PinchZoomViewProps {
  children: ReactNode;
}

/** Fills the screen, and magnifies `children` around the focal point for as long as a pinch lasts. */
export function PinchZoomView({ children }: PinchZoomViewProps) {
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .onStart(event =>
          focalOffset.set({ x: event.focalX - width / 2, y: event.focalY - height / 2 }),
        )
        .onUpdate(event => scale.set(clamp(event.scale, 1, MAX_SCALE)))
        .onFinalize(() => scale.set(withTiming(1))),
    [focalOffset, height, scale, width],
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.container, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
