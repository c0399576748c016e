import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function Arc({ offset, ...circle }) {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(offset, { duration: 400 }),
  }));
  return <AnimatedCircle {...circle} animatedProps={animatedProps} />;
}
