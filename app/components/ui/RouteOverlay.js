import { View } from './View';

/** The navigator already draws a sheet's route above the rest, and handles Back. */
export function RouteOverlay({ label, children }) {
  return (
    <View role="dialog" aria-modal aria-label={label} className="flex-1">
      {children}
    </View>
  );
}
