import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const LARGEST_SCALE = 6;

/** Pinch to enlarge, and drag to look around. */
export function Zoomable({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function adjust(scaleChange: number, changeX: number, changeY: number): void {
    'worklet';
    const scale = clamp(view.get().scale * scaleChange, 1, LARGEST_SCALE);
    const overhang = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp(view.get().x + changeX, -overhang * width, overhang * width),
      y: clamp(view.get().y + changeY, -overhang * height, overhang * height),
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange, 0, 0));
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => adjust(1, changeX, changeY));
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.content, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
