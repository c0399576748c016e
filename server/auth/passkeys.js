import { randomUUID } from 'node:crypto';
import { isIP } from 'node:net';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { z } from 'zod';
import { clientOf, spendAllowance } from './allowances.js';
import { PRODUCT_NAME } from './mailer.js';
import { refusal } from './messages.js';

const CEREMONY_MS = 5 * 60 * 1000;
// EdDSA, ES256 and RS256.
const ALGORITHMS = [-8, -7, -257];
// We ask for no attestation. Checking other formats would fetch addresses named in a certificate.
const ATTESTATION_FORMATS = ['none', 'packed'];

// Loaded on first use, because its certificate parsers would slow every start.
const webAuthn = () => import('@simplewebauthn/server');
const webAuthnHelpers = () => import('@simplewebauthn/server/helpers');

export const ceremonyOptionsSchema = z.looseObject({ challenge: z.string() });
export const credentialSchema = z.object({
  credential: z.object({
    id: z.string().max(1400),
    rawId: z.string(),
    type: z.literal('public-key'),
    response: z.looseObject({ clientDataJSON: z.string() }),
  }),
});

const androidOrigin = (fingerprint) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

function relyingParty({ publicUrl, profiles }) {
  const { hostname } = new URL(publicUrl);
  if (isIP(hostname) || hostname.startsWith('[')) throw refusal(409, 'passkeys_unavailable');
  return {
    expectedRPID: hostname,
    expectedOrigin: [publicUrl, ...profiles.androidCertSha256.map(androidOrigin)],
  };
}

async function rememberChallenge(app, request, challenge, ceremony) {
  await spendAllowance(app, 'passkeysFromClient', clientOf(request));
  const expiresAt = addMilliseconds(app.now(), CEREMONY_MS).toISOString();
  await app.db
    .insertInto('passkeyChallenge')
    .values({ challenge, expiresAt, ...ceremony })
    .execute();
}

/** The library throws a plain Error for whatever is wrong with a credential. */
async function orRefuse(check) {
  const result = await check().catch(() => null);
  if (!result) throw refusal(400, 'passkey_refused');
  return result;
}

/** Finds the ceremony that a credential answers, and uses it up. */
export async function takeCeremony(app, credential, purposes) {
  const { decodeClientDataJSON } = await webAuthnHelpers();
  const challenge = await orRefuse(async () =>
    z.base64url().parse(decodeClientDataJSON(credential.response.clientDataJSON).challenge)
  );
  const ceremony = await app.db
    .deleteFrom('passkeyChallenge')
    .where('challenge', '=', challenge)
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', app.now().toISOString())
    .returningAll()
    .executeTakeFirst();
  if (!ceremony) throw refusal(400, 'passkey_refused');
  return ceremony;
}

export async function beginRegistration(app, request, purpose, { id, username, email }) {
  const { generateRegistrationOptions } = await webAuthn();
  const excludeCredentials = await app.db
    .selectFrom('passkey')
    .select('credentialId as id')
    .where('userId', '=', id)
    .execute();
  const options = await generateRegistrationOptions({
    rpName: PRODUCT_NAME,
    rpID: relyingParty(app.config).expectedRPID,
    userID: Buffer.from(id),
    userName: email ?? username,
    userDisplayName: username,
    timeout: CEREMONY_MS,
    excludeCredentials,
    supportedAlgorithmIDs: ALGORITHMS,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await rememberChallenge(app, request, options.challenge, { purpose, userId: id, username });
  // react-native-passkeys raises an alert in any browser that ignores a requested extension.
  return { ...options, extensions: undefined };
}

export async function beginSignIn(app, request) {
  const { generateAuthenticationOptions } = await webAuthn();
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(app.config).expectedRPID,
    userVerification: 'required',
    timeout: CEREMONY_MS,
  });
  await rememberChallenge(app, request, options.challenge, { purpose: 'sign-in' });
  return options;
}

/** Checks a new credential, and returns its row for `savePasskey`. */
export async function checkRegistration(app, credential, ceremony) {
  const { verifyRegistrationResponse } = await webAuthn();
  const { decodeAttestationObject, isoBase64URL } = await webAuthnHelpers();
  const { id, publicKey, counter } = await orRefuse(async () => {
    const attestation = isoBase64URL.toBuffer(credential.response.attestationObject);
    if (!ATTESTATION_FORMATS.includes(decodeAttestationObject(attestation).get('fmt'))) return null;
    const { registrationInfo } = await verifyRegistrationResponse({
      ...relyingParty(app.config),
      response: credential,
      expectedChallenge: ceremony.challenge,
      supportedAlgorithmIDs: ALGORITHMS,
    });
    return registrationInfo?.credential.id === credential.id && registrationInfo.credential;
  });
  return {
    id: randomUUID(),
    userId: ceremony.userId,
    credentialId: id,
    publicKey: isoBase64URL.fromBuffer(publicKey),
    counter,
    createdAt: app.now().toISOString(),
  };
}

export async function savePasskey(trx, passkey) {
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('passkey')
    .values(passkey)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) throw refusal(409, 'passkey_taken');
}

/** Checks a signature, and returns the id of the passkey's user. */
export async function checkSignIn(app, credential, ceremony) {
  const { verifyAuthenticationResponse } = await webAuthn();
  const passkey = await app.db
    .selectFrom('passkey')
    .selectAll()
    .where('credentialId', '=', credential.id)
    .executeTakeFirst();
  if (!passkey) throw refusal(400, 'passkey_unknown');

  const { newCounter } = await orRefuse(async () => {
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...relyingParty(app.config),
      response: credential,
      expectedChallenge: ceremony.challenge,
      credential: {
        id: passkey.credentialId,
        publicKey: Buffer.from(passkey.publicKey, 'base64url'),
        counter: passkey.counter,
      },
    });
    return verified && authenticationInfo;
  });
  await app.db
    .updateTable('passkey')
    .set({ counter: newCounter, lastUsedAt: app.now().toISOString() })
    .where('id', '=', passkey.id)
    .execute();
  return passkey.userId;
}
