import { z } from 'zod';
import {
  activitySchema,
  commentPageSchema,
  commentSchema,
  feedPageSchema,
  newCommentSchema,
} from '../../core/feed/schemas.js';
import { id } from '../../core/records/fields.js';
import { perUser } from '../http/perUser.js';
import { shareProject } from './activity.js';
import { addComment, deleteComment } from './comments.js';
import { pageQuery } from './paging.js';
import { commentsOn, feedOf, presentActivities } from './queries.js';

const params = z.object({ id });

export default async function feedRoutes(app) {
  const inTransaction = (work) => app.db.transaction().execute(work);

  app.get(
    '/feed',
    {
      schema: {
        summary: 'Updates from friends and from the caller, newest first',
        querystring: pageQuery,
        response: { 200: feedPageSchema },
      },
    },
    ({ user, query }) => feedOf(app.db, user.id, query.cursor)
  );

  app.post(
    '/feed/shares',
    {
      config: perUser(20, '1 hour'),
      schema: {
        summary: 'Share a project’s progress with friends',
        body: z.object({ projectId: id }),
        response: { 200: activitySchema },
      },
    },
    async ({ user, body }) => {
      const row = await inTransaction((trx) =>
        shareProject(trx, user.id, body.projectId, app.now())
      );
      return (await presentActivities(app.db, user.id, [row]))[0];
    }
  );

  app.get(
    '/activity/:id/comments',
    {
      schema: {
        summary: 'An update with its comments, newest first',
        params,
        querystring: pageQuery,
        response: { 200: commentPageSchema },
      },
    },
    (request) => commentsOn(app.db, request.user.id, request.params.id, request.query.cursor)
  );

  app.post(
    '/activity/:id/comments',
    {
      config: perUser(60, '5 minutes'),
      schema: {
        summary: 'Comment on an update',
        params,
        body: newCommentSchema,
        response: { 200: commentSchema },
      },
    },
    (request) =>
      inTransaction((trx) =>
        addComment(trx, {
          ...request.body,
          activityId: request.params.id,
          authorId: request.user.id,
          createdAt: app.now().toISOString(),
        })
      )
  );

  app.delete(
    '/comments/:id',
    { schema: { summary: 'Delete a comment that the caller wrote or received', params } },
    async (request, reply) => {
      await inTransaction((trx) => deleteComment(trx, request.user.id, request.params.id));
      return reply.code(204).send();
    }
  );
}
