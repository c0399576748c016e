import Animated, { FadeInDown, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { View } from './View';

// Reanimated skips all of these when the system asks for reduced motion.
const ARRIVE = FadeInDown.springify().withInitialValues({ opacity: 0.4 });
const RISE = FadeInDown.duration(200).withInitialValues({ opacity: 1 });
const SHRINKABLE = { flexShrink: 1 };

/** Springs in when mounted. Content is readable from the first frame. */
export function Arrive({ when = true, children }) {
  if (!when) return <View>{children}</View>;
  return <Animated.View entering={ARRIVE}>{children}</Animated.View>;
}

export function Rise({ children }) {
  return (
    <Animated.View entering={RISE} style={SHRINKABLE}>
      {children}
    </Animated.View>
  );
}

export function FadeAway({ when, children }) {
  const style = useAnimatedStyle(() => ({
    opacity: when ? withTiming(0.35, { duration: 500 }) : 1,
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
