import { builtOnce } from '../db/builtOnce.js';
import { withChangeLog } from './changeLog.js';
import { DELETED, findStored, lockOwners, recordKey } from './records.js';
import { saveStored } from './saveStored.js';

const selectSharers = builtOnce((trx, userId) =>
  trx.selectFrom('projectMember').select('ownerId').where('userId', '=', userId)
);

/** A user's id, and the owner's of each project that is shared with them. */
export async function ownersInReach(trx, userId) {
  const shared = await selectSharers(trx, userId);
  return [userId, ...shared.map(({ ownerId }) => ownerId)];
}

const findProject = async (trx, id) => (await findStored(trx, [recordKey('project', id)]))[0];

async function setAccess(trx, { ownerId, projectId, userId }, isMember) {
  await lockOwners(trx, [ownerId]);
  const project = await findProject(trx, projectId);
  if (project?.ownerId !== ownerId || userId === ownerId) return false;
  const others = project.record.collaboratorIds.filter((id) => id !== userId);
  const wasMember = others.length < project.record.collaboratorIds.length;
  if (wasMember === isMember) return false;

  const collaboratorIds = isMember ? [...others, userId] : others;
  const after = { ...project, record: { ...project.record, collaboratorIds } };
  await saveStored(trx, [{ before: project, after }]);
  const membership = isMember
    ? trx.insertInto('projectMember').values({ userId, projectId, ownerId })
    : trx
        .deleteFrom('projectMember')
        .where('userId', '=', userId)
        .where('projectId', '=', projectId);
  await membership.execute();

  const rows = await trx
    .selectFrom('record')
    .select('key')
    .where('projectId', '=', projectId)
    // A deleted task keeps its content for undo, which is not for someone who joins later.
    .$if(isMember, (query) => query.where('state', '!=', DELETED))
    .execute();
  await withChangeLog(trx, (log) => {
    for (const memberId of [userId, ...others]) log.change(memberId, project.key);
    for (const { key } of rows) log.change(userId, key);
  });
  return true;
}

// Each takes `{ ownerId, projectId, userId }` and resolves to whether anything changed. Nothing
// does unless the project is that owner's. The project keeps its stamp, so no edit conflicts.
export const grantAccess = (trx, membership) => setAccess(trx, membership, true);
export const revokeAccess = (trx, membership) => setAccess(trx, membership, false);

/** Revokes every membership that `narrow(query)` finds. */
export async function revokeAll(trx, ownerIds, narrow) {
  await lockOwners(trx, ownerIds);
  const memberships = await narrow(trx.selectFrom('projectMember').selectAll()).execute();
  await withChangeLog(trx, async () => {
    for (const membership of memberships) await revokeAccess(trx, membership);
  });
}
