import { limitsFor } from '../../core/plans.js';
import { listRecords } from '../sync/records.js';

const beyond = (arriving, room) => Math.max(0, arriving - Math.max(0, room));

/** How much of a guest's stash will not fit the account's plan. The upload itself is a sync. */
export async function guestOverflow(app, user, { activeProjectIds, imageBytes }) {
  const limits = limitsFor(user, app.now());
  // The upload may have begun already, so a project can be on both sides.
  const arriving = new Set(activeProjectIds);
  const held = (await listRecords(app.db, user.id, 'project')).filter(
    (project) => !project.archived && !arriving.has(project.id)
  );
  return {
    projectsOver: beyond(arriving.size, limits.activeProjects - held.length),
    bytesOver: beyond(imageBytes, limits.storageBytes - user.storageUsedBytes),
  };
}
