import { memberIdsOf } from '../../core/collaborators.js';
import { PERSON_COLUMNS, selectHiddenIds } from '../friends/queries.js';
import { findRecord, LIVE } from '../sync/records.js';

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
