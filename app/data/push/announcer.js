import { isShared } from '../../../core/collaborators.js';
import { stampOf } from '../../../core/sync/versions.js';
import { keyOf } from '../stash/format.js';
import { isRefusal } from '../sync/answers.js';
import { createJob } from '../sync/job.js';
import { isOffer } from '../sync/pulled.js';

/**
 * Tells collaborators about this device's task edits once the server has them. Edits that synced
 * together, as after an import or a time offline, make one push for each project.
 */
export function createAnnouncer({ stash, push }) {
  const editedByProject = new Map();
  let ownerId = null;

  const unsent = () => stash.shelf().views.unsent;
  const hasSynced = (taskIds) => [...taskIds].every((id) => !unsent().has(keyOf('task', id)));

  function noteUnsentEdits() {
    if (ownerId !== stash.ownerId()) editedByProject.clear();
    ownerId = stash.ownerId();
    if (!stash.list('project').some(isShared)) return;
    for (const entry of unsent().values()) {
      const { id, projectId } = entry.record;
      const project = entry.kind === 'task' && stash.get('project', projectId);
      if (!project || !isShared(project) || isOffer(entry)) continue;
      editedByProject.set(projectId, (editedByProject.get(projectId) ?? new Set()).add(id));
    }
  }

  async function announce(taskIds) {
    const tasks = [...taskIds].map((id) => stash.get('task', id)).filter(Boolean);
    if (tasks.length === 0) return;
    const latest = tasks.reduce((a, b) =>
      stampOf({ record: a }) > stampOf({ record: b }) ? a : b
    );
    await push.notifyCollaborators(latest.id, tasks.length - 1);
  }

  async function announceSynced() {
    const senderId = ownerId;
    for (const [projectId, taskIds] of editedByProject) {
      if (!hasSynced(taskIds)) continue;
      editedByProject.delete(projectId);
      await announce(taskIds).catch((error) => {
        if (isRefusal(error) || senderId !== ownerId) return;
        const since = editedByProject.get(projectId) ?? [];
        editedByProject.set(projectId, new Set([...taskIds, ...since]));
        throw error;
      });
    }
  }

  const job = createJob(announceSynced, {
    shouldRetry: () => editedByProject.size > 0,
    onSettled: () => {},
  });

  function follow() {
    noteUnsentEdits();
    // A push that has failed is left to its backoff.
    if (editedByProject.size > 0 && !job.error) job.run();
  }

  return {
    /** Follows the stash until the returned function is called. */
    start() {
      follow();
      return stash.subscribe(follow);
    },
    /** Sends what is ready now. Resolves to whether that worked, and never rejects. */
    flush: job.run,
  };
}
