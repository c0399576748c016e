import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_FRIENDS } from '../../core/friends/schemas.js';
import { befriend } from '../testing/befriend.js';
import { seedPeople } from '../testing/seedPeople.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { areFriends, friendIdsOf } from './queries.js';

const server = await startTestServer();
after(() => server.close());

const twoPeople = (columns) => Promise.all([signUp(server), signUp(server, columns)]);
const ask = (from, to) => from.post('/friends/requests', { username: to.user.username });
const outcome = ({ status, body }) => [status, body.code];
const idsIn = async (account, list) =>
  (await account.get('/friends')).body[list].map(({ id }) => id);

test('a request by link, once accepted, puts each in the other’s friends', async () => {
  const [a, b] = await twoPeople();
  const { body } = await a.post('/friends/requests', { shareSlug: b.user.shareSlug });
  assert.deepEqual([body.requesterId, body.addresseeId, body.status], [a.id, b.id, 'pending']);
  assert.deepEqual([await idsIn(a, 'outgoing'), await idsIn(b, 'incoming')], [[b.id], [a.id]]);

  assert.equal((await a.post(`/friends/requests/${body.id}/accept`)).status, 404);
  assert.equal((await b.post(`/friends/requests/${body.id}/accept`)).body.status, 'accepted');
  assert.deepEqual([await idsIn(a, 'friends'), await idsIn(b, 'friends')], [[b.id], [a.id]]);
  assert.deepEqual(await friendIdsOf(server.db, b.id), [a.id]);
});

test('a username can be typed with its @ and in any case', async () => {
  const [a] = await twoPeople({ username: 'moth_thimble' });
  assert.equal((await a.post('/friends/requests', { username: ' @Moth_Thimble' })).status, 200);
});

test('requests to yourself, to nobody and to a friend each name their cause', async () => {
  const [a, b] = await twoPeople();
  await befriend(a, b);
  const to = async (whom) => outcome(await a.post('/friends/requests', whom));
  assert.deepEqual(outcome(await ask(a, a)), [400, 'yourself']);
  assert.deepEqual(outcome(await ask(a, b)), [409, 'already_friends']);
  assert.deepEqual(await to({ username: 'nobody_at_all' }), [404, 'person_not_found']);
  assert.deepEqual(await to({ shareSlug: '0000000000' }), [404, 'link_not_found']);
  assert.equal((await to({}))[0], 400);
});

test('of ten racing copies of a request, one counts', async () => {
  const [a, b] = await twoPeople();
  const answers = await Promise.all(Array.from({ length: 10 }, () => ask(a, b)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, ...Array(9).fill(409)]);
  assert.deepEqual(await idsIn(b, 'incoming'), [a.id]);
});

test('two people who ask each other at once become friends', async () => {
  const [a, b] = await twoPeople();
  const answers = await Promise.all([ask(a, b), ask(b, a)]);
  assert.deepEqual(answers.map(({ body }) => body.status).sort(), ['accepted', 'pending']);
  assert.equal(await areFriends(server.db, a.id, b.id), true);
});

test('a declined or cancelled request closes, and either person can ask afresh', async () => {
  const [a, b] = await twoPeople();
  await b.post(`/friends/requests/${(await ask(a, b)).body.id}/decline`);
  assert.deepEqual(await idsIn(a, 'outgoing'), []);

  const { body } = await ask(b, a);
  assert.equal(body.status, 'pending');
  await b.delete(`/friends/requests/${body.id}`);
  const late = await a.post(`/friends/requests/${body.id}/accept`);
  assert.deepEqual(outcome(late), [404, 'request_not_found']);
});

test('removing and blocking both tell the rest of the server', async (t) => {
  const ended = [];
  t.after(server.app.lifecycle.on('friendshipEnded', ({ userIds }) => void ended.push(userIds)));
  const [a, b] = await twoPeople();
  await befriend(a, b);
  await a.delete(`/friends/${b.id}`);
  assert.deepEqual(await idsIn(b, 'friends'), []);
  await befriend(a, b);
  await b.put(`/blocks/${a.id}`);
  assert.deepEqual(await idsIn(a, 'friends'), []);
  assert.deepEqual(ended, [
    [a.id, b.id],
    [b.id, a.id],
  ]);
});

test('a block hides both people from each other until the blocker lifts it', async () => {
  const [a, b] = await twoPeople();
  await a.put(`/blocks/${b.id}`);
  await b.delete(`/blocks/${a.id}`);
  for (const [viewer, { user }] of [
    [a, b],
    [b, a],
  ]) {
    assert.deepEqual((await viewer.get(`/people?q=${user.username}`)).body.people, []);
    const byLink = await viewer.get(`/people/profile?shareSlug=${user.shareSlug}`);
    assert.deepEqual(byLink.body, (await viewer.get('/people/profile?shareSlug=0000000000')).body);
    assert.deepEqual(outcome(await ask(viewer, { user })), [404, 'person_not_found']);
  }
  assert.deepEqual([await idsIn(a, 'blocked'), await idsIn(b, 'blocked')], [[b.id], []]);

  await a.delete(`/blocks/${b.id}`);
  assert.equal((await ask(b, a)).status, 200);
});

test('a request that races a block does not outlive it', async () => {
  const [a, b] = await twoPeople();
  await Promise.all([ask(a, b), b.put(`/blocks/${a.id}`), ask(a, b)]);
  assert.deepEqual(await idsIn(b, 'incoming'), []);
});

test('search matches the start of a username, and reads no wildcards', async () => {
  const viewer = await signUp(server, { username: 'wig_me' });
  for (const username of ['wig_wam', 'wig', 'wigs', 'earwig']) await signUp(server, { username });
  const found = async (q) =>
    (await viewer.get(`/people?${new URLSearchParams({ q })}`)).body.people.map((p) => p.username);
  const [first, ...rest] = await found('@WIG');
  assert.deepEqual([first, rest.sort()], ['wig', ['wig_wam', 'wigs']]);
  assert.deepEqual(await found('wig_'), ['wig_wam']);
  assert.deepEqual(await found('%%'), []);
  assert.equal((await viewer.get('/people?q=w')).status, 400);
});

test('a bio shows by link, to a friend and to whoever is asked, but not by username alone', async () => {
  const [a, b] = await twoPeople({ bio: 'Foam and thread' });
  const profile = async (query) => (await a.get(`/people/profile?${query}`)).body;
  const byName = `username=${b.user.username}`;
  assert.equal((await profile(`shareSlug=${b.user.shareSlug}`)).bio, 'Foam and thread');
  assert.equal((await profile(byName)).bio, '');
  await ask(b, a);
  assert.equal((await profile(byName)).bio, 'Foam and thread');
  await ask(a, b);
  assert.equal((await profile(byName)).bio, 'Foam and thread');
  assert.ok(!JSON.stringify(await profile(byName)).includes(b.user.shareSlug));
});

test('requests and look-ups are limited for each account', async () => {
  const [a, b] = await twoPeople();
  for (const [max, call] of [
    [100, (who) => who.post('/friends/requests', { shareSlug: '0000000000' })],
    [120, (who) => who.get('/people?q=zz')],
    [240, (who) => who.get('/people/profile?shareSlug=0000000000')],
  ]) {
    const answers = await Promise.all(Array.from({ length: max + 1 }, () => call(a)));
    assert.equal(answers.filter(({ status }) => status === 429).length, 1);
    assert.notEqual((await call(b)).status, 429);
  }
});

test('a full list of friends takes no more', async () => {
  const [a, b] = await twoPeople();
  await seedPeople(server.db, MAX_FRIENDS, { friendOf: a.id });
  assert.deepEqual(outcome(await ask(a, b)), [409, 'too_many_friends']);
  const { body } = await ask(b, a);
  const accepted = await a.post(`/friends/requests/${body.id}/accept`);
  assert.deepEqual(outcome(accepted), [409, 'too_many_friends']);
});

test('a deleted account leaves its friends’ lists', async () => {
  const [a, b] = await twoPeople();
  await befriend(a, b);
  await b.delete('/me');
  assert.deepEqual(await idsIn(a, 'friends'), []);
});
