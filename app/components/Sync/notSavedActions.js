import { showAdded } from '../../actions/tasks';
import {
  canRestore,
  dismissNotes,
  recoverTasks,
  restoreNote,
  strandedTasks,
} from '../../data/sync/notSaved.js';
import { newId } from '../../device/ids';
import { copyText } from '../../device/share';
import { stash } from '../../store/stash';
import { retryUploads } from '../../store/sync';
import { t } from '../../utils/i18n';
import { showToast, showUndo } from '../ui/toasts';
import { differencesOf, openPaywall, titleOf } from './notSavedText';

function restore(note) {
  const { kind, record, deleted } = note;
  const addsTask = kind === 'task' && !deleted && !stash.get('task', record.id);
  const { undo } = restoreNote(stash, note, newId);
  const text = t(deleted ? 'sync.deletedAgain' : 'sync.restored', { name: titleOf(note) });
  if (addsTask) showAdded(record.projectId, text, undo);
  else showUndo(text, undo);
}

export function dismiss(notes) {
  showUndo(t('sync.dismissed', { count: notes.length }), dismissNotes(stash, notes).undo);
}

async function copy(note) {
  const lines = () => differencesOf(note).map(({ label, kept }) => `${label}: ${kept}`);
  await copyText(note.text ?? lines().join('\n'));
  showToast(t('sync.copied'));
}

function restoreTitle({ reason, deleted }) {
  if (deleted) return t('sync.deleteAgain');
  return t(reason === 'replaced' ? 'sync.restore' : 'sync.sendAgain');
}

function recover(note) {
  const character = t('sync.standIn');
  recoverTasks(stash, note, { character, currency: stash.list('project')[0]?.currency ?? 'USD' });
  showToast(t('sync.recovered', { name: character }));
}

function mainAction(note) {
  const count = strandedTasks(stash, note).length;
  if (count > 0) return { title: t('sync.recover', { count }), onPress: () => recover(note) };
  if (canRestore(stash, note)) return { title: restoreTitle(note), onPress: () => restore(note) };
  if (note.reason === 'archived')
    return { title: t('sync.seePlans'), onPress: () => openPaywall('projects') };
  return { title: t('sync.copy'), onPress: () => copy(note) };
}

/** An item's buttons, the likeliest first. */
export function actionsFor(item) {
  if (item.reason !== 'image') {
    return [mainAction(item), { title: t('sync.dismiss'), onPress: () => dismiss([item]) }];
  }
  const retry = { title: t('common.retry'), onPress: retryUploads };
  const plans = { title: t('sync.seePlans'), onPress: () => openPaywall('storage') };
  return item.refusal.code === 'quota' ? [plans, retry] : [retry];
}
