import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { ALLOWANCES } from './allowances.js';
import { MAX_GUESSES } from './emailCodes.js';
import { forgetExpired } from './forgetExpired.js';
import { startMailbox } from './testing/mailbox.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const mailbox = await startMailbox();
const server = await startTestServer({
  env: { SMTP_URL: mailbox.url, MAIL_FROM: 'bobbin@planner.example', LOG_LEVEL: 'info' },
});
after(() => server.close().then(mailbox.close));

const newEmail = () => `${randomUUID()}@example.com`;
const askForCode = (email, on = server) => on.post('/auth/email-code', { email });
const verify = (email, code) => server.post('/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function mailedCode(email) {
  assert.equal((await askForCode(email)).status, 202);
  return mailbox.codeFor(email);
}

test('a mailed code makes an account, works once, and is kept nowhere in the clear', async () => {
  const asked = await askForCode('mika.sato@example.com');
  const code = mailbox.codeFor('mika.sato@example.com');
  const stored = await server.db.selectFrom('emailCode').selectAll().execute();
  const { body } = await verify('mika.sato@example.com', code);

  assert.deepEqual([asked.status, asked.body], [202, { printed: false }]);
  assert.equal(mailbox.mails.at(-1).from, 'bobbin@planner.example');
  assert.match(body.user.username, /^[a-z0-9_]{3,20}$/);
  assert.doesNotMatch(body.user.username, /mika|sato/);
  assert.deepEqual((await server.get('/me', { token: body.token })).body, body.user);
  assert.equal((await verify('mika.sato@example.com', code)).body.code, 'spent_code');

  const sessions = await server.db.selectFrom('session').selectAll().execute();
  const kept = JSON.stringify([stored, sessions, server.lines]);
  assert.doesNotMatch(kept, new RegExp(`\\b${code}\\b|${body.token}|mika\\.sato`));
});

test('an address is the same in any case, and a code may have spaces', async () => {
  const { user } = await signUp(server, { email: 'rin@example.com' });
  await askForCode(' Rin@Example.COM ');
  const spaced = mailbox.codeFor('rin@example.com').replace(/.../, '$& ');
  assert.equal((await verify('RIN@example.com', spaced)).body.user.id, user.id);
});

test('what is not one address is refused, and nothing is mailed', async () => {
  const sent = mailbox.mails.length;
  const typed = ['', 'rin', 'rin@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b'];
  for (const email of [...typed, `${'a'.repeat(300)}@example.com`, 7]) {
    const { status, body } = await askForCode(email);
    assert.equal(status, 400);
    assert.match(body.message, /whole email address/);
  }
  assert.equal(mailbox.mails.length, sent);
});

test('a code expires, and is only for its own address', async () => {
  const [email, other] = [newEmail(), newEmail()];
  const code = await mailedCode(email);
  assert.equal((await verify(other, code)).status, 400);
  server.clock.advance(10 * MINUTE);
  assert.equal((await verify(email, code)).body.code, 'spent_code');
});

test('guesses run out, even when they come all at once', async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  const guesses = await Promise.all(
    Array.from({ length: 20 }, () => verify(email, otherThan(code)))
  );
  assert.equal(guesses.filter(({ body }) => body.code === 'wrong_code').length, MAX_GUESSES - 1);
  assert.equal((await verify(email, code)).body.code, 'spent_code');
  assert.equal((await verify(email, await mailedCode(email))).status, 200);
});

test('of several uses of one code at once, one succeeds', async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  const answers = await Promise.all([1, 2, 3].map(() => verify(email, code)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400, 400]);
});

test('a mail outage and a refused mailbox are explained, and use up no tries', async () => {
  const email = newEmail();
  mailbox.down = true;
  for (let tries = 0; tries <= ALLOWANCES.codesForAddress.max; tries += 1) {
    assert.equal((await askForCode(email)).body.code, 'mail_unavailable');
  }
  mailbox.down = false;
  assert.equal((await verify(email, await mailedCode(email))).status, 200);
  assert.equal((await askForCode('nobody@example.com')).body.code, 'address_refused');
});

test('the limit on an address is shared by servers, and lifts by itself', async (t) => {
  const first = await startTestServer({
    env: process.env.TEST_DATABASE_URL ? {} : { DATABASE_URL: '' },
  });
  const second = await startTestServer({ env: first.env });
  t.after(() => second.close().then(first.close));

  const email = newEmail();
  for (let tries = 0; tries < ALLOWANCES.codesForAddress.max; tries += 1) {
    assert.equal((await askForCode(email, tries % 2 ? first : second)).status, 202);
  }
  const { status, headers, body } = await askForCode(email, first);
  assert.deepEqual(
    [status, headers.get('retry-after'), body.message],
    [429, '900', 'Too many tries. Wait 15 minutes, then try again.']
  );
  first.clock.advance(15 * MINUTE);
  assert.equal((await askForCode(email, first)).status, 202);
});

test('a hall behind one IP address gets its codes, up to the limit on a client', async (t) => {
  const hall = await startTestServer();
  t.after(hall.close);
  const ask = (remoteAddress) =>
    hall.app.inject({
      method: 'POST',
      url: '/auth/email-code',
      payload: { email: newEmail() },
      remoteAddress,
    });

  for (let person = 0; person < ALLOWANCES.codesFromClient.max; person += 1) {
    assert.equal((await ask('10.0.0.1')).statusCode, 202);
  }
  assert.equal((await ask('10.0.0.1')).statusCode, 429);
  assert.equal((await ask('10.0.0.2')).statusCode, 202);
});

test('a session lasts while it is used, and lapses when it is not', async () => {
  const [regular, absent] = [await signUp(server), await signUp(server)];
  for (const year of [1, 2]) {
    server.clock.advance(365 * DAY);
    assert.equal((await regular.get('/me')).status, 200, `year ${year}`);
  }
  assert.equal((await absent.get('/me')).status, 401);

  await forgetExpired(server.db, server.clock.now());
  const left = await server.db.selectFrom('session').select('userId').execute();
  assert.deepEqual(left, [{ userId: regular.id }]);
});
