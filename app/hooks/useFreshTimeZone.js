import { useEffect } from 'react';
import { AppState } from 'react-native';
import { datesAreStale, restartDates } from '../device/timeZone';
import { navigationRef } from '../navigation/navigationRef';
import { stash } from '../store/stash';

// It waits for the tabs, where no form is open, and for every edit to be stored.
async function restartIfStale() {
  const isAtTabs = () => navigationRef.getRootState()?.index === 0;
  if (!isAtTabs() || !datesAreStale()) return;
  if ((await stash.shelf().flush()) && isAtTabs()) await restartDates();
}

/** Reloads the app after the phone has changed time zone, so that days and reminders follow. */
export function useFreshTimeZone() {
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') restartIfStale();
    });
    const stopListening = navigationRef.addListener('state', restartIfStale);
    return () => {
      foreground.remove();
      stopListening();
    };
  }, []);
}
