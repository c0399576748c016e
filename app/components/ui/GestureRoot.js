import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { isHoldingOff } from './holdOffTaps';

export const GestureRoot = ({ children }) => (
  <GestureHandlerRootView onStartShouldSetResponderCapture={isHoldingOff}>
    {children}
  </GestureHandlerRootView>
);
