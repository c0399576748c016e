import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

const PAUSE_MS = 300;
const LONGEST_WAIT_MS = 2000;

/** Gives a function that runs `work` once the taps have paused, and before the app is put away. */
export function useAfterTaps(work) {
  const soon = useDebouncedCallback(work, PAUSE_MS, { maxWait: LONGEST_WAIT_MS });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => soon.flush());
    return () => {
      subscription.remove();
      soon.cancel();
    };
  }, [soon]);
  return soon;
}
