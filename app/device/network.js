import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls `listener` when open connections may have died or new ones may work. */
export function onConnectionChange(listener) {
  const subscriptions = [
    addNetworkStateListener(() => listener()),
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
