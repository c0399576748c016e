import { Linking, Platform } from 'react-native';
import { PLAN_PRODUCTS } from '../../core/plans';
import { t } from '../utils/i18n';

const IS_IOS = Platform.OS === 'ios';
const MANAGE_URL = IS_IOS
  ? 'https://apps.apple.com/account/subscriptions'
  : 'https://play.google.com/store/account/subscriptions';
const OUTCOME_OF_ERROR = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
};

export const STORE = IS_IOS ? 'app_store' : 'google_play';

const isOurs = ({ productId }) => Object.values(PLAN_PRODUCTS).includes(productId);
const isPaid = (purchase) => purchase.purchaseState === 'purchased';
const phasesOf = (offer) => offer.pricingPhasesAndroid.pricingPhaseList;
const startsFree = (offer) => Number(phasesOf(offer)[0].priceAmountMicros) === 0;

const storeError = (cause) =>
  new Error(t(cause?.code === 'already-owned' ? 'billing.alreadyOwned' : 'billing.storeFailed'), {
    cause,
  });
const refuse = (cause) => Promise.reject(storeError(cause));

async function applePlan(iap, product, wantsTrial) {
  const trial =
    wantsTrial &&
    product.introductoryPricePaymentModeIOS === 'free-trial' &&
    (await iap.isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS));
  return { price: product.displayPrice, trial };
}

// Google lists only the offers that this store account may take. The last phase is what renews.
function googlePlan({ subscriptionOffers }, wantsTrial) {
  const trialOffer = wantsTrial && subscriptionOffers.find(startsFree);
  const offer = trialOffer || subscriptionOffers.find((other) => phasesOf(other).length === 1);
  const price = phasesOf(offer).at(-1).formattedPrice;
  return { price, trial: Boolean(trialOffer), offerToken: offer.offerTokenAndroid };
}

/** Billing through the phone's own store. */
export function createStoreBilling(account) {
  const iap = require('expo-iap');
  let connecting;
  let awaited;

  // Finishing tells the store that we delivered, so it waits until the server holds the purchase.
  async function deliver(purchase) {
    const receipt = IS_IOS ? purchase.transactionId : purchase.purchaseToken;
    const refusal = await account.claim({ store: STORE, receipt }).then(
      () => null,
      (error) => error
    );
    const isHeld = !refusal || refusal.status === 402;
    if (isHeld && !purchase.isAcknowledgedAndroid) {
      // If this fails, the store offers the purchase again.
      await iap.finishTransaction({ purchase, isConsumable: false }).catch(() => {});
    }
    if (refusal) throw refusal;
  }

  function onPurchase(purchase) {
    if (!isOurs(purchase)) return;
    const outcome = isPaid(purchase)
      ? deliver(purchase).then(() => 'purchased')
      : Promise.resolve('pending');
    const waiting = awaited?.sku === purchase.productId ? awaited : null;
    outcome.then(waiting?.resolve, (error) => waiting?.reject(error));
  }

  function onError(error) {
    const outcome = OUTCOME_OF_ERROR[error.code];
    if (outcome) awaited?.resolve(outcome);
    else awaited?.reject(storeError(error));
  }

  async function open() {
    const listeners = [iap.purchaseUpdatedListener(onPurchase), iap.purchaseErrorListener(onError)];
    try {
      if (!(await iap.initConnection())) throw new Error('The store did not connect');
    } catch (error) {
      listeners.forEach((listener) => listener.remove());
      throw error;
    }
  }

  const connect = () =>
    (connecting ??= open().catch((error) => {
      connecting = undefined;
      throw error;
    }));

  async function readPlans() {
    await connect();
    const products = await iap.fetchProducts({ skus: Object.values(PLAN_PRODUCTS), type: 'subs' });
    const plans = [];
    for (const [id, sku] of Object.entries(PLAN_PRODUCTS)) {
      const product = products.find((other) => other.id === sku);
      if (!product || (product.subscriptionOffers?.length === 0 && !IS_IOS)) continue;
      const wantsTrial = account.mayHaveTrial();
      const terms = IS_IOS
        ? await applePlan(iap, product, wantsTrial)
        : googlePlan(product, wantsTrial);
      plans.push({ id, ...terms });
    }
    if (plans.length === 0) throw new Error('The store has none of our products');
    return plans;
  }

  const getPlans = () => readPlans().catch(refuse);

  async function purchase(planId) {
    const sku = PLAN_PRODUCTS[planId];
    const { offerToken } = (await getPlans()).find(({ id }) => id === planId);
    const request = {
      apple: { sku, appAccountToken: account.id() },
      google: {
        skus: [sku],
        obfuscatedAccountId: account.id(),
        subscriptionOffers: [{ sku, offerToken }],
      },
    };
    // The outcome comes through the listeners, not from this call.
    return new Promise((resolve, reject) => {
      awaited = { sku, resolve, reject };
      iap.requestPurchase({ type: 'subs', request }).catch(onError);
    }).finally(() => (awaited = undefined));
  }

  async function deliverAll(purchases) {
    const outcomes = await Promise.allSettled(purchases.filter(isOurs).filter(isPaid).map(deliver));
    const allFailed = outcomes.length > 0 && outcomes.every(({ status }) => status === 'rejected');
    if (allFailed) throw outcomes[0].reason;
  }

  async function restore() {
    const owned = connect()
      .then(iap.restorePurchases)
      .then(() => iap.getAvailablePurchases());
    await deliverAll(await owned.catch(refuse));
    return account.status();
  }

  /** Delivers what was paid for while the app or the server was away. Google refunds it otherwise. */
  async function catchUp() {
    await connect();
    const purchases = await (IS_IOS
      ? iap.getPendingTransactionsIOS()
      : iap.getAvailablePurchases());
    await deliverAll(purchases.filter((other) => !other.isAcknowledgedAndroid));
  }

  const manage = () => Linking.openURL(MANAGE_URL);
  return { getPlans, purchase, restore, status: account.status, catchUp, manage };
}
