import { z } from 'zod';
import {
  companySchema,
  eventPageSchema,
  eventSchema,
  invitationsSchema,
  inviteesSchema,
  latitude,
  longitude,
  MAX_CITY_LENGTH,
  newEventSchema,
  wholePosition,
} from '../../core/events/schemas.js';
import { day, id, text } from '../../core/records/fields.js';
import { perUser } from '../http/perUser.js';
import { withChangeLog } from '../sync/changeLog.js';
import { companyAt } from './company.js';
import { findEvent, flagEvent, presentEvent, submitEvent, withdrawEvent } from './events.js';
import { decline, earliestToday, invitationsOf, invite } from './invitations.js';
import { cursorSchema, upcomingEvents } from './listing.js';

const params = z.object({ id });
const degrees = (range) =>
  z.preprocess((value) => (value ? Number(value) : null), range.nullable()).default(null);
const listQuery = z
  .object({
    city: text(MAX_CITY_LENGTH).default(''),
    lat: degrees(latitude),
    lng: degrees(longitude),
    today: day.optional(),
    cursor: cursorSchema.optional(),
  })
  .check(wholePosition);

export default async function eventRoutes(app) {
  const today = () => earliestToday(app.now());
  const inTransaction = (work) =>
    app.db.transaction().execute((trx) => withChangeLog(trx, () => work(trx)));
  const changing = (change) => async (request, reply) => {
    await inTransaction((trx) => change(trx, request.user.id, request.params.id, request));
    return reply.code(204).send();
  };

  app.get(
    '/events',
    {
      config: { public: true },
      schema: {
        summary: 'Upcoming events by date, or by distance from lat and lng',
        querystring: listQuery,
        response: { 200: eventPageSchema },
      },
    },
    async ({ user, query }, reply) => {
      // A cache would keep the address, and the position in it.
      reply.header('cache-control', 'no-store');
      const { rows, cursor } = await upcomingEvents(app.db, { today: today(), ...query });
      return { items: rows.map((row) => presentEvent(row, user)), cursor };
    }
  );

  app.post(
    '/events',
    {
      config: perUser(20, '1 hour'),
      schema: {
        summary: 'Add an event to the shared list',
        body: newEventSchema(today),
        response: { 200: eventSchema },
      },
    },
    async ({ user, body }) =>
      presentEvent(await inTransaction((trx) => submitEvent(trx, user.id, body)), user)
  );

  app.get(
    '/events/invitations',
    { schema: { summary: 'Unanswered invitations', response: { 200: invitationsSchema } } },
    async ({ user }) => {
      const open = await invitationsOf(app.db, user.id, today());
      const present = ({ event, from }) => ({ event: presentEvent(event, user), from });
      return { invitations: open.map(present) };
    }
  );

  app.get(
    '/events/:id',
    {
      config: { public: true },
      schema: { summary: 'One event', params, response: { 200: eventSchema } },
    },
    async (request) => presentEvent(await findEvent(app.db, request.params.id), request.user)
  );

  app.get(
    '/events/:id/friends',
    {
      schema: {
        summary: 'Friends who are going, with their costumes, and those the caller has invited',
        params,
        response: { 200: companySchema },
      },
    },
    async (request) => ({ friends: await companyAt(app.db, request.user.id, request.params.id) })
  );

  app.delete(
    '/events/:id',
    { schema: { summary: 'Withdraw an event that the caller submitted', params } },
    changing(withdrawEvent)
  );

  app.post(
    '/events/:id/flag',
    { config: perUser(20, '1 hour'), schema: { summary: 'Flag an event', params } },
    changing(flagEvent)
  );

  app.post(
    '/events/:id/invitations',
    {
      config: perUser(60, '1 hour'),
      schema: { summary: 'Invite friends, as a subscriber', params, body: inviteesSchema },
    },
    changing((trx, _, eventId, { user, body }) => invite(app, trx, user, eventId, body.userIds))
  );

  app.post(
    '/events/:id/decline',
    { schema: { summary: 'Decline the invitations to an event. Going accepts them', params } },
    changing(decline)
  );
}
