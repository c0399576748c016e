import { countNotSaved } from '../../data/sync/notSaved.js';
import { useStash } from '../../hooks/useStash';
import { useSync } from '../../store/sync';
import { t } from '../../utils/i18n';

const LOOKS = {
  guest: { icon: 'smartphone', tone: 'quiet' },
  saved: { icon: 'cloud', tone: 'good' },
  waiting: { icon: 'upload-cloud', tone: 'quiet' },
  offline: { icon: 'cloud-off', tone: 'quiet' },
  failing: { icon: 'cloud-off', tone: 'warn' },
};

// An everyday edit is gone too quickly for a count to be read.
const WORTH_COUNTING = 3;

/** The state of saving and syncing, in words. `progress` is there during a long upload. */
export function useSyncSummary() {
  const { phase, problem, waiting, total } = useSync();
  const failure = useStash((stash) => stash.storageFailure());
  const notSaved = useStash(countNotSaved);
  if (failure) {
    const words = { title: t('sync.storage.title'), text: t(`sync.storage.${failure}`) };
    return { phase: 'storage', icon: 'alert-triangle', tone: 'danger', ...words };
  }
  if (phase === 'saved' && notSaved > 0) {
    const words = { title: t('sync.mostly.title'), text: t('sync.mostly.text') };
    return { phase, ...LOOKS.saved, ...words };
  }
  const isLong = phase === 'waiting' && total >= WORTH_COUNTING;
  const progress = isLong ? { done: total - waiting, total } : null;
  const text = waiting > 0 ? t('sync.toSend', { count: waiting }) : t(`sync.phases.${phase}.text`);
  return {
    phase,
    ...LOOKS[phase],
    title: progress ? t('sync.progress', progress) : t(`sync.phases.${phase}.title`),
    text: problem ? `${problem} ${text}` : text,
    progress,
  };
}
