import { z } from 'zod';
import { peopleSchema } from './friends/schemas.js';
import { id } from './records/fields.js';

export const MAX_COLLABORATORS = 20;

export const isShared = (project) => project.collaboratorIds.length > 0;

/** The owner first. A guest's project has nobody. */
export const memberIdsOf = ({ ownerId, collaboratorIds }) =>
  ownerId ? [ownerId, ...collaboratorIds] : [];

/** An assignee who has left the project counts as nobody. */
export const assigneeIdOf = ({ assigneeId }, project) =>
  assigneeId && memberIdsOf(project).includes(assigneeId) ? assigneeId : null;

/** `lockedIds` are the joined projects that their owners' plans have made read-only. */
export const teammatesSchema = peopleSchema.extend({ lockedIds: z.array(id) });

/** What the others on a project are told about a change. `more` counts further changed tasks. */
export const taskNoticeSchema = z.object({
  type: z.literal('task'),
  projectId: id,
  taskId: id,
  title: z.string(),
  senderName: z.string(),
  change: z.enum(['done', 'yours', 'changed']),
  more: z.int(),
});
