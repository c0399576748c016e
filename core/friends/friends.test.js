import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { EMPTY_CIRCLE, moveInCircle, peopleMatching, standingWith } from './circle.js';
import { meetingState } from './meetings.js';
import { createScanLatch, OUT_OF_SIGHT_MS } from './scanLatch.js';

const SEEDED = { seed: 5 };

test('codes that stay in view count once each, however their frames interleave', () => {
  const frames = fc.array(fc.uniqueArray(fc.constantFrom('a', 'b', 'c'), { minLength: 3 }), {
    minLength: 1,
  });
  const gap = fc.integer({ min: 0, max: OUT_OF_SIGHT_MS - 1 });
  const property = fc.property(frames, gap, (views, ms) => {
    const isNew = createScanLatch();
    const counted = views.flatMap((codes, n) => codes.filter((code) => isNew(code, n * ms)));
    assert.deepEqual(counted.sort(), ['a', 'b', 'c']);
  });
  fc.assert(property, SEEDED);
});

test('a code counts again after being out of sight', () => {
  const isNew = createScanLatch();
  assert.deepEqual(
    [0, 100, 100 + OUT_OF_SIGHT_MS].map((at) => isNew('a', at)),
    [true, false, true]
  );
});

test('a person stands only where they were last moved', () => {
  const move = fc.tuple(
    fc.constantFrom('x', 'y'),
    fc.constantFrom('none', ...Object.keys(EMPTY_CIRCLE))
  );
  const property = fc.property(fc.array(move), (moves) => {
    const circle = moves.reduce((now, [id, list]) => moveInCircle(now, { id }, list), EMPTY_CIRCLE);
    const last = [...new Map(moves)];
    for (const [id, list] of last) assert.equal(standingWith(circle, 'me', id), list);
    const tied = last.filter(([, list]) => list !== 'none');
    assert.equal(Object.values(circle).flat().length, tied.length);
  });
  fc.assert(property, SEEDED);
});

test('a waiting request shows only where it could still change something', () => {
  const person = { id: 'x' };
  const waiting = { person, requestWaiting: true };
  const within = (list) => moveInCircle(EMPTY_CIRCLE, person, list);
  assert.equal(meetingState(waiting, EMPTY_CIRCLE, undefined), 'needsAccount');
  assert.equal(meetingState(waiting, within('incoming'), 'me'), 'queued');
  assert.equal(meetingState(waiting, within('friends'), 'me'), 'friends');
  assert.equal(meetingState({ person: null, linkGone: true }, EMPTY_CIRCLE, 'me'), 'gone');
  assert.equal(meetingState({ person, linkGone: true }, EMPTY_CIRCLE, 'me'), 'none');
});

test('friends are found by any part of either name, in any case', () => {
  const people = [{ username: 'moth_thimble', displayName: 'Élise' }];
  for (const typed of [' @MOTH', 'thim', 'éli'])
    assert.equal(peopleMatching(people, typed).length, 1);
  assert.deepEqual(peopleMatching(people, 'koi'), []);
});
