import { summarize } from '../progress.js';
import { remember } from '../remember.js';
import { TASK_STATUSES } from '../tasks.js';
import { fold } from './fold.js';
import { sorted, TASK_ORDERS } from './order.js';

/** "Wig", "wig" and "WIG " are one piece. Tasks without a piece have the key "". */
export const pieceKey = (piece) => fold(piece ?? '').trim();

export const GROUP_KEYS = {
  status: (task) => task.status,
  type: (task) => task.type,
  piece: (task) => pieceKey(task.piece),
  project: (task) => task.projectId,
};

/** `[{ key, tasks, summary }]`, in the order in which each key first appears. */
export function groupTasks(tasks, by) {
  const groups = new Map();
  for (const task of tasks) {
    const key = GROUP_KEYS[by](task);
    if (groups.has(key)) groups.get(key).push(task);
    else groups.set(key, [task]);
  }
  return [...groups].map(([key, members]) => ({
    key,
    tasks: members,
    summary: summarize(members),
  }));
}

export const groupByStatus = (tasks) =>
  groupTasks(tasks, 'status').sort(
    (a, b) => TASK_STATUSES.indexOf(a.key) - TASK_STATUSES.indexOf(b.key)
  );

/** Pieces in the order they were started, each named as it was first typed. Loose tasks go last. */
export const piecesOf = remember((tasks) =>
  groupTasks(sorted(tasks, TASK_ORDERS.added), 'piece')
    .map((group) => ({ ...group, name: group.tasks[0].piece || null }))
    .sort((a, b) => Number(!a.name) - Number(!b.name))
);

/** The project's own spelling of a typed piece. */
export const knownPiece = (typed, tasks) =>
  piecesOf(tasks).find(({ key }) => key === pieceKey(typed))?.name ?? (typed?.trim() || null);

export const suggestPieces = (typed, tasks) =>
  piecesOf(tasks)
    .filter(({ key, name }) => name && name !== typed && key.includes(pieceKey(typed)))
    .map(({ name }) => name);
