import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './Icon';
import { Text } from './Text';
import { View } from './View';

const SLOP = 16;
const ENOUGH = 80;
const FURTHEST = 112;

/** A swipe to the left does `action` (`{ title, icon, onPress }`). The other way is iOS's Back. */
export function Swipe({ action, testID, children }) {
  const [isDragging, setDragging] = useState(false);
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const act = () => action.onPress();

  const pan = Gesture.Pan()
    .withTestId(testID)
    .enabled(Boolean(action))
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setDragging, true);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(Math.min(Math.max(translationX, -FURTHEST), 0));
    })
    .onEnd(({ translationX }, completed) => {
      'worklet';
      offset.set(withSpring(0));
      scheduleOnRN(setDragging, false);
      if (completed && translationX <= -ENOUGH) scheduleOnRN(act);
    });

  return (
    <View>
      {isDragging && action && (
        <View className="absolute inset-y-0 right-0 w-28 items-center justify-center gap-0.5">
          <Icon name={action.icon} tone="accent-ink" />
          <Text variant="tiny" tone="accent-ink">
            {action.title}
          </Text>
        </View>
      )}
      <GestureDetector gesture={pan}>
        <Animated.View style={style}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
