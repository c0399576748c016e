import { FullWindowOverlay } from 'react-native-screens';
import { View } from './View';

// A Modal cannot open over another, and a picker cannot open while one is closing.
export function Overlay({ onClose, children }) {
  return (
    <FullWindowOverlay>
      <View className="flex-1" accessibilityViewIsModal onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
