import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { TRIAL_DAYS } from '../../core/plans.js';
import { findUser, lockUser } from '../me/users.js';
import { sendNotice } from '../sync/notices.js';
import { refusal } from './messages.js';

// Asking daily, and not only at expiry, is how a refund or a recovered payment is noticed.
const CHECK_EVERY_HOURS = 24;
export const RETRY_MINUTES = 15;

export const purchaseKey =
  ({ store, receipt }) =>
  (eb) =>
    eb.and({ store, receipt });

/** Sets the user's plan from the purchase that runs longest. The caller holds the user's lock. */
export async function settlePlan(trx, user, now, fallback = { plan: 'free', expiresAt: null }) {
  const best = await trx
    .selectFrom('purchase')
    .select(['plan', 'expiresAt'])
    .where('userId', '=', user.id)
    .where('plan', '!=', 'free')
    .where('expiresAt', '>', now.toISOString())
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  const { plan, expiresAt: planExpiresAt } = best ?? fallback;
  if (plan === user.plan && planExpiresAt === user.planExpiresAt) return;
  await trx.updateTable('user').set({ plan, planExpiresAt }).where('id', '=', user.id).execute();
  await sendNotice(trx, [user.id], { type: 'stale', topics: ['me'] });
}

/** Stores give a trial per store account. Ours is the week from the first one that an account got. */
function termsOf(found, trialStartedAt, now) {
  const later = addHours(now, CHECK_EVERY_HOURS);
  if (!found.active) {
    return { plan: 'free', expiresAt: now, checkAt: found.mayResume ? later : null };
  }
  if (found.expiresAt <= now) {
    // The store still calls it active, so a renewal is on its way.
    const soon = addMinutes(now, RETRY_MINUTES);
    return { plan: found.trial ? 'trial' : 'pro', expiresAt: soon, checkAt: soon };
  }
  const checkAt = min([found.expiresAt, later]);
  if (!found.trial) return { plan: 'pro', expiresAt: found.expiresAt, checkAt };
  const trialEnd = addHours(trialStartedAt ?? now, TRIAL_DAYS * 24);
  const expiresAt = min([found.expiresAt, trialEnd]);
  return { plan: expiresAt > now ? 'trial' : 'free', expiresAt, checkAt };
}

/** Keeps what a store said about a purchase, and returns the plan that it gives. */
export async function recordPurchase(trx, user, store, found, now) {
  const { plan, expiresAt, checkAt } = termsOf(found, user.trialStartedAt, now);
  const terms = {
    plan,
    expiresAt: expiresAt.toISOString(),
    checkAt: checkAt?.toISOString() ?? null,
  };
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('purchase')
    .values({ store, receipt: found.receipt, userId: user.id, ...terms })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'receipt'])
        .doUpdateSet(terms)
        .where('purchase.userId', '=', user.id)
    )
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) throw refusal(409, 'purchase_taken');

  if (found.replaces && found.active) await retirePurchase(trx, { store, receipt: found.replaces });
  if (plan === 'trial' && !user.trialStartedAt) {
    await trx
      .updateTable('user')
      .set({ trialStartedAt: now.toISOString() })
      .where('id', '=', user.id)
      .execute();
  }
  return plan;
}

export const retirePurchase = (trx, purchase) =>
  trx
    .updateTable('purchase')
    .set({ plan: 'free', checkAt: null })
    .where(purchaseKey(purchase))
    .execute();

/** A purchase stays with the account that made or claimed it, until that account is deleted. */
export async function belongsToAnother(db, user, store, { receipt, accountId }) {
  const claimed = await db
    .selectFrom('purchase')
    .select('userId')
    .where(purchaseKey({ store, receipt }))
    .executeTakeFirst();
  const holderId = claimed?.userId ?? accountId;
  return Boolean(holderId && holderId !== user.id && (await findUser(db, holderId)));
}

/** Asks the store about a receipt from a phone, and only then changes the plan. */
export async function claimPurchase(app, user, { store, receipt }) {
  if (!app.stores[store]) throw refusal(400, 'store_not_set_up');
  const found = await app.stores[store](receipt, user).catch((cause) => {
    throw refusal(503, 'store_unavailable', cause);
  });
  if (!found) throw refusal(400, 'unknown_purchase');
  if (await belongsToAnother(app.db, user, store, found)) throw refusal(409, 'purchase_taken');

  const plan = await app.db.transaction().execute(async (trx) => {
    const locked = await lockUser(trx, user.id);
    const given = await recordPurchase(trx, locked, store, found, app.now());
    await settlePlan(trx, locked, app.now());
    return given;
  });
  if (plan === 'free') throw refusal(402, found.active ? 'trial_used' : 'purchase_inactive');
}
