import { useEffect } from 'react';
import { AppState } from 'react-native';
import { hideToast } from '../components/ui/toasts';
import { catchUpOnPurchases } from '../store/billing';
import { refreshUser, setUser, useSession } from '../store/session';

// A longer delay overflows the timer and fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

function catchUp() {
  refreshUser();
  catchUpOnPurchases();
}

async function settleExpiry() {
  await refreshUser();
  // Offline nothing has changed in the store, yet every limit on screen must be worked out again.
  const { user } = useSession.getState();
  if (user) setUser(user);
}

/** Keeps the cached user and plan current: at launch, on foreground, and when the plan runs out. */
export function useAccountUpkeep() {
  const userId = useSession((session) => session.user?.id);
  const planExpiresAt = useSession((session) => session.user?.planExpiresAt);

  useEffect(() => {
    if (!userId) return undefined;
    catchUp();
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && catchUp()
    );
    return () => foreground.remove();
  }, [userId]);

  // A toast names the account's records, and its Undo would change them.
  useEffect(
    () => useSession.subscribe(({ user }, before) => before.user && !user && hideToast()),
    []
  );

  useEffect(() => {
    if (!planExpiresAt) return undefined;
    const delay = new Date(planExpiresAt) - Date.now();
    if (delay > LONGEST_TIMER_MS) return undefined;
    const timer = setTimeout(settleExpiry, delay);
    return () => clearTimeout(timer);
  }, [planExpiresAt]);
}
