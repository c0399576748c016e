import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** A picture that fills its parent, which gives it its name. The other props are expo-image's. */
export function FillImage({ uri, fit = 'cover', ...props }) {
  return (
    <Image
      source={{ uri }}
      contentFit={fit}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
