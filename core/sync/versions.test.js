import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lockedProjectIds } from './lockedProjects.js';
import { beats, sameVersion, stampAfter } from './versions.js';

const SEEDED = { seed: 1 };
const moment = fc.integer({ min: 0, max: 3 }).map((ms) => new Date(ms));
const version = fc.record({
  record: fc.record({
    title: fc.constantFrom('a', 'b'),
    updatedAt: moment.map((at) => at.toISOString()),
  }),
  deleted: fc.boolean(),
});

test('of two versions, one wins or they are the same', () => {
  const isDecided = (one, other) =>
    [beats(one, other), beats(other, one), sameVersion(one, other)].filter(Boolean).length === 1;
  fc.assert(fc.property(version, version, isDecided), SEEDED);
});

test('an edit is stamped after its base, whatever the clock says', () => {
  const isLater = (base, now) => new Date(stampAfter(base.toISOString(), now)) > base;
  fc.assert(fc.property(moment, moment, isLater), SEEDED);
});

test('the projects that arrived last are locked, and unsent ones count as last', () => {
  const projects = [
    { id: 'unsent', arrival: null },
    { id: 'third', arrival: 3 },
    { id: 'archived', arrival: 1, archived: true },
    { id: 'second', arrival: 2 },
  ];
  assert.deepEqual([...lockedProjectIds(projects, { activeProjects: 1 })], ['third', 'unsent']);
  assert.equal(lockedProjectIds(projects, { activeProjects: Infinity }).size, 0);
});
