import { z } from 'zod';
import { teammatesSchema } from '../../core/collaborators.js';
import { MAX_FRIENDS } from '../../core/friends/schemas.js';
import { id } from '../../core/records/fields.js';
import { perUser } from '../http/perUser.js';
import { withChangeLog } from '../sync/changeLog.js';
import { addCollaborators, removeCollaborator } from './membership.js';
import { lockedJoinedIds, teammatesOf } from './queries.js';

export default async function collaboratorRoutes(app) {
  const inTransaction = (work) =>
    app.db.transaction().execute((trx) => withChangeLog(trx, () => work(trx)));

  app.get(
    '/collaborators',
    {
      schema: {
        summary: 'Everyone who is on a project with the caller, and which of those are read-only',
        response: { 200: teammatesSchema },
      },
    },
    async ({ user }) => ({
      people: await teammatesOf(app.db, user.id),
      lockedIds: await lockedJoinedIds(app.db, user.id, app.now()),
    })
  );

  app.post(
    '/projects/:projectId/collaborators',
    {
      config: perUser(30),
      schema: {
        summary: 'Add friends to a project, as its subscribing owner',
        params: z.object({ projectId: id }),
        body: z.object({ userIds: z.array(id).min(1).max(MAX_FRIENDS) }),
      },
    },
    async ({ user, params, body }, reply) => {
      const request = { ...params, ...body, owner: user, now: app.now() };
      await inTransaction((trx) => addCollaborators(trx, request));
      return reply.code(204).send();
    }
  );

  app.delete(
    '/projects/:projectId/collaborators/:userId',
    {
      schema: {
        summary: 'Remove a collaborator, or leave a project',
        params: z.object({ projectId: id, userId: id }),
      },
    },
    async ({ user, params }, reply) => {
      await inTransaction((trx) => removeCollaborator(trx, { ...params, actorId: user.id }));
      return reply.code(204).send();
    }
  );
}
