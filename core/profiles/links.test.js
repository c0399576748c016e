import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { profileLink, readProfileLink, SLUG_PATTERN } from './links.js';

const HOME = 'https://planner.example';
const SLUG = 'k7m2x9qd01';
const SEEDED = { seed: 5, numRuns: 500 };
const read = (text) => readProfileLink(text, [HOME, null]);

test('a link reads back as its slug', () => {
  const slugs = fc.stringMatching(SLUG_PATTERN);
  fc.assert(
    fc.property(slugs, (shareSlug) =>
      assert.deepEqual(read(profileLink(HOME, shareSlug)), { shareSlug })
    ),
    SEEDED
  );
});

test('a link is found as people paste and type it', () => {
  for (const text of [
    `planner.example/u/${SLUG}`,
    `プロフィールはこちら→${HOME}/u/${SLUG}。`,
    `Find me:${HOME}/u/${SLUG}🧵`,
    `HTTPS://PLANNER.EXAMPLE/U/${SLUG.toUpperCase()}`,
    `${HOME}/u/${SLUG}/?igshid=1#top`,
    `${HOME}/app/u/${SLUG}`,
    `Find me here:\n(${HOME}/u/${SLUG}).`,
    'planner.example/u/k7m2x9qdOl',
  ]) {
    assert.deepEqual(read(text), { shareSlug: SLUG }, text);
  }
});

test("another site's link is foreign, however much it looks like ours", () => {
  for (const text of [
    `https://other.example/u/${SLUG}`,
    `https://planner.example.other.example/u/${SLUG}`,
    `https://planner.example@other.example/u/${SLUG}`,
    `https://other.example/planner.example/u/${SLUG}`,
    `https://other.example/?next=${HOME}/u/${SLUG}`,
    `https://planner.example:8443/u/${SLUG}`,
    `${HOME}/u/${SLUG}x`,
    'WIFI:S:hall;T:WPA;P:secret;;',
    '',
  ]) {
    assert.deepEqual(read(text), { foreign: text });
  }
});

test('any text gives a well-formed slug or a bounded foreign text', () => {
  const pieces = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(HOME, '/u/', SLUG, ' ', '?')
  );
  fc.assert(
    fc.property(fc.array(pieces), (parts) => {
      const { shareSlug, foreign } = read(parts.join(''));
      return shareSlug ? SLUG_PATTERN.test(shareSlug) : typeof foreign === 'string';
    }),
    SEEDED
  );
  assert.equal(read('a'.repeat(1_000_000)).foreign.length, 7089);
});
