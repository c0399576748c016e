import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { raiseBrightness } from '../device/brightness';

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// One change at a time, or a quick reopening would take full brightness for the user's own level.
let changes = Promise.resolve();
// The code still scans on a phone that refuses.
const inTurn = (change) => (changes = changes.then(change).catch(() => {}));

/** Keeps the screen awake and at full brightness while mounted and in front. */
export function useBrightScreen() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // On iOS the level outlasts the app, and can be set only until the app has left the front.
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  useEffect(() => {
    if (!isInFront) return undefined;
    const raised = inTurn(raiseBrightness);
    return () => void inTurn(async () => (await raised)?.());
  }, [isInFront]);
}
