import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '../components/ui/toasts';
import { createMetQueue } from '../data/people/metQueue.js';
import { metBook } from '../store/met';
import { changeTie, profileQuery } from '../store/people';
import { queryClient } from '../store/queryClient';
import { useSession } from '../store/session';
import { stash } from '../store/stash';
import { useStash } from './useStash';

const queue = createMetQueue({
  stash,
  book: metBook,
  canRequest: () => useSession.getState().status === 'account',
  lookUp: (whom) => queryClient.fetchQuery(profileQuery(whom)),
  request: (person) => changeTie('request', person),
  onRefused: (error) => showToast(error.message),
});

const RETRY_MS = 15_000;

// As a query, the queue runs once at a time, and again on foreground and on reconnection.
const draining = {
  queryKey: ['metQueue'],
  queryFn: () => queue.drain().then(() => null),
  retry: false,
  meta: { persist: false },
};

/** Finishes waiting scans whenever there are some and the signal allows. */
export function useMetQueue() {
  const status = useSession((session) => session.status);
  const meetings = useStash((records) => records.list('met'));
  const enabled = status !== 'welcome' && queue.hasWork();
  // A hall's signal comes back without the phone ever having called itself offline.
  const { refetch } = useQuery({ ...draining, enabled, refetchInterval: RETRY_MS });
  useEffect(() => {
    if (enabled) refetch({ cancelRefetch: false });
  }, [enabled, meetings, status, refetch]);
}

/** True while scans wait because the last try failed. */
export function useMetQueueStalled() {
  const { errorUpdatedAt, dataUpdatedAt } = useQuery({ ...draining, enabled: false });
  return errorUpdatedAt > dataUpdatedAt;
}

export const retryMetQueue = () => queryClient.prefetchQuery(draining);
