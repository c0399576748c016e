import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/query-persist-client-core';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { keyValue } from '../device/storage';

const KEY = 'server-answers';
const KEEP_MS = 14 * 24 * 60 * 60 * 1000;
const SAVE_DELAY_MS = 500;
// Android cannot read back a stored value of more than about 2 MB.
const MAX_STORED_CHARACTERS = 500_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails at once instead of pausing, so that its screen can say so.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      gcTime: Infinity,
      retry: (failures, error) => error.status >= 500 && failures < 1,
    },
    // Nothing reads a finished mutation once its screen has gone, so no timer need hold it.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

function newestThatFit(queries) {
  let room = MAX_STORED_CHARACTERS;
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

const persister = {
  persistClient: ({ clientState, ...rest }) =>
    keyValue.setItem(
      KEY,
      JSON.stringify({
        ...rest,
        clientState: { mutations: [], queries: newestThatFit(clientState.queries) },
      })
    ),
  restoreClient: async () => JSON.parse((await keyValue.getItem(KEY)) ?? 'null'),
  removeClient: () => keyValue.removeItem(KEY),
};

// A query with `meta: { persist: false }` never reaches storage.
const dehydrateOptions = {
  shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
};

// The stored answers are only a convenience: losing them costs one refetch.
const ignore = () => {};
let saveTimer;

function saveSoon({ action }) {
  if (action?.type !== 'success') return;
  clearTimeout(saveTimer);
  saveTimer = setTimeout(
    () => persistQueryClientSave({ queryClient, persister, dehydrateOptions }).catch(ignore),
    SAVE_DELAY_MS
  );
}

/** Brings back the last answers, and keeps new ones. */
export async function openServerAnswers() {
  await persistQueryClientRestore({ queryClient, persister, maxAge: KEEP_MS }).catch(ignore);
  queryClient.getQueryCache().subscribe(saveSoon);
}

/** Refetches on foreground and reconnection, until the returned function is called. */
export function followConnection() {
  const subscriptions = [
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
    addNetworkStateListener(({ isConnected }) => onlineManager.setOnline(Boolean(isConnected))),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export async function forgetServerAnswers() {
  clearTimeout(saveTimer);
  queryClient.clear();
  await persister.removeClient();
}
