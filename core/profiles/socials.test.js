import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { socialSchema } from './schemas.js';
import { describeSocial, NETWORKS, readSocial, WEBSITE } from './socials.js';

const SEEDED = { seed: 5, numRuns: 500 };

test('a name, an @name and a pasted address give the same social', () => {
  for (const typed of [
    'moth.thimble',
    ' @moth.thimble ',
    'instagram.com/moth.thimble',
    'https://www.instagram.com/moth.thimble/?igsh=MWx5',
  ]) {
    const social = { network: 'instagram', handle: 'moth.thimble' };
    assert.deepEqual(readSocial(typed, 'instagram'), { social }, typed);
  }
});

test('an address names its own network', () => {
  for (const [typed, network, handle] of [
    ['https://www.tiktok.com/@moth?lang=en', 'tiktok', 'moth'],
    ['https://mobile.twitter.com/Moth', 'x', 'Moth'],
    ['bsky.app/profile/moth.example', 'bluesky', 'moth.example'],
    ['https://www.patreon.com/c/moth', 'patreon', 'moth'],
  ]) {
    assert.deepEqual(readSocial(typed, 'instagram'), { social: { network, handle } });
  }
  assert.equal(readSocial('@moth', 'bluesky').social.handle, 'moth.bsky.social');
});

test('an address that is not a plain profile is kept whole, as https', () => {
  for (const address of [
    'moth.example',
    'facebook.com/profile.php?id=12',
    'youtube.com/channel/UC1',
  ]) {
    assert.deepEqual(readSocial(`http://${address}`, WEBSITE), {
      social: { url: `https://${address}` },
    });
  }
});

test('what cannot be a social gets its cause', () => {
  assert.equal(readSocial(' ', 'x').code, 'blank');
  assert.match(readSocial('moth & thimble', 'tiktok').message, /A name on TikTok/);
  for (const typed of ['moth', 'javascript:alert(1)//a.b', 'https://a.example@b.example/']) {
    assert.equal(readSocial(typed, WEBSITE).code, 'website', typed);
  }
});

test('whatever is read is accepted by the server, and leads to an https address', () => {
  const pieces = fc.oneof(
    fc.string({ maxLength: 4 }),
    fc.constantFrom('@', '/', 'x.com/', 'a.b', '月')
  );
  const networks = fc.constantFrom(WEBSITE, ...Object.keys(NETWORKS));
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 4 }), networks, (parts, network) => {
      const { social, message } = readSocial(parts.join(''), network);
      if (!social) return assert.ok(message);
      assert.deepEqual(socialSchema.parse(social), social);
      assert.match(describeSocial(social).url, /^https:\/\/\S+$/);
    }),
    SEEDED
  );
});
