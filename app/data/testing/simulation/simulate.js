import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { KINDS } from '../../../../core/records/kinds.js';
import { grantAccess, revokeAccess } from '../../../../server/sync/members.js';
import { pull } from '../../../../server/testing/records.js';
import { signUp } from '../../../../server/testing/signUp.js';
import { keyOf } from '../../stash/format.js';
import { createTestDevice } from '../testDevice.js';
import { makeEdit, markOf } from './edits.js';
import { createBadNetwork } from './network.js';

const STEPS = 400;
const HOUR = 60 * 60 * 1000;
const CLOCK_ERRORS = [0, 0, HOUR, -HOUR, 400 * 24 * HOUR, -400 * 24 * HOUR];

function createChance(seed) {
  const draws = (arbitrary) =>
    fc.sample(fc.infiniteStream(fc.noBias(arbitrary)), { seed, numRuns: 1 })[0];
  const [numbers, ids] = [draws(fc.nat(999_999)), draws(fc.uuid({ version: 4 }))];
  const below = (limit) => numbers.next().value % limit;
  return {
    below,
    of: (odds) => below(1000) < odds * 1000,
    pick: (choices) => choices[below(choices.length)],
    id: () => ids.next().value,
  };
}

// The device sends what it has without pulling first, and is paused before it starts to listen.
function openBriefly({ engine }) {
  engine.start();
  engine.pause();
}

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

function assertConverged(device, changes) {
  for (const kind of KINDS) {
    const live = changes.filter(
      (change) => change.kind === kind && !change.deleted && !change.gone
    );
    assert.deepEqual(byId(device.stash.list(kind)), byId(live.map(({ record }) => record)));
  }
}

// Stricter than "a later edit won": that edit's author must have seen this one.
function fateOf(edit, edits, stored) {
  const { device, kind, key, mark } = edit;
  const isShared = kind === 'project' || kind === 'task';
  const pages = isShared ? [...stored.values()] : [stored.get(device.account.id)];
  const isIt = (version) => keyOf(version.kind, version.record.id) === key;
  const final = pages.flat().find((change) => isIt(change) && !change.gone);
  const finalMark = final
    ? markOf({ ...final, deleted: final.deleted && !final.withProject })
    : 'deleted';
  if (finalMark === mark) return 'stored';
  if (edits.some((later) => later.key === key && later.madeOn === mark)) return 'edited';
  // Deletions of one record are all the same edit, so one report covers them.
  const authors = edits.filter((same) => same.key === key && same.mark === mark);
  const notes = authors.flatMap((author) => author.device.stash.notes());
  if (notes.some((note) => isIt(note) && markOf(note) === mark)) return 'reported';
  return assert.fail(`${key}: the edit "${mark}" was lost without a word`);
}

async function createWorld(server, chance) {
  const owner = await signUp(server, { plan: chance.pick(['free', 'pro']) });
  const friend = await signUp(server);
  const devices = [];
  for (const account of [owner, owner, friend]) {
    devices.push(await createTestDevice(server, account, { newId: chance.id }));
  }
  const [phone] = devices;
  for (let count = chance.pick([2, 2, 9]); count > 0; count--) {
    phone.save('project', { character: 'Frieren', currency: 'USD' });
  }
  const sharedIds = phone.stash
    .list('project')
    .slice(0, 2)
    .map(({ id }) => id);
  const setAccess = (change, projectId) =>
    server.db
      .transaction()
      .execute((trx) => change(trx, { ownerId: owner.id, userId: friend.id, projectId }));
  await phone.syncNow();
  for (const projectId of sharedIds) await setAccess(grantAccess, projectId);
  for (const device of devices) await device.syncNow();
  const changeAccess = () =>
    setAccess(chance.pick([grantAccess, revokeAccess]), chance.pick(sharedIds));
  return { accounts: [owner, friend], devices, changeAccess };
}

/**
 * Two of an owner's devices and a collaborator's edit at random over a bad network. Throws unless
 * they converge and every edit is accounted for, and returns how many edits met each fate.
 */
export async function simulate(server, seed) {
  const chance = createChance(seed);
  const network = createBadNetwork(chance);
  const { accounts, devices, changeAccess } = await createWorld(server, chance);
  const edits = [];
  const events = [
    [50, network.step],
    [24, (device) => edits.push(makeEdit(device, chance))],
    [12, (device) => void device.syncNow()],
    [4, openBriefly],
    [4, (device) => (device.link = chance.of(0.35) ? network.down : network.link)],
    [2, (device) => (device.clockError = chance.pick(CLOCK_ERRORS))],
    [2, (device) => device.restart()],
    [2, changeAccess],
  ].flatMap(([weight, event]) => Array(weight).fill(event));

  for (const device of devices) device.link = network.link;
  for (let step = 0; step < STEPS; step++) {
    server.clock.advance(chance.below(3000));
    await chance.pick(events)(chance.pick(devices));
    await settle();
  }

  for (const device of devices) device.link = network.down;
  while (!network.isQuiet()) {
    await network.step();
    await settle();
  }
  for (const device of devices) device.mend();
  for (const device of [...devices, ...devices]) assert.ok(await device.syncNow());

  const stored = new Map();
  for (const account of accounts) stored.set(account.id, (await pull(account)).changes);
  for (const device of devices) {
    await device.restart();
    assert.equal(device.stash.shelf().views.unsent.size, 0);
    assertConverged(device, stored.get(device.account.id));
  }
  const made = edits.filter(Boolean);
  const fates = { stored: 0, edited: 0, reported: 0 };
  for (const edit of made) fates[fateOf(edit, made, stored)] += 1;
  return fates;
}
