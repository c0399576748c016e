import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import crc32 from 'crc-32';
import { z } from 'zod';
import { RECORD_SCHEMAS } from '../../../core/records/kinds.js';
import { RECORD_SCHEMAS_EDITION, seal } from '../../../core/records/seal.js';
import { decode, keyOf } from './format.js';

const record = RECORD_SCHEMAS.task.parse({
  id: randomUUID(),
  projectId: randomUUID(),
  title: 'Crêpe, 3 m 🧵',
  cost: '12.50',
  updatedAt: '2030-01-01T00:00:00.000Z',
});
const key = keyOf('task', record.id);
const entry = { kind: 'task', record, deleted: false };

test('the edition is that of the record schemas as they are now', () => {
  const shapes = z.toJSONSchema(z.object(RECORD_SCHEMAS), { io: 'input', unrepresentable: 'any' });
  const edition = crc32.str(JSON.stringify(shapes));
  assert.equal(RECORD_SCHEMAS_EDITION, edition, `Set RECORD_SCHEMAS_EDITION to ${edition}.`);
});

test('an entry reads the same with its checksum as through its schema', () => {
  for (const value of [entry, { ...entry, unsent: { baseUpdatedAt: null, onServer: null } }]) {
    assert.deepEqual(decode(key, seal(value)), value);
    assert.deepEqual(decode(key, JSON.stringify({ v: 1, ...value })), value);
  }
});

test('a text that has changed since it was stored must pass its schema', () => {
  assert.equal(decode(key, seal(entry).replace('12.50', '12.5O')), undefined);
  assert.equal(decode(key, seal(entry).replace('12.50', '13.50')).record.cost, '13.50');
});

test('an intact entry under a key of another kind is refused', () => {
  assert.equal(decode(keyOf('project', record.id), seal(entry)), undefined);
});
