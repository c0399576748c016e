import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fitWithin, MAX_PICTURE_SIDE } from './pictures.js';

test('a camera photo shrinks to 2048 on its long side', () => {
  const size = fitWithin({ width: 3024, height: 4032 }, MAX_PICTURE_SIDE);
  assert.deepEqual(size, { width: 1536, height: 2048 });
});

test('no picture is enlarged, left over the limit or squashed to nothing', () => {
  const side = fc.integer({ min: 1, max: 30_000 });
  const fits = fc.property(side, side, (width, height) => {
    const size = fitWithin({ width, height }, MAX_PICTURE_SIDE);
    const longSide = Math.min(Math.max(width, height), MAX_PICTURE_SIDE);
    assert.equal(Math.max(size.width, size.height), longSide);
    assert.ok(Math.min(size.width, size.height) >= 1);
  });
  fc.assert(fits, { seed: 1 });
});
