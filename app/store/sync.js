import { create } from 'zustand';
import { uploadsOf } from '../data/stash/images.js';
import { createSync } from '../data/sync/createSync.js';
import { retryRefusedUploads } from '../data/sync/uploader.js';
import { newId } from '../device/ids';
import { imageFiles } from '../device/imageFiles';
import { api } from './api';
import { queryClient } from './queryClient';
import { onSignOut, refreshUser, useSession } from './session';
import { openStash, stash } from './stash';

const AT_REST = { phase: 'guest', problem: null, caughtUp: false, waiting: 0, total: 0 };

/**
 * `phase` is guest, saved, waiting, offline or failing. `caughtUp` turns true when the first pull
 * since launch or sign-in has finished. `waiting` of `total` edits and images are still to go.
 */
export const useSync = create(() => AT_REST);

const noticeListeners = new Set();
let engine = null;
let engineOwnerId = null;
let isRunning = false;

/** `listener(notice)` hears what the server sent with `sendNotice`. `syncNow` waits for it. */
export function onNotice(listener) {
  noticeListeners.add(listener);
  return () => noticeListeners.delete(listener);
}

function hearNotice(notice) {
  for (const topic of notice.type === 'stale' ? notice.topics : []) {
    if (topic === 'me') refreshUser();
    queryClient.invalidateQueries({ queryKey: [topic] });
  }
  return Promise.allSettled([...noticeListeners].map(async (listener) => listener(notice)));
}

function stopEngine() {
  engine?.stop();
  engine = null;
  useSync.setState(AT_REST);
}

function followOwner() {
  if (stash.ownerId() === engineOwnerId) return;
  engineOwnerId = stash.ownerId();
  stopEngine();
  if (!engineOwnerId) return;
  const onStatus = useSync.setState;
  engine = createSync({ stash, http: api, imageFiles, newId, onNotice: hearNotice, onStatus });
  onStatus(engine.status());
  if (isRunning) engine.start();
}

export const retryUploads = () => retryRefusedUploads(stash.shelf());

function retryUploadsWhenRoomGrows({ user }, { user: before }) {
  if (!user || user.id !== before?.id) return;
  const hasMoreRoom = user.plan !== before.plan || user.storageUsedBytes < before.storageUsedBytes;
  if (hasMoreRoom) retryUploads();
}

stash.subscribe(followOwner);
useSession.subscribe(retryUploadsWhenRoomGrows);
onSignOut((user) => {
  stopEngine();
  return stash.erase(user.id);
});

/** Keeps syncing, for whichever account is signed in, until the returned function is called. */
export function runSync() {
  followOwner();
  isRunning = true;
  engine?.start();
  return () => {
    isRunning = false;
    engine?.pause();
  };
}

export const reconnect = () => engine?.reconnect();

/** One round, for pull-to-refresh and background checks. Resolves to false if it was cut short. */
export async function syncNow() {
  await openStash();
  followOwner();
  return engine ? engine.syncNow() : true;
}

/** Whether signing out would lose something that only this device has. */
export function hasUnsent() {
  const shelf = stash.shelf();
  const keepsTyping = stash.notes().some(({ reason }) => reason === 'refused');
  return shelf.views.unsent.size > 0 || uploadsOf(shelf).length > 0 || keepsTyping;
}
