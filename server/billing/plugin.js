import { currentPlan } from '../../core/plans.js';
import { findUser } from '../me/users.js';
import { repeat } from '../repeat.js';
import { recheckDuePurchases, recheckPlan } from './renewals.js';
import { openStores } from './stores/openStores.js';

const SWEEP_MS = 60_000;

export default async function billingPlugin(app) {
  app.decorate('stores', openStores(app));

  // No limit is applied to a subscriber until their store has been asked about a renewal.
  app.addHook('preHandler', async (request) => {
    const { user } = request;
    if (!user || user.plan === currentPlan(user, app.now())) return;
    await recheckPlan(app, user);
    request.user = (await findUser(app.db, user.id)) ?? user;
  });

  repeat(app, 'The subscription check', SWEEP_MS, () => recheckDuePurchases(app));
}
