import { createListeners } from './listeners';

const listeners = createListeners();
const stateOf = (online) => ({
  type: online ? 'WIFI' : 'NONE',
  isConnected: online,
  isInternetReachable: online,
});
let state = stateOf(true);

export const getNetworkStateAsync = async () => state;
export const addNetworkStateListener = listeners.add;

/** Changes only what the phone reports. Requests still reach the server. */
export function reportConnection(online) {
  state = stateOf(online);
  listeners.emit(state);
}
