import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { befriend } from '../../../server/testing/befriend.js';
import { signUp } from '../../../server/testing/signUp.js';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { createHttp, HttpError } from '../http.js';
import { createStash } from '../stash/createStash.js';
import { createMemoryStorage } from '../testing/memoryStorage.js';
import { createMetBook } from './metBook.js';
import { createMetQueue } from './metQueue.js';
import { createPeopleApi } from './peopleApi.js';

const server = await startTestServer();
after(() => server.close());

/** A phone signed in to `account`, or a guest's. `through(call)` stands for its network. */
async function openPhone({ account, storage = createMemoryStorage(), through = (call) => call() }) {
  const stash = createStash({ storage });
  await stash.open();
  const api = createPeopleApi(createHttp({ baseUrl: server.url, token: account?.token }));
  const book = createMetBook({ stash, newId: randomUUID });
  const queue = createMetQueue({
    stash,
    book,
    canRequest: () => Boolean(account),
    lookUp: (whom) => through(() => (account ? api.profile(whom) : api.profileAsGuest(whom))),
    request: (person) => through(() => api.request(person)),
    onRefused: assert.fail,
  });
  const restart = async (changes) => {
    await stash.open();
    return openPhone({ account, storage, ...changes });
  };
  return { stash, book, queue, restart };
}

const failing =
  (...how) =>
  () =>
    Promise.reject(new HttpError(...how));
const askedBy = async (account) => (await account.get('/friends')).body.outgoing.length;
const people = (count) => Promise.all(Array.from({ length: count }, () => signUp(server)));

test('twenty scans with no signal fill in and are sent after a restart', async () => {
  const [account, ...others] = await people(21);
  const offline = await openPhone({ account, through: failing(0, 'offline') });
  for (const { user } of others) offline.book.ask(user.shareSlug);
  await assert.rejects(offline.queue.drain());

  const { queue, book } = await offline.restart();
  await queue.drain();
  for (const { user } of others) assert.equal(book.find(user.shareSlug).person.id, user.id);
  assert.equal(await askedBy(account), 20);
  assert.equal(queue.hasWork(), false);
});

test('a guest’s scan fills in, and its request waits for an account', async () => {
  const [account, { user }] = await people(2);
  const guest = await openPhone({});
  guest.book.ask(user.shareSlug);
  await guest.queue.drain();
  const { person, requestWaiting } = guest.book.find(user.shareSlug);
  assert.deepEqual([person.username, requestWaiting], [user.username, true]);

  await (await guest.restart({ account })).queue.drain();
  assert.equal(await askedBy(account), 1);
});

test('a time-out, a rate limit and a hotel network’s 404 settle nothing', async () => {
  const [account, { user }] = await people(2);
  for (const how of [
    [0, 'timeout'],
    [429, 'rate_limited'],
    [404, 'server_error'],
  ]) {
    const { book, queue } = await openPhone({ account, through: failing(...how) });
    book.ask(user.shareSlug);
    await assert.rejects(queue.drain());
    const { linkGone, requestWaiting } = book.find(user.shareSlug);
    assert.deepEqual([linkGone, requestWaiting], [false, true]);
  }
});

test('a dead link, a friend and a request already sent do not hold up the rest', async () => {
  const [account, friend, asked, fresh] = await people(4);
  await befriend(account, friend);
  await account.post('/friends/requests', { userId: asked.id });
  const { book, queue } = await openPhone({ account });
  for (const { user } of [fresh, friend, asked, account]) book.ask(user.shareSlug);
  book.ask('0000000000');
  await queue.drain();
  assert.equal(await askedBy(account), 2);
  assert.equal(book.find('0000000000').linkGone, true);
  assert.equal(queue.hasWork(), false);
});

test('a note typed, or a scan removed, during a look-up stays that way', async () => {
  const [account, noted, removed] = await people(3);
  const through = (call) => {
    book.amend(book.find(noted.user.shareSlug).id, { note: 'Silver armour' });
    const unwanted = book.find(removed.user.shareSlug);
    if (unwanted) book.remove(unwanted);
    return call();
  };
  const { stash, book, queue } = await openPhone({ account, through });
  book.keep(noted.user.shareSlug);
  book.ask(removed.user.shareSlug);
  await queue.drain();
  assert.deepEqual(
    stash.list('met').map(({ note, person }) => [note, person.id]),
    [['Silver armour', noted.id]]
  );
  assert.equal(await askedBy(account), 0);
});

test('scanning a code again keeps one entry, and only an empty dead one is cleared away', async () => {
  const { stash, book, queue } = await openPhone({});
  const { id } = book.keep('0000000000');
  assert.deepEqual(book.keep('0000000000'), { id, isNew: false });
  const noted = book.keep('1111111111').id;
  book.amend(noted, { note: 'Green cloak' });
  await queue.drain();
  [id, noted].forEach(book.removeIfEmpty);
  assert.deepEqual(
    stash.list('met').map((met) => met.id),
    [noted]
  );
});
