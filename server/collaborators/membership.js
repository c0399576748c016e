import { MAX_COLLABORATORS, memberIdsOf } from '../../core/collaborators.js';
import { limitsFor } from '../../core/plans.js';
import { areFriends } from '../friends/queries.js';
import { grantAccess, revokeAccess } from '../sync/members.js';
import { sendNotice } from '../sync/notices.js';
import { lockOwners } from '../sync/records.js';
import { findJoinedProject } from './queries.js';
import { refusal } from './refusals.js';

async function requireProject(trx, userId, projectId) {
  const project = await findJoinedProject(trx, userId, projectId);
  if (!project) throw refusal(404, 'project_not_found');
  return project;
}

/** Adds all of these friends or none. Someone who is already on the project stays on it. */
export async function addCollaborators(trx, { owner, projectId, userIds, now }) {
  // Ending a friendship takes these locks too, so it cannot slip between the check and the grant.
  await lockOwners(trx, [owner.id, ...userIds]);
  const project = await requireProject(trx, owner.id, projectId);
  if (project.ownerId !== owner.id) throw refusal(403, 'owner_only');
  if (!limitsFor(owner, now).fullSocial) throw refusal(403, 'subscription_needed');
  if (new Set([...project.collaboratorIds, ...userIds]).size > MAX_COLLABORATORS) {
    throw refusal(409, 'too_many_collaborators', { max: MAX_COLLABORATORS });
  }
  for (const userId of userIds) {
    if (!(await areFriends(trx, owner.id, userId))) throw refusal(403, 'not_friends');
    await grantAccess(trx, { ownerId: owner.id, projectId, userId });
  }
  const everyone = [...memberIdsOf(project), ...userIds];
  await sendNotice(trx, everyone, { type: 'stale', topics: ['people'] });
}

/** The owner removes anyone, and a collaborator removes themselves. */
export async function removeCollaborator(trx, { actorId, projectId, userId }) {
  const { ownerId } = await requireProject(trx, actorId, projectId);
  if (actorId !== ownerId && actorId !== userId) throw refusal(403, 'owner_only');
  if (userId === ownerId) throw refusal(400, 'owner_stays');
  await revokeAccess(trx, { ownerId, projectId, userId });
}
