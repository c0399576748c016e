import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pushBuild, uploadSwatch } from '../testing/profiles.js';
import { aProject, pull, push } from '../testing/records.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

test('a change is tidied and kept, and leaves the link, the plan and the email alone', async () => {
  const account = await signUp(server);
  const { body } = await account.patch('/me', {
    username: ' @Moth_Thimble ',
    displayName: ' Moth\r\n& \u202eThimble\u0007 ',
    bio: 'Wigs\rArmour',
    shareSlug: 'aaaaaaaaaa',
    plan: 'pro',
    email: 'other@example.com',
  });
  const changed = { username: 'moth_thimble', displayName: 'Moth & Thimble', bio: 'Wigs\nArmour' };
  assert.deepEqual(body, { ...account.user, ...changed });
  assert.deepEqual((await account.get('/me')).body, body);
  assert.deepEqual((await account.patch('/me', {})).body, body);
});

test('a bad value is refused with its cause', async () => {
  const account = await signUp(server);
  for (const [changes, cause] of [
    [{ username: 'ab' }, /3 to 20/],
    [{ username: 'moth thimble' }, /letters a to z/],
    [{ displayName: '\u0007 ' }, /needed/],
    [{ bio: 'x'.repeat(161) }, /160/],
    [{ socials: [{ url: 'javascript:alert(1)' }] }, /https link/],
    [{ socials: [{ network: 'x', handle: 'a/../b' }] }, /handle/],
    [{ socials: Array(7).fill({ network: 'x', handle: 'a' }) }, /up to 6/],
  ]) {
    const { status, body } = await account.patch('/me', changes);
    assert.equal(status, 400);
    assert.match(body.message, cause);
  }
});

test('of two people who race for a username, one gets it and the other changes nothing', async () => {
  const racers = [await signUp(server), await signUp(server)];
  const answers = await Promise.all(
    racers.map((racer) => racer.patch('/me', { username: 'wanted', bio: 'New' }))
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  const [winner, loser] = answers[0].status === 200 ? racers : racers.reverse();
  assert.equal((await loser.get('/me')).body.bio, '');
  assert.deepEqual((await loser.get('/usernames/Wanted')).body, { free: false });
  assert.deepEqual((await winner.get('/usernames/wanted')).body, { free: true });
  assert.deepEqual((await loser.get('/usernames/unwanted')).body, { free: true });
});

test("someone else's picture or project cannot be shown, even if it arrives later", async () => {
  const [account, other] = [await signUp(server), await signUp(server)];
  const avatarKey = await uploadSwatch(other, 'teal');
  assert.equal((await account.patch('/me', { avatarKey })).status, 400);
  const theirs = await pushBuild(other, {});
  assert.equal((await account.patch('/me', { showcaseProjectIds: [theirs.id] })).status, 403);

  const [mine, notMine] = [aProject({ character: 'Mine' }), aProject({ character: 'Not mine' })];
  await account.patch('/me', { showcaseProjectIds: [notMine.id, mine.id, mine.id] });
  await push(account, [{ kind: 'project', record: mine }]);
  await push(other, [{ kind: 'project', record: notMine }]);
  const { body } = await server.get(`/u/${account.user.shareSlug}/profile.json`);
  assert.deepEqual(
    body.showcase.map(({ character }) => character),
    ['Mine']
  );
});

test("the user's other devices hear of a new link", async () => {
  const account = await signUp(server);
  const { cursor } = await pull(account);
  await account.post('/me/share-link');
  assert.deepEqual((await pull(account, cursor)).notices, [{ type: 'stale', topics: ['me'] }]);
});
