import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ORIGINAL_GRACE_MS, sweepFolder, thumbNameOf } from './pictureSweep.js';

const START = Date.parse('2027-01-10T12:00:00Z');

function deviceWith(names, marks = null) {
  const files = new Set(names);
  const sweep = (elapsedMs, inUse) =>
    sweepFolder({
      folder: { keys: async () => [...files], remove: async (name) => files.delete(name) },
      keyValue: { getItem: async () => marks, setItem: async (_, text) => (marks = text) },
      marksKey: 'marks',
      graceMs: ORIGINAL_GRACE_MS,
      inUse: new Set(inUse),
      now: new Date(START + elapsedMs),
    });
  return { sweep, left: () => [...files] };
}

test('an unused picture and its thumbnail go only after the grace period', async () => {
  const device = deviceWith(['cover', thumbNameOf('cover'), 'stray', thumbNameOf('stray')]);
  await device.sweep(0, ['cover']);
  await device.sweep(ORIGINAL_GRACE_MS - 1, ['cover']);
  assert.equal(device.left().length, 4);
  await device.sweep(ORIGINAL_GRACE_MS, ['cover']);
  assert.deepEqual(device.left(), ['cover', thumbNameOf('cover')]);
});

test('a picture that comes back into use starts its grace period again', async () => {
  const device = deviceWith(['wig']);
  await device.sweep(0, []);
  await device.sweep(1, ['wig']);
  await device.sweep(ORIGINAL_GRACE_MS * 2, []);
  assert.deepEqual(device.left(), ['wig']);
});

test('damaged marks remove nothing', async () => {
  for (const marks of ['{"wig":', '{"wig":"0"}', '[]']) {
    const device = deviceWith(['wig'], marks);
    await device.sweep(0, []);
    assert.deepEqual(device.left(), ['wig']);
  }
});
