// Stand-ins for the App Store Server API and the Google Play Developer API, written from their
// documentation. They check our signed requests as the real ones do.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';

const APP_ID = 'app.cosplayplanner';
const APPLE = { keyId: '2X9R4HXF34', issuerId: randomUUID() };
const SERVICE_ACCOUNT = 'billing@planner.iam.example';

const ecKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
const pem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });
const bearer = (request) => request.headers.authorization.replace('Bearer ', '');

function serveApple(server, state, ourKey, subscriptions) {
  const { privateKey } = ecKeys();
  const signed = (payload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);

  server.get('/inApps/v1/subscriptions/:id', async (request, reply) => {
    if (state.down) return reply.code(500).send({ errorCode: 5000001 });
    const rules = {
      issuer: APPLE.issuerId,
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      maxTokenAge: '1h',
    };
    const token = await jwtVerify(bearer(request), ourKey, rules).catch(() => null);
    const isOurs = token?.protectedHeader.kid === APPLE.keyId && token.payload.bid === APP_ID;
    if (!isOurs || (state.unreleased && subscriptions === state.appStore))
      return reply.code(401).send();
    if (!subscriptions.has(request.params.id)) return reply.code(404).send({ errorCode: 4040010 });

    const { status, renewal = {}, ...transaction } = subscriptions.get(request.params.id);
    const last = {
      status,
      originalTransactionId: transaction.originalTransactionId,
      signedTransactionInfo: await signed({ bundleId: APP_ID, ...transaction }),
      signedRenewalInfo: await signed(renewal),
    };
    return {
      bundleId: APP_ID,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [last] }],
    };
  });
}

function serveGoogle(server, state, ourKey) {
  const accessToken = randomUUID();
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_, body) => Object.fromEntries(new URLSearchParams(body))
  );
  server.post('/token', async ({ body }, reply) => {
    const rules = {
      issuer: SERVICE_ACCOUNT,
      audience: `${server.listeningOrigin}/token`,
      maxTokenAge: '1h',
    };
    const { payload } = await jwtVerify(body.assertion, ourKey, rules);
    const granted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!granted) return reply.code(400).send({ error: 'invalid_grant' });
    return { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' };
  });
  server.get(
    `/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens/:token`,
    async (request, reply) => {
      const fail = (code) => reply.code(code).send({ error: { code } });
      if (state.down) return fail(503);
      if (bearer(request) !== accessToken) return fail(401);
      return state.googlePlay.get(request.params.token) ?? fail(410);
    }
  );
}

/** Fill `appStore`, `sandbox` and `googlePlay` by receipt. `env` points a server at them. */
export async function startLocalStores() {
  const state = {
    appStore: new Map(),
    sandbox: new Map(),
    googlePlay: new Map(),
    down: false,
    unreleased: false,
  };
  const [appleKeys, googleKeys] = [ecKeys(), generateKeyPairSync('rsa', { modulusLength: 2048 })];
  const servers = [Fastify(), Fastify(), Fastify()];
  serveApple(servers[0], state, appleKeys.publicKey, state.appStore);
  serveApple(servers[1], state, appleKeys.publicKey, state.sandbox);
  serveGoogle(servers[2], state, googleKeys.publicKey);
  const [apple, sandbox, google] = await Promise.all(
    servers.map((server) => server.listen({ host: '127.0.0.1', port: 0 }))
  );

  const folder = await mkdtemp(path.join(tmpdir(), 'cosplay-planner-keys-'));
  const env = {
    APP_STORE_KEY_FILE: path.join(folder, 'apple.p8'),
    APP_STORE_KEY_ID: APPLE.keyId,
    APP_STORE_ISSUER_ID: APPLE.issuerId,
    APP_STORE_API_URL: apple,
    APP_STORE_SANDBOX_API_URL: sandbox,
    GOOGLE_PLAY_KEY_FILE: path.join(folder, 'google.json'),
    GOOGLE_PLAY_API_URL: google,
    TERMS_URL: 'https://planner.example/terms',
    PRIVACY_URL: 'https://planner.example/privacy',
  };
  const serviceAccount = {
    client_email: SERVICE_ACCOUNT,
    private_key: pem(googleKeys),
    token_uri: `${google}/token`,
  };
  await writeFile(env.APP_STORE_KEY_FILE, pem(appleKeys));
  await writeFile(env.GOOGLE_PLAY_KEY_FILE, JSON.stringify(serviceAccount));

  const close = () =>
    Promise.all([...servers.map((server) => server.close()), rm(folder, { recursive: true })]);
  return Object.assign(state, { env, close });
}
