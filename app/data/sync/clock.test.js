import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CLOCK_TOLERANCE_MS, createClock } from './clock.js';

const DAY = 24 * 60 * 60 * 1000;

function deviceThatIsOffBy(error) {
  let [trueTime, state] = [1000 * DAY, {}];
  const shelf = {
    now: () => new Date(trueTime + error + (state.clockOffset ?? 0)),
    state: () => state,
    setState: (next) => (state = next),
  };
  const clock = createClock(shelf, () => trueTime);
  function ask([there, back]) {
    const askedAt = shelf.now();
    const serverNow = new Date(trueTime + there).toISOString();
    trueTime += there + back;
    clock.correct(serverNow, askedAt);
  }
  return { ask, isChecked: clock.isChecked, error: () => Math.abs(shelf.now() - trueTime) };
}

const clockError = fc.oneof(fc.integer({ min: -5000, max: 5000 }), fc.integer());
const journey = (max) => fc.tuple(fc.nat(max), fc.nat(max));

test('however late an answer is, it never makes the clock more wrong', () => {
  const property = fc.property(clockError, journey(DAY), (error, late) => {
    const device = deviceThatIsOffBy(error);
    device.ask(late);
    assert.ok(device.error() <= Math.abs(error));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('one quick answer leaves any clock checked and nearly right', () => {
  const property = fc.property(clockError, journey(500), (error, quick) => {
    const device = deviceThatIsOffBy(error);
    assert.equal(device.isChecked(), false);
    device.ask(quick);
    assert.ok(device.isChecked() && device.error() <= CLOCK_TOLERANCE_MS + 500);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});
