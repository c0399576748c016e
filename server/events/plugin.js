import { friendIdsOf } from '../friends/queries.js';
import { announce } from './events.js';

const isGoing = ({ after, deleted }) => after.going && !deleted;

export default async function eventsPlugin(app) {
  const tellFriendsOf = async (trx, userId) => announce(trx, await friendIdsOf(trx, userId));

  app.lifecycle.on('recordsWritten', async ({ trx, actorId, changes }) => {
    const plans = changes.filter(({ kind }) => kind === 'eventPlan');
    if (plans.length === 0) return;
    const eventIds = plans.filter(isGoing).map(({ after }) => after.id);
    if (eventIds.length > 0) {
      const { numDeletedRows: accepted } = await trx
        .deleteFrom('invitation')
        .where('inviteeId', '=', actorId)
        .where('eventId', 'in', eventIds)
        .executeTakeFirst();
      if (accepted) await announce(trx, [actorId]);
    }
    await tellFriendsOf(trx, actorId);
  });

  app.lifecycle.on('friendshipEnded', async ({ trx, userIds }) => {
    await trx
      .deleteFrom('invitation')
      .where('inviteeId', 'in', userIds)
      .where('inviterId', 'in', userIds)
      .execute();
    await announce(trx, userIds);
  });

  app.lifecycle.on('accountDeleting', ({ trx, userId }) => tellFriendsOf(trx, userId));
}
