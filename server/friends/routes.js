import { z } from 'zod';
import { searchTerm } from '../../core/friends/circle.js';
import {
  circleSchema,
  friendshipSchema,
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  peopleSchema,
  whomSchema,
} from '../../core/friends/schemas.js';
import { publicProfileSchema } from '../../core/profiles/schemas.js';
import { id } from '../../core/records/fields.js';
import { perUser } from '../http/perUser.js';
import { withChangeLog } from '../sync/changeLog.js';
import { block, closeRequest, removeFriend, requestFriendship, unblock } from './friendships.js';
import { findByUsernameStart, profileFor } from './people.js';
import { circleOf } from './queries.js';

const params = z.object({ id });
const search = z.object({
  q: z.string().overwrite(searchTerm).min(MIN_SEARCH_LENGTH).max(MAX_SEARCH_LENGTH),
});

export default async function friendRoutes(app) {
  const inTransaction = (work) =>
    app.db.transaction().execute((trx) => withChangeLog(trx, () => work(trx)));

  app.get(
    '/people',
    {
      config: perUser(120, '1 minute'),
      schema: {
        summary: 'Find people by the start of their username',
        querystring: search,
        response: { 200: peopleSchema },
      },
    },
    async ({ user, query }) => ({ people: await findByUsernameStart(app.db, user.id, query.q) })
  );

  app.get(
    '/people/profile',
    {
      config: perUser(240, '1 minute'),
      schema: {
        summary: 'A person’s profile, as much of it as the caller may see',
        querystring: whomSchema,
        response: { 200: publicProfileSchema },
      },
    },
    ({ user, query }) => profileFor(app.db, user.id, query)
  );

  app.get(
    '/friends',
    { schema: { summary: 'Friends, open requests and blocks', response: { 200: circleSchema } } },
    ({ user }) => circleOf(app.db, user.id)
  );

  app.post(
    '/friends/requests',
    {
      // Roomy enough for a convention day's scans, all sent when the signal returns.
      config: perUser(100, '10 minutes'),
      schema: {
        summary: 'Send a friend request, or accept one that came the other way',
        body: whomSchema,
        response: { 200: friendshipSchema },
      },
    },
    ({ user, body }) => inTransaction((trx) => requestFriendship(app, trx, user.id, body))
  );

  for (const [method, path, summary, side, status] of [
    ['POST', '/accept', 'Accept a friend request', 'addresseeId', 'accepted'],
    ['POST', '/decline', 'Decline a friend request', 'addresseeId', 'declined'],
    ['DELETE', '', 'Cancel a friend request', 'requesterId', 'declined'],
  ]) {
    app.route({
      method,
      url: `/friends/requests/:id${path}`,
      schema: { summary, params, response: { 200: friendshipSchema } },
      handler: (request) =>
        inTransaction((trx) =>
          closeRequest(trx, request.user.id, request.params.id, { side, status })
        ),
    });
  }

  const changeTie = (change) => async (request, reply) => {
    await inTransaction((trx) => change(app, trx, request.user.id, request.params.id));
    return reply.code(204).send();
  };
  const aboutUser = (summary) => ({ schema: { summary, params } });
  app.delete('/friends/:id', aboutUser('Remove a friend, by user id'), changeTie(removeFriend));
  app.put('/blocks/:id', aboutUser('Block a person, by user id'), changeTie(block));
  app.delete('/blocks/:id', aboutUser('Unblock a person, by user id'), changeTie(unblock));
}
