import { SignJWT } from 'jose';
import { PLAN_PRODUCTS } from '../../../core/plans.js';
import { askStore } from './askStore.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const RENEW_EARLY_MS = 60_000;
// A cancelled subscription runs to the end of the period that was paid for.
const ACTIVE = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;
const MAY_RESUME = /^SUBSCRIPTION_STATE_(PENDING|PAUSED|ON_HOLD)$/;

/** The Google Play Developer API's `purchases.subscriptionsv2.get`. */
export function googlePlay({ email, key, tokenUrl, apiUrl }, packageName) {
  let access = { token: null, until: 0 };

  async function accessToken() {
    if (Date.now() < access.until) return access.token;
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(email)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(key);
    const grant = { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion };
    const answer = await askStore(tokenUrl, { method: 'POST', body: new URLSearchParams(grant) });
    access = {
      token: answer.access_token,
      until: Date.now() + answer.expires_in * 1000 - RENEW_EARLY_MS,
    };
    return access.token;
  }

  return async function lookUp(purchaseToken) {
    const path = `/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/${purchaseToken}`;
    const purchase = await askStore(new URL(path, apiUrl), {
      headers: { authorization: `Bearer ${await accessToken()}` },
      absent: [400, 404, 410],
    });
    const item = purchase?.lineItems.find(({ productId }) =>
      Object.values(PLAN_PRODUCTS).includes(productId)
    );
    if (!item) return null;
    return {
      receipt: purchaseToken,
      replaces: purchase.linkedPurchaseToken,
      accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      trial: Boolean(item.offerPhase?.freeTrial),
      active: ACTIVE.test(purchase.subscriptionState),
      mayResume: MAY_RESUME.test(purchase.subscriptionState),
      expiresAt: new Date(item.expiryTime ?? 0),
    };
  };
}
