import { isGoingSoon } from '../../core/sync/going.js';
import { lockedProjectIds } from '../../core/sync/lockedProjects.js';
import { MAX_RECORDS } from '../../core/sync/protocol.js';
import { say } from './messages.js';
import { LIVE } from './records.js';

export const refuse = (status, code, values) => ({ status, code, message: say(code, values) });

function isMember(batch, project) {
  if (!project || !batch.limitsOf(project.ownerId)) return false;
  const { actorId } = batch;
  return project.ownerId === actorId || project.record.collaboratorIds.includes(actorId);
}

function taskAccess(batch, edit, stored) {
  const home = stored && batch.project(stored.projectId);
  const target = batch.project(edit.record.projectId);
  if (stored && !isMember(batch, home)) return refuse(403, 'no_project');
  if (!isMember(batch, target)) return refuse(target ? 403 : 404, 'no_project');
  const removes = edit.deleted || (home && home !== target);
  const ownsBoth = [home ?? target, target].every(({ ownerId }) => ownerId === batch.actorId);
  return removes && !ownsBoth ? refuse(403, 'owner_only') : null;
}

/** Why this person may not touch this record at all, or null. It reveals nothing of the record. */
export function accessProblem(batch, edit, stored) {
  if (edit.kind === 'task') return taskAccess(batch, edit, stored);
  if (!stored || stored.ownerId === batch.actorId) return null;
  return refuse(403, isMember(batch, stored) ? 'owner_only' : 'not_yours');
}

function lockProblem(batch, { ownerId, record }) {
  const limits = batch.limitsOf(ownerId);
  if (!batch.lockedIds.has(ownerId)) {
    batch.lockedIds.set(ownerId, lockedProjectIds(batch.live('project', ownerId), limits));
  }
  const isLocked = batch.lockedIds.get(ownerId).has(record.id);
  return isLocked ? refuse(403, 'project_locked', { limit: limits.activeProjects }) : null;
}

const STATE_PROBLEMS = {
  project: (batch, { record, deleted }, stored) =>
    stored && !deleted && !record.archived ? lockProblem(batch, stored) : null,

  task(batch, { record, deleted }) {
    const project = batch.project(record.projectId);
    if (project.state === LIVE) return lockProblem(batch, project);
    // A device's own edits from before it deleted the project are kept, for undo.
    return deleted || project.deviceId === batch.deviceId ? null : refuse(410, 'project_deleted');
  },

  eventPlan(batch, { record, deleted }) {
    const today = batch.now.toISOString().slice(0, 10);
    if (deleted || !isGoingSoon(record, today)) return null;
    const going = batch.live('eventPlan', batch.actorId).filter((plan) => isGoingSoon(plan, today));
    const limit = batch.limitsOf(batch.actorId).goingEvents;
    const fits = going.length < limit || going.some(({ id }) => id === record.id);
    return fits ? null : refuse(403, 'going_limit', { limit });
  },
};

function roomProblem(batch, { kind, record }) {
  const ownerId = kind === 'task' ? batch.project(record.projectId).ownerId : batch.actorId;
  return batch.isFull(ownerId) ? refuse(403, 'record_limit', { limit: MAX_RECORDS }) : null;
}

/** Why an edit that is the latest version still cannot be stored, or null. */
export const stateProblem = (batch, edit, stored) =>
  STATE_PROBLEMS[edit.kind]?.(batch, edit, stored) ?? (stored ? null : roomProblem(batch, edit));

/** Whether storing this project as it is would give its owner one active project too many. */
export function exceedsProjectLimit(batch, { kind, record, deleted }) {
  if (kind !== 'project' || deleted || record.archived) return false;
  const active = batch.live('project', batch.actorId).filter(({ archived }) => !archived);
  const limit = batch.limitsOf(batch.actorId).activeProjects;
  return active.length >= limit && !active.some(({ id }) => id === record.id);
}
