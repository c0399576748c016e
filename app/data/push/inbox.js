import { taskNoticeSchema } from '../../../core/collaborators.js';

/**
 * Gives a listener for sync's notices. Those that arrive together become one notification for each
 * project, which replaces that project's last. `describe(notice, project)` words it.
 */
export function createInbox({ stash, show, describe }) {
  const newestByProject = new Map();

  async function showGathered() {
    const notices = [...newestByProject.values()];
    newestByProject.clear();
    for (const { notice, taskIds, more } of notices) {
      const project = stash.get('project', notice.projectId);
      if (!project) continue;
      await show({
        ...describe({ ...notice, more: more + taskIds.size - 1 }, project),
        id: `push:${project.id}`,
        target: { screen: 'TaskEdit', params: { taskId: notice.taskId } },
      });
    }
  }

  return async function hear(given) {
    const { data: notice } = given.type === 'task' ? taskNoticeSchema.safeParse(given) : {};
    if (!notice) return;
    const { taskIds = new Set(), more = 0 } = newestByProject.get(notice.projectId) ?? {};
    taskIds.add(notice.taskId);
    newestByProject.set(notice.projectId, { notice, taskIds, more: more + notice.more });
    // A page's notices are handed over in one go, so all of them are here after this pause.
    await Promise.resolve();
    await showGathered();
  };
}
