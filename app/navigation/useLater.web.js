import { useEffect } from 'react';
import { create } from 'zustand';

const useLoading = create(() => ({ code: null, retry: null }));

async function load() {
  if (useLoading.getState().code) return;
  useLoading.setState({ retry: null });
  try {
    useLoading.setState({ code: await import('../later') });
  } catch {
    useLoading.setState({ retry: load });
    window.addEventListener('online', load, { once: true });
  }
}

/** `code` is `later.js`, once it has arrived. `retry` is there while it could not be fetched. */
export function useLater() {
  useEffect(() => void load(), []);
  return useLoading();
}
