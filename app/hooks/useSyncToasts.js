import { useEffect } from 'react';
import { headlineOf, openPaywall } from '../components/Sync/notSavedText';
import { showToast } from '../components/ui/toasts';
import { countNotSaved, listNotSaved } from '../data/sync/notSaved.js';
import { navigationRef } from '../navigation/navigationRef';
import { stash } from '../store/stash';
import { t } from '../utils/i18n';
import { useStorageGuard } from './useStorageGuard';

const review = () => ({
  title: t('sync.review'),
  onPress: () => navigationRef.navigate('NotSaved'),
});

function announce(fresh) {
  const [{ refusal }] = fresh;
  if (refusal?.code === 'quota') {
    showToast(refusal.message, {
      title: t('sync.seePlans'),
      onPress: () => openPaywall('storage'),
    });
  } else {
    const text =
      fresh.length > 1 ? t('sync.several', { count: fresh.length }) : headlineOf(fresh[0]);
    showToast(text, review());
  }
}

function watchNotSaved() {
  let shelf;
  let count;
  let seen;
  function check() {
    if (stash.shelf() === shelf && countNotSaved(stash) === count) return;
    const items = listNotSaved(stash);
    // What a shelf held when it opened has been announced before. Damage is found as it opens.
    const isNew = ({ id, reason }) =>
      stash.shelf() === shelf ? !seen.has(id) : reason === 'damaged';
    const fresh = items.filter(isNew);
    shelf = stash.shelf();
    count = items.length;
    seen = new Set(items.map(({ id }) => id));
    if (fresh.length > 0) announce(fresh);
  }
  check();
  return stash.subscribe(check);
}

function watchStorage() {
  let failure = null;
  const warn = () => failure && showToast(t(`sync.storage.${failure}`), review());
  function check() {
    if (stash.storageFailure() === failure) return;
    failure = stash.storageFailure();
    if (failure) warn();
    else showToast(t('sync.storage.recovered'));
  }
  check();
  // A save's own "Undo" toast must not be the last word while nothing is being stored.
  const stops = [stash.subscribe(check), stash.onSave(() => stash.shelf().flush().then(warn))];
  return () => stops.forEach((stop) => stop());
}

/** Says so, wherever the user is, when something was not saved. */
export function useSyncToasts() {
  useEffect(() => watchNotSaved(), []);
  useEffect(() => watchStorage(), []);
  useStorageGuard();
}
