import { limitsFor } from '../../core/plans.js';

/** How much of a guest's stash will not fit the account's plan. The upload itself is a sync. */
export async function guestOverflow(app, user, { activeProjects, imageBytes }) {
  const limits = limitsFor(user, app.now());
  const { held } = await app.db
    .selectFrom('project')
    .select((eb) => eb.fn.countAll().as('held'))
    .where('ownerId', '=', user.id)
    .where('archived', '=', 0)
    .where('deleted', '=', 0)
    .executeTakeFirstOrThrow();
  const over = (arriving, room) => Math.max(0, arriving - Math.max(0, room));
  return {
    projectsOver: over(activeProjects, limits.activeProjects - held),
    bytesOver: over(imageBytes, limits.storageBytes - user.storageUsedBytes),
  };
}
