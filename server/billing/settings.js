import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseSettings } from '../config.js';
import { OperatorError } from '../OperatorError.js';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be a web address' });

const fileOf = (what, read) =>
  z.string().transform((file, context) => {
    try {
      return read(readFileSync(file, 'utf8'));
    } catch {
      context.addIssue(`must be the path of ${what}`);
      return z.NEVER;
    }
  });

const serviceAccount = z
  .object({ client_email: z.string(), private_key: z.string(), token_uri: webAddress })
  .transform((account) => ({
    email: account.client_email,
    key: createPrivateKey(account.private_key),
    tokenUrl: account.token_uri,
  }));

const SETTINGS = {
  TEST_BILLING: z.stringbool('must be 1 or 0').default(false),
  APP_STORE_KEY_FILE: fileOf('an In-App Purchase key (.p8)', createPrivateKey).optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_API_URL: webAddress.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: webAddress.default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_PLAY_KEY_FILE: fileOf('a service account’s JSON key', (text) =>
    serviceAccount.parse(JSON.parse(text))
  ).optional(),
  GOOGLE_PLAY_API_URL: webAddress.default('https://androidpublisher.googleapis.com'),
  TERMS_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
};

// Neither store approves a subscription that is sold without these links.
const LEGAL_LINKS = ['TERMS_URL', 'PRIVACY_URL'];
const NEEDED_WITH = {
  APP_STORE_KEY_FILE: ['APP_STORE_KEY_ID', 'APP_STORE_ISSUER_ID', ...LEGAL_LINKS],
  GOOGLE_PLAY_KEY_FILE: LEGAL_LINKS,
};

export function readSettings(env, config) {
  const settings = parseSettings(SETTINGS, env);
  if (settings.TEST_BILLING && !config.isPrivate) {
    throw new OperatorError('TEST_BILLING must be 0 when HOST or PUBLIC_URL is public.');
  }
  for (const [name, needed] of Object.entries(NEEDED_WITH)) {
    const missing = needed.filter((other) => !settings[other]);
    if (settings[name] && missing.length > 0) {
      throw new OperatorError(`${missing.join(' and ')} must be set along with ${name}.`);
    }
  }
  return {
    testBilling: settings.TEST_BILLING,
    appStore: settings.APP_STORE_KEY_FILE && {
      key: settings.APP_STORE_KEY_FILE,
      keyId: settings.APP_STORE_KEY_ID,
      issuerId: settings.APP_STORE_ISSUER_ID,
      apiUrls: [settings.APP_STORE_API_URL, settings.APP_STORE_SANDBOX_API_URL],
    },
    googlePlay: settings.GOOGLE_PLAY_KEY_FILE && {
      ...settings.GOOGLE_PLAY_KEY_FILE,
      apiUrl: settings.GOOGLE_PLAY_API_URL,
    },
    links: {
      termsUrl: settings.TERMS_URL ?? null,
      privacyUrl: settings.PRIVACY_URL ?? null,
      contactEmail: settings.CONTACT_EMAIL ?? null,
    },
  };
}
