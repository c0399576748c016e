import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { findUser, lockUser } from '../me/users.js';
import {
  belongsToAnother,
  purchaseKey,
  recordPurchase,
  retirePurchase,
  RETRY_MINUTES,
  settlePlan,
} from './purchases.js';

// How long past expiry someone keeps their plan while their store cannot be asked.
const OUTAGE_GRACE_HOURS = 72;
const SWEEP_BATCH = 100;

async function askAbout(app, user, purchase) {
  try {
    const lookUp = app.stores[purchase.store];
    const found = await lookUp?.(purchase.receipt, user);
    // Apple answers with a customer's best subscription, which another account may have bought.
    const isTheirs = found && !(await belongsToAnother(app.db, user, purchase.store, found));
    return { purchase, found: isTheirs ? found : null };
  } catch (err) {
    app.log.warn({ err }, 'A store could not be asked about a subscription');
    return { purchase, unanswered: true };
  }
}

/** Asks the stores again about a user's subscriptions, and sets the plan from their answers. */
export async function recheckPlan(app, user) {
  const purchases = await app.db
    .selectFrom('purchase')
    .selectAll()
    .where('userId', '=', user.id)
    .where('checkAt', 'is not', null)
    .execute();
  const answers = await Promise.all(purchases.map((purchase) => askAbout(app, user, purchase)));

  await app.db.transaction().execute(async (trx) => {
    const now = app.now();
    const locked = await lockUser(trx, user.id);
    if (!locked) return;
    for (const { purchase, found, unanswered } of answers) {
      if (found) await recordPurchase(trx, locked, purchase.store, found, now);
      if (!unanswered && found?.receipt !== purchase.receipt) await retirePurchase(trx, purchase);
    }
    const inDoubt = answers.find(
      ({ purchase: { plan, expiresAt }, unanswered }) =>
        unanswered && plan !== 'free' && addHours(expiresAt, OUTAGE_GRACE_HOURS) > now
    );
    const untilRetry = addMinutes(now, RETRY_MINUTES).toISOString();
    await settlePlan(trx, locked, now, inDoubt && { ...inDoubt.purchase, expiresAt: untilRetry });
  });
}

/** Moving `checkAt` on claims a purchase, so that several processes share the work. */
async function claimCheck(app, purchase) {
  const { numUpdatedRows } = await app.db
    .updateTable('purchase')
    .set({ checkAt: addMinutes(app.now(), RETRY_MINUTES).toISOString() })
    .where(purchaseKey(purchase))
    .where('checkAt', '=', purchase.checkAt)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Keeps plans right for people who are not using the app, whose collaborators depend on them. */
export async function recheckDuePurchases(app) {
  const due = await app.db
    .selectFrom('purchase')
    .selectAll()
    .where('checkAt', '<=', app.now().toISOString())
    .orderBy('checkAt')
    .limit(SWEEP_BATCH)
    .execute();
  for (const purchase of due) {
    const user = (await claimCheck(app, purchase)) && (await findUser(app.db, purchase.userId));
    if (user) await recheckPlan(app, user);
  }
}
