import { openingStatus } from '../tasks.js';
import { fold } from './fold.js';
import { pieceKey } from './groups.js';

/**
 * The tasks of some starter checklists (`{ piece, tasks: [[type, title]] }`), leaving out those
 * that the project already has, so that adding a list twice doubles nothing.
 */
export function starterTasks(checklists, existing) {
  const identity = ({ title, piece }) => `${pieceKey(piece)}\n${fold(title)}`;
  const present = new Set(existing.map(identity));
  return checklists
    .flatMap(({ piece, tasks }) =>
      tasks.map(([type, title]) => ({ title, type, piece, status: openingStatus(type) }))
    )
    .filter((task) => !present.has(identity(task)));
}
