import { announce } from './friendships.js';
import { circleOf } from './queries.js';

export default async function friendsPlugin(app) {
  app.lifecycle.on('accountDeleting', async ({ trx, userId }) => {
    const { friends, incoming, outgoing } = await circleOf(trx, userId);
    const others = [...friends, ...incoming, ...outgoing].map(({ id }) => id);
    await announce(trx, others);
  });
}
