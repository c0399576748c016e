import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { View } from '../ui/View';

const MAX_SCALE = 5;
const FILL = { flex: 1 };

/** Pinch to enlarge, and drag to look around. */
export function Zoom({ children }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function change(zoomBy, moveX, moveY) {
    'worklet';
    const before = view.get();
    const scale = clamp(before.scale * zoomBy, 1, MAX_SCALE);
    const inside = (offset, side) =>
      clamp(offset, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
    const grown = scale / before.scale;
    view.set({
      scale,
      x: inside(before.x * grown + moveX, frame.get().width),
      y: inside(before.y * grown + moveY, frame.get().height),
    });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange((pinch) => change(pinch.scaleChange, 0, 0)),
    Gesture.Pan().onChange((pan) => change(1, pan.changeX, pan.changeY))
  );
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // An overlay is a window of its own, so it needs its own gesture root.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View style={FILL} onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}>
          <Animated.View style={[FILL, zoomed]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
