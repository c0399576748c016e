import { appStore } from './appStore.js';
import { googlePlay } from './googlePlay.js';
import { testStore } from './testStore.js';

/**
 * The stores that are set up, by name. Each is a `lookUp(receipt, user)` that throws when the store
 * is away, and otherwise gives null or `{receipt, accountId, trial, active, mayResume, expiresAt,
 * replaces}`, where `receipt` stays the same across renewals.
 */
export function openStores(app) {
  const { billing, profiles } = app.config;
  return {
    ...(billing.appStore && { app_store: appStore(billing.appStore, profiles.iosBundleId) }),
    ...(billing.googlePlay && {
      google_play: googlePlay(billing.googlePlay, profiles.androidPackage),
    }),
    ...(billing.testBilling && { test: testStore(app) }),
  };
}
