import { View } from 'react-native';

export function Arrive({ when = true, children }) {
  return <View className={when ? 'motion-safe:animate-arrive' : ''}>{children}</View>;
}

export function Rise({ children }) {
  return <View className="shrink motion-safe:animate-rise">{children}</View>;
}

export function FadeAway({ when, children }) {
  return (
    <View
      className={
        when ? 'motion-safe:opacity-35 motion-safe:transition-opacity motion-safe:duration-500' : ''
      }>
      {children}
    </View>
  );
}
