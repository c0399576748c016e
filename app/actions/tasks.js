import { copyTask } from '../../core/planning/copies';
import { knownPiece, pieceKey } from '../../core/planning/groups';
import { isDone, openingStatus, TASK_STATUSES, withStatus } from '../../core/tasks';
import { showMenu } from '../components/ui/dialogs';
import { hideToast, showToast, showUndo, undoing } from '../components/ui/toasts';
import { STATUS_ICONS } from '../constants/icons';
import { tick } from '../device/haptics';
import { newId } from '../device/ids';
import { navigationRef } from '../navigation/navigationRef';
import { isOwn } from '../store/builds';
import { linger, settle } from '../store/lingering';
import { stash } from '../store/stash';
import { t } from '../utils/i18n';

export const taskEdit = (record) => ({ kind: 'task', record });

export function openTask({ id }) {
  // An Undo left over would cover the form, and then undo more than it names.
  hideToast();
  navigationRef.navigate('TaskEdit', { taskId: id });
}

export function addTasks(projectId, typed) {
  const now = new Date();
  const tasks = typed.map((fields, index) => {
    const createdAt = new Date(now.getTime() + index).toISOString();
    return withStatus({ ...fields, id: newId(), projectId, createdAt }, fields.status, now);
  });
  settle();
  stash.save(tasks.map(taskEdit));
  return tasks;
}

/** `more` are further buttons for the toast, beside Undo. */
export function setStatus({ id }, status, ...more) {
  const task = stash.get('task', id);
  if (!task || task.status === status) return;
  linger(id);
  const { undo } = stash.save([taskEdit(withStatus(task, status, new Date()))]);
  const text = t('task.statusChanged', { title: task.title, status: t(`task.status.${status}`) });
  showToast(text, ...more, undoing(undo));
  tick();
}

export const toggleDone = (task) =>
  setStatus(task, isDone(task) ? openingStatus(task.type) : 'done');

export const chooseStatus = (task) =>
  showMenu(
    task.title,
    TASK_STATUSES.map((status) => ({
      title: t(`task.status.${status}`),
      icon: STATUS_ICONS[status],
      selected: status === task.status,
      onPress: () => setStatus(task, status),
    }))
  );

/** Applies only `changes`, so that an edit from another device to other fields survives. */
export function changeTask(opened, changes) {
  const before = stash.get('task', opened.id) ?? opened;
  const task = { ...before, ...changes };
  const others = stash.tasksOf(task.projectId).filter(({ id }) => id !== task.id);
  const piece = knownPiece(task.piece, others);
  const { undo } = stash.save([taskEdit(withStatus({ ...task, piece }, task.status, new Date()))]);
  const movedTo = task.projectId !== before.projectId && stash.get('project', task.projectId);
  showUndo(movedTo ? t('task.moved', { character: movedTo.character }) : t('task.saved'), undo);
}

/** Undoing an addition deletes tasks, which only the project's owner may do. */
export const showAdded = (projectId, text, undo) =>
  showToast(text, isOwn(stash.get('project', projectId)) && undoing(undo));

export function duplicateTask(task) {
  const { undo } = stash.save([taskEdit(copyTask(task, newId()))]);
  showAdded(task.projectId, t('task.duplicated', { title: task.title }), undo);
}

export function deleteTask(task) {
  const { undo } = stash.save([{ ...taskEdit(task), deleted: true }]);
  showUndo(t('task.deleted', { title: task.title }), undo);
}

/** Renaming a piece to the name of another merges the two. */
export function renamePiece(projectId, key, typed) {
  const tasks = stash.tasksOf(projectId);
  const isMember = (task) => pieceKey(task.piece) === key;
  const piece = knownPiece(
    typed,
    tasks.filter((task) => !isMember(task))
  );
  const { undo } = stash.save(tasks.filter(isMember).map((task) => taskEdit({ ...task, piece })));
  showUndo(t('project.piece.renamed'), undo);
}
