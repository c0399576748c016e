import { useIsFocused } from '@react-navigation/native';
import { Overlay } from './Overlay';

/** In a browser the navigator leaves the keyboard's focus on the screen underneath. */
export function RouteOverlay(props) {
  return useIsFocused() && <Overlay {...props} />;
}
