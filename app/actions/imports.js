import { toTaskRecord } from '../../core/sheets/importer';
import { ask } from '../components/ui/dialogs';
import { newId } from '../device/ids';
import { stash } from '../store/stash';
import { t } from '../utils/i18n';
import { showAdded } from './tasks';

export const agreesToLeaveOut = ({ ready, unclear }) =>
  unclear.length === 0 ||
  ask({
    title: t('transfer.import.leaveOut.title', { count: unclear.length }),
    text: t('transfer.import.leaveOut.text', { count: unclear.length }),
    yes: t('transfer.import.leaveOut.yes', { count: ready.length }),
    no: t('transfer.import.leaveOut.no'),
  });

/** Saves reviewed rows, and `newProject` if there is one, as one step that can be undone. */
export function saveImport({ rows, projectId, newProject, onUndo }) {
  const now = new Date();
  const tasks = rows.map(({ task }) => toTaskRecord(task, { id: newId(), projectId, now }));
  const { undo } = stash.save([
    ...(newProject ? [{ kind: 'project', record: { ...newProject, id: projectId } }] : []),
    ...tasks.map((record) => ({ kind: 'task', record })),
  ]);
  showAdded(projectId, t('transfer.import.added', { count: tasks.length }), () => {
    onUndo?.();
    undo();
  });
}
