import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import ICAL from 'ical.js';
import sharp from 'sharp';
import { pushBuild, signUpWithProfile, uploadSwatch } from '../testing/profiles.js';
import { aPlan, editOf, push } from '../testing/records.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const ENDINGS = ['', '/profile.json', '/contact.vcf', '/preview.jpg'];
const bodyAt = async (path) => (await server.get(path)).body;
const readCard = async (path) =>
  new ICAL.Component(ICAL.parse(await bodyAt(`${path}/contact.vcf`)));

async function everythingAt(path) {
  const [page, json, card, picture] = await Promise.all(
    ENDINGS.map((ending) => bodyAt(path + ending))
  );
  return { page, json, picture, card: card.replace(/^REV:.*$/m, '') };
}

async function answersAt(path, keys) {
  const endings = [...ENDINGS, ...keys.map((key) => `/pictures/${key}`)];
  const answers = await Promise.all(endings.map((ending) => server.get(path + ending)));
  return answers.map(({ status, headers, body }) => {
    const steady = [...headers].filter(([name]) => name !== 'date');
    return { status, headers: steady, body };
  });
}

test('the page shows the profile to anyone, and can run nothing', async () => {
  const build = { character: 'Moon Archer', series: 'Starfall Saga', done: 1, total: 4 };
  const { path, user } = await signUpWithProfile(server, { builds: [build] });
  const { status, headers, body } = await server.get(path);
  assert.equal(status, 200);
  for (const part of [
    'Moth &amp; Thimble',
    'href="https://instagram.com/moth.thimble"',
    'Starfall Saga',
    '25% done',
    'Add friend',
    `href="/app${path}"`,
    `href="cosplayplanner:/${path}"`,
    `property="og:image" content="${user.shareUrl}/preview.jpg"`,
  ]) {
    assert.ok(body.includes(part), part);
  }
  assert.match(headers.get('content-security-policy'), /^default-src 'none'; style-src 'sha256-/);
  assert.doesNotMatch(headers.get('content-security-policy'), /script|unsafe/);
  assert.match(headers.get('x-robots-tag'), /noindex/);
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
  assert.equal(await bodyAt(`/u/${user.shareSlug.toUpperCase()}/`), body);

  const { format, width, height } = await sharp(await bodyAt(`${path}/preview.jpg`)).metadata();
  assert.deepEqual([format, width, height], ['jpeg', 1200, 630]);
});

test('nothing private is in the page, the picture or the contact card', async () => {
  const owner = await signUpWithProfile(server, { builds: [{ total: 0 }] });
  const [shown] = owner.projects;
  const before = await everythingAt(owner.path);

  const taskImage = await uploadSwatch(owner, 'gold');
  const task = {
    title: 'Secret',
    notes: 'Secret',
    cost: '19.15',
    imageKeys: [taskImage],
    projectId: shown.id,
  };
  const hidden = await pushBuild(owner, {
    character: 'Secret',
    coverKey: await uploadSwatch(owner, 'navy'),
    total: 2,
    task,
  });
  const results = await push(owner, [
    editOf('project', shown, { budget: '4321', deadline: '2099-01-02' }),
    { kind: 'eventPlan', record: aPlan({ projectIds: [shown.id] }) },
  ]);
  assert.deepEqual(
    results.map(({ status }) => status),
    [200, 200]
  );
  const friend = await signUp(server);
  await friend.post('/friends/requests', { username: owner.user.username });
  assert.equal(
    (await owner.post('/friends/requests', { username: friend.user.username })).body.status,
    'accepted'
  );
  const secrets = {
    email: 'secret@example.com',
    plan: 'pro',
    planExpiresAt: '2099-01-01T00:00:00Z',
  };
  await server.db.updateTable('user').set(secrets).where('id', '=', owner.id).execute();

  // Every private fact has changed and no byte of any answer has, so none holds one.
  assert.deepEqual(await everythingAt(owner.path), before);
  for (const key of [taskImage, hidden.coverKey]) {
    assert.equal((await server.get(`${owner.path}/pictures/${key}`)).status, 404);
  }
});

test('markup, emoji, right-to-left and Japanese text stay text', async () => {
  const name = '</title><b x="\'">&amp;{{bio}} 🧵 مرحبا 月の射手';
  const bio = `${name}\r\nEND:VCARD\rTEL:1;2,3\\n`;
  const url = 'https://moth.example/"><b>🧵月';
  const { path } = await signUpWithProfile(server, {
    displayName: name,
    bio,
    socials: [{ url }],
    builds: [{ character: name, series: name }],
  });

  const page = await bodyAt(path);
  const escaped = '&lt;/title&gt;&lt;b x=&quot;&#39;&quot;&gt;&amp;amp;{{bio}} 🧵 مرحبا 月の射手';
  assert.equal(page.split(escaped).length, page.split('月の射手').length);
  assert.ok(page.includes(`<h1 dir="auto">${escaped}</h1>`));
  assert.ok(!page.includes('"><b>🧵'));

  const card = await readCard(path);
  // ical.js leaves in the backslash that vCard 3 puts before a semicolon.
  const textOf = (property) => card.getFirstPropertyValue(property).replaceAll('\\;', ';');
  assert.equal(textOf('fn'), name);
  assert.equal(textOf('note'), `${name}\nEND:VCARD\nTEL:1;2,3\\n`);
  assert.equal(card.getAllProperties('url').at(-1).getFirstValue(), url);
  assert.equal(card.hasProperty('tel'), false);
  assert.equal((await server.get(`${path}/preview.jpg`)).status, 200);
});

test('the contact card carries the link, the socials and the avatar', async () => {
  const { path, user } = await signUpWithProfile(server);
  const card = await readCard(path);
  assert.deepEqual(
    card.getAllProperties('url').map((property) => property.getFirstValue()),
    [user.shareUrl, 'https://instagram.com/moth.thimble', 'https://moth.example/shop']
  );
  const photo = Buffer.from(card.getFirstPropertyValue('photo').value, 'base64');
  assert.deepEqual(photo, await bodyAt(`${path}/pictures/${user.avatarKey}`));
});

for (const [ended, end] of [
  ['reset', (owner) => owner.post('/me/share-link')],
  ['turned off', (owner) => owner.delete('/me/share-link')],
  ['of a deleted account', (owner) => owner.delete('/me')],
]) {
  test(`a link ${ended} looks like one that never existed, pictures included`, async () => {
    const owner = await signUpWithProfile(server, { builds: [{}] });
    const keys = [owner.user.avatarKey, owner.projects[0].coverKey];
    assert.ok((await answersAt(owner.path, keys)).every(({ status }) => status === 200));

    await end(owner);
    const answers = await answersAt(owner.path, keys);
    assert.ok(answers.every(({ status }) => status === 404));
    assert.deepEqual(answers, await answersAt('/u/0000000000', keys));
    assert.deepEqual(answers, await answersAt('/u/not-a-slug', keys));
  });
}

test('a link can be made again after it was off', async () => {
  const owner = await signUpWithProfile(server);
  assert.equal((await owner.delete('/me/share-link')).body.shareUrl, null);
  const { shareSlug } = (await owner.post('/me/share-link')).body;
  assert.notEqual(shareSlug, owner.user.shareSlug);
  assert.equal((await bodyAt(`/u/${shareSlug}/profile.json`)).id, owner.id);
});

test('a build that is hidden or deleted takes its cover with it', async () => {
  const owner = await signUpWithProfile(server, { builds: [{}, {}] });
  const [hidden, deleted] = owner.projects;
  await owner.patch('/me', { showcaseProjectIds: [deleted.id] });
  await push(owner, [editOf('project', deleted, {}, { deleted: true })]);
  assert.deepEqual((await bodyAt(`${owner.path}/profile.json`)).showcase, []);
  for (const { coverKey } of [hidden, deleted]) {
    assert.equal((await server.get(`${owner.path}/pictures/${coverKey}`)).status, 404);
  }
});

test('the fullest profile stays under 14 KB compressed', async () => {
  let count = 0;
  // Kanji that never repeat, which is as badly as text can compress.
  const kanji = (length) =>
    Array.from({ length }, () => String.fromCodePoint(0x4e00 + ((count++ * 7919) % 20_000))).join(
      ''
    );
  const six = (make) => Array.from({ length: 6 }, make);
  const { path } = await signUpWithProfile(server, {
    displayName: kanji(50),
    bio: kanji(160),
    socials: six(() => ({ url: `https://a.example/${kanji(182)}` })),
    builds: six(() => ({ character: kanji(80), series: kanji(80) })),
  });
  assert.ok(gzipSync(await bodyAt(path), { level: 3 }).length <= 14_000);
  assert.equal((await server.get(`${path}/preview.jpg`)).status, 200);
});
