import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { isIntact, seal, withoutSeals } from './seal.js';

const LOOKALIKES = ['\n', '\u2028', '\ud83e', '{"checksum":1,"v":1,'];
const typed = fc
  .array(fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...LOOKALIKES)))
  .map((parts) => parts.join(''));
const value = fc.record({ notes: typed }, { noNullPrototype: true });

test('the server and a device seal any text alike', () => {
  const property = fc.property(value, (one) => {
    const text = seal(one, crc32);
    assert.equal(text, seal(one));
    assert.ok(isIntact(text));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('taking the seals off leaves what was typed', () => {
  const property = fc.property(fc.array(value), (values) => {
    const lines = withoutSeals(values.map((one) => seal(one)).join(',\n'));
    assert.deepEqual(JSON.parse(`[${lines}]`), values);
  });
  fc.assert(property, { seed: 2, numRuns: 200 });
});
