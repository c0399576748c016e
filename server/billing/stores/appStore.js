import { decodeJwt, SignJWT } from 'jose';
import { PLAN_PRODUCTS } from '../../../core/plans.js';
import { askStore } from './askStore.js';

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

// These come straight from Apple over TLS, never from a phone, so decoding them is enough.
function readSubscription({ status, signedTransactionInfo, signedRenewalInfo }) {
  const transaction = decodeJwt(signedTransactionInfo);
  const inGrace = status === STATUS.gracePeriod;
  return {
    receipt: transaction.originalTransactionId,
    productId: transaction.productId,
    accountId: transaction.appAccountToken?.toLowerCase(),
    trial: transaction.offerDiscountType === 'FREE_TRIAL' && !inGrace,
    active: (status === STATUS.active || inGrace) && !transaction.revocationDate,
    mayResume: status === STATUS.billingRetry,
    expiresAt: new Date(
      inGrace ? decodeJwt(signedRenewalInfo).gracePeriodExpiresDate : transaction.expiresDate
    ),
  };
}

/** The App Store Server API's "Get All Subscription Statuses". */
export function appStore({ key, keyId, issuerId, apiUrls }, bundleId) {
  const signToken = () =>
    new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key);

  async function statusesOf(transactionId) {
    const headers = { authorization: `Bearer ${await signToken()}` };
    const [production, sandbox] = apiUrls.map(
      (apiUrl) => new URL(`/inApps/v1/subscriptions/${transactionId}`, apiUrl)
    );
    // Reviewers buy in the sandbox, and production answers 401 until the app's first release.
    let productionFailure;
    const live = await askStore(production, { headers, absent: [400, 404] }).catch((error) => {
      productionFailure = error;
    });
    const found = live ?? (await askStore(sandbox, { headers, absent: [400, 404] }));
    if (!found && productionFailure) throw productionFailure;
    return found;
  }

  return async function lookUp(transactionId) {
    const statuses = await statusesOf(transactionId);
    if (statuses?.bundleId !== bundleId) return null;
    const ours = statuses.data
      .flatMap((group) => group.lastTransactions.map(readSubscription))
      .filter(({ productId }) => Object.values(PLAN_PRODUCTS).includes(productId));
    return ours.sort((a, b) => b.active - a.active || b.expiresAt - a.expiresAt)[0] ?? null;
  };
}
