import { memberIdsOf } from '../../core/collaborators.js';
import { limitsFor } from '../../core/plans.js';
import { lockedProjectIds } from '../../core/sync/lockedProjects.js';
import { PERSON_COLUMNS, selectHiddenIds } from '../friends/queries.js';
import { findRecord, listRecords, LIVE } from '../sync/records.js';

/** A live project that this user owns or collaborates on, or undefined. */
export async function findJoinedProject(db, userId, projectId) {
  const project = await findRecord(db, 'project', projectId);
  return project && memberIdsOf(project).includes(userId) ? project : undefined;
}

/** Everyone who is on a project with this user, except across a block. */
export function teammatesOf(db, userId) {
  const joined = db.selectFrom('projectMember as mine').where('mine.userId', '=', userId);
  const ofLiveProject = (query) =>
    query
      .innerJoin('record', (join) =>
        join.on((eb) =>
          eb('record.key', '=', eb(eb.val('project/'), '||', eb.ref('mine.projectId')))
        )
      )
      .where('record.state', '=', LIVE);
  const myCollaborators = db.selectFrom('projectMember as mine').where('mine.ownerId', '=', userId);
  const ids = ofLiveProject(myCollaborators)
    .select('mine.userId as id')
    .union(ofLiveProject(joined).select('mine.ownerId as id'))
    .union(
      ofLiveProject(joined)
        .innerJoin('projectMember as other', 'other.projectId', 'mine.projectId')
        .select('other.userId as id')
    );
  return db
    .selectFrom('user')
    .select(PERSON_COLUMNS)
    .where('id', 'in', ids)
    .where('id', '!=', userId)
    .where('id', 'not in', selectHiddenIds(db, userId))
    .execute();
}

/** The ids of other people's projects that this user is on and nobody can edit just now. */
export async function lockedJoinedIds(db, userId, now) {
  const joined = db.selectFrom('projectMember').where('userId', '=', userId).select('ownerId');
  const owners = await db
    .selectFrom('user')
    .select(['id', 'plan', 'planExpiresAt'])
    .where('id', 'in', joined)
    .execute();
  const ids = [];
  for (const owner of owners) {
    const limits = limitsFor(owner, now);
    if (limits.activeProjects === Infinity) continue;
    const projects = await listRecords(db, owner.id, 'project');
    const locked = lockedProjectIds(projects, limits);
    const isMine = ({ id, collaboratorIds }) => locked.has(id) && collaboratorIds.includes(userId);
    ids.push(...projects.filter(isMine).map(({ id }) => id));
  }
  return ids;
}
