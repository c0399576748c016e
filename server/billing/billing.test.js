import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { after, afterEach, describe, test } from 'node:test';
import { loadConfig } from '../config.js';
import { findUser } from '../me/users.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { recheckDuePurchases } from './renewals.js';
import { startLocalStores } from './testing/localStores.js';

const DAY = 24 * 60 * 60_000;

const stores = await startLocalStores();
const server = await startTestServer({ env: stores.env });
after(() => server.close().then(stores.close));
afterEach(() => Object.assign(stores, { down: false, unreleased: false }));

const inDays = (days) => server.clock.now().getTime() + days * DAY;
const planOf = async (account) => (await account.get('/me')).body.plan;
const storedPlanOf = async ({ id }) => (await findUser(server.db, id)).plan;
const claim = (account, { store, receipt }) =>
  account.post('/billing/purchases', { store, receipt });

const APPLE_STATUS = { active: 1, expired: 2, unpaid: 3, grace: 4, refunded: 5 };
const GOOGLE_STATE = {
  active: 'ACTIVE',
  expired: 'EXPIRED',
  unpaid: 'ON_HOLD',
  grace: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
};

const WRITE_TO = {
  app_store: (receipt, { accountId, productId, state, days, trial }) =>
    stores.appStore.set(receipt, {
      status: APPLE_STATUS[state],
      originalTransactionId: receipt,
      productId,
      appAccountToken: accountId?.toUpperCase(),
      expiresDate: inDays(state === 'grace' ? -1 : days),
      offerDiscountType: trial ? 'FREE_TRIAL' : undefined,
      revocationDate: state === 'refunded' ? inDays(0) : undefined,
      renewal: state === 'grace' ? { gracePeriodExpiresDate: inDays(days) } : {},
    }),
  google_play: (receipt, { accountId, productId, state, days, trial, replaces }) =>
    stores.googlePlay.set(receipt, {
      subscriptionState: `SUBSCRIPTION_STATE_${GOOGLE_STATE[state] ?? state}`,
      linkedPurchaseToken: replaces,
      externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
      lineItems: [
        {
          productId,
          expiryTime: new Date(inDays(days)).toISOString(),
          offerPhase: trial ? { freeTrial: {} } : { basePrice: {} },
        },
      ],
    }),
};

/** A subscription in a store. `becomes` changes what the store says about it. */
function sell(store, account, terms) {
  const receipt = String(randomInt(2 ** 47));
  const usual = { accountId: account?.id, productId: 'pro_monthly', state: 'active', days: 30 };
  const becomes = (changes) => WRITE_TO[store](receipt, { ...usual, ...changes });
  becomes(terms);
  return { store, receipt, becomes };
}

async function subscriber(store, terms) {
  const account = await signUp(server);
  const purchase = sell(store, account, terms);
  assert.equal((await claim(account, purchase)).status, 200);
  return { account, purchase };
}

for (const store of Object.keys(WRITE_TO)) {
  describe(store, () => {
    test('a trial becomes a paid plan when the store renews it, then lapses', async () => {
      const { account, purchase } = await subscriber(store, { trial: true, days: 7 });
      assert.equal(await planOf(account), 'trial');
      server.clock.advance(7 * DAY);
      purchase.becomes({ days: 30 });
      assert.equal(await planOf(account), 'pro');
      server.clock.advance(30 * DAY);
      purchase.becomes({ state: 'expired', days: 0 });
      assert.equal(await planOf(account), 'free');
    });

    test('a second trial from another store account waits for its first payment', async () => {
      const { account, purchase } = await subscriber(store, { trial: true, days: 7 });
      server.clock.advance(8 * DAY);
      purchase.becomes({ state: 'expired', days: -1 });
      const second = sell(store, account, { trial: true, days: 7 });
      assert.equal((await claim(account, second)).body.code, 'trial_used');
      assert.equal(await planOf(account), 'free');

      server.clock.advance(7 * DAY);
      second.becomes({ days: 30 });
      await recheckDuePurchases(server.app);
      assert.equal(await planOf(account), 'pro');
    });

    test('a purchase serves one account, until that account is deleted', async () => {
      const [buyer, other] = [await signUp(server), await signUp(server)];
      const [named, unnamed] = [sell(store, buyer), sell(store, null)];
      assert.equal((await claim(other, named)).body.code, 'purchase_taken');
      assert.equal((await claim(buyer, unnamed)).status, 200);
      assert.equal((await claim(other, unnamed)).body.code, 'purchase_taken');
      assert.equal(await planOf(other), 'free');

      await buyer.delete('/me');
      assert.equal((await claim(other, named)).body.plan, 'pro');
    });

    test('an unknown, foreign or ended purchase gives nothing', async () => {
      const account = await signUp(server);
      const refusalOf = async (purchase) => (await claim(account, purchase)).body.code;
      assert.equal(await refusalOf({ store, receipt: '404' }), 'unknown_purchase');
      assert.equal(await refusalOf({ store, receipt: '../token' }), 'invalid');
      assert.equal(await refusalOf(sell(store, account, { productId: 'tip' })), 'unknown_purchase');
      assert.equal(
        await refusalOf(sell(store, account, { state: 'refunded' })),
        'purchase_inactive'
      );
      assert.equal(await planOf(account), 'free');
    });

    test('grace, a missed payment, its recovery and a refund are all noticed unasked', async () => {
      const { account, purchase } = await subscriber(store, { days: 1 });
      const steps = [
        [{ state: 'grace', days: 6 }, 'pro'],
        [{ state: 'unpaid', days: -1 }, 'free'],
        [{ state: 'active' }, 'pro'],
        [{ state: 'refunded' }, 'free'],
      ];
      for (const [change, plan] of steps) {
        server.clock.advance(DAY);
        purchase.becomes(change);
        await recheckDuePurchases(server.app);
        assert.equal(await storedPlanOf(account), plan, change.state);
      }
    });

    test('while the store is away nobody gains a plan, and subscribers keep theirs for three days', async () => {
      const { account, purchase } = await subscriber(store);
      const newcomer = await signUp(server);
      stores.down = true;
      assert.equal((await claim(newcomer, sell(store, newcomer))).status, 503);
      assert.equal(await planOf(newcomer), 'free');

      server.clock.advance(32 * DAY);
      assert.equal(await planOf(account), 'pro');
      server.clock.advance(2 * DAY);
      assert.equal(await planOf(account), 'free');

      stores.down = false;
      purchase.becomes({ days: 26 });
      await recheckDuePurchases(server.app);
      assert.equal(await planOf(account), 'pro');
    });
  });
}

test('a reviewer’s sandbox purchase counts, before the first release too', async () => {
  for (const unreleased of [false, true]) {
    const account = await signUp(server);
    const purchase = sell('app_store', account);
    stores.sandbox.set(purchase.receipt, stores.appStore.get(purchase.receipt));
    stores.appStore.delete(purchase.receipt);
    stores.unreleased = unreleased;
    assert.equal((await claim(account, purchase)).body.plan, 'pro');
  }
});

test('a lapsed account still works when Apple answers with another account’s subscription', async () => {
  const lapsing = await subscriber('app_store', { days: 1 });
  const other = await subscriber('app_store');
  stores.appStore.set(lapsing.purchase.receipt, stores.appStore.get(other.purchase.receipt));
  server.clock.advance(2 * DAY);
  assert.deepEqual([await planOf(lapsing.account), await planOf(other.account)], ['free', 'pro']);
});

test('on Google Play a change of plan retires the old token, and cancelling keeps the paid days', async () => {
  const { account, purchase } = await subscriber('google_play', { days: 300 });
  const changed = sell('google_play', account, { state: 'CANCELED', replaces: purchase.receipt });
  const { body } = await claim(account, changed);
  assert.equal(body.plan, 'pro');
  assert.ok(Date.parse(body.planExpiresAt) <= inDays(30));
});

test('test billing gives the trial once, and a repeated receipt extends nothing', async () => {
  const account = await signUp(server);
  const first = { store: 'test', receipt: `monthly.${randomUUID()}` };
  const { body: trial } = await claim(account, first);
  server.clock.advance(6 * DAY);
  assert.deepEqual((await claim(account, first)).body, trial);
  server.clock.advance(DAY);
  assert.deepEqual([trial.plan, await planOf(account)], ['trial', 'free']);
  assert.equal((await claim(account, first)).status, 402);
  assert.equal((await claim(account, { ...first, receipt: 'yearly.2' })).body.plan, 'pro');
});

test('without TEST_BILLING a test receipt is refused', async (t) => {
  const installed = await startTestServer({ env: { TEST_BILLING: '' } });
  t.after(installed.close);
  const answer = await claim(await signUp(installed), { store: 'test', receipt: 'monthly.1' });
  assert.equal(answer.body.code, 'store_not_set_up');
  assert.deepEqual((await installed.get('/billing')).body.stores, []);
});

test('a store that is half set up stops the server, naming what is missing', async () => {
  const load = (changes) => loadConfig({ ...stores.env, ...changes });
  await assert.rejects(load({ APP_STORE_KEY_ID: '' }), /APP_STORE_KEY_ID must be set/);
  await assert.rejects(load({ PRIVACY_URL: '' }), /PRIVACY_URL must be set/);
  await assert.rejects(
    load({ GOOGLE_PLAY_KEY_FILE: stores.env.APP_STORE_KEY_FILE }),
    /GOOGLE_PLAY_KEY_FILE: must be the path/
  );
});
