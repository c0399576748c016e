import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { startTestServer } from '../testing/startTestServer.js';
import { PAGE_SIZE } from './listing.js';
import { inDays, seedEvents } from './testing/seedEvents.js';

const server = await startTestServer({ env: { LOG_LEVEL: 'info' } });
after(() => server.close());
beforeEach(() => server.db.deleteFrom('event').execute());

async function listed(query) {
  const { status, body } = await server.get(`/events?${new URLSearchParams(query)}`);
  assert.equal(status, 200, body.message);
  assert.ok(body.items.length <= PAGE_SIZE);
  if (!body.cursor) return body.items;
  return [...body.items, ...(await listed({ ...query, cursor: body.cursor }))];
}
const each = (field, events) => events.map((event) => event[field]);

test('anyone can page through upcoming events by date, as of the device’s today', async () => {
  const later = Array.from({ length: 70 }, (_, n) => ({ startDate: inDays(9 + (n % 4)) }));
  await seedEvents(server.db, [
    ...later,
    { name: 'Over', startDate: inDays(2), endDate: inDays(4) },
    { name: 'Last day', startDate: inDays(-25), endDate: inDays(5) },
  ]);
  const events = await listed({ today: inDays(5) });
  assert.equal(events[0].name, 'Last day');
  assert.equal(new Set(each('id', events)).size, 71);
  assert.deepEqual(each('startDate', events), each('startDate', events).sort());
  assert.equal((await listed({ city: '', lat: '', lng: '' })).length, 72);
});

test('city search ignores case, accents and hyphens, and takes % and _ as text', async () => {
  const villages = Array.from({ length: 25 }, (_, n) => `Hamlet ${n}`);
  const cities = ['São Paulo', 'Saint-Étienne', 'New York', '100%_Town', '東京', ...villages];
  await seedEvents(
    server.db,
    cities.map((city) => ({ city }))
  );
  for (const [city, expected] of [
    [' SAO pau', ['São Paulo']],
    ['saint etienne', ['Saint-Étienne']],
    ['yörk', ['New York']],
    ['%', ['100%_Town']],
    ['_', ['100%_Town']],
    ['n_w', []],
    ['東京', ['東京']],
    ['hamlet', villages],
  ]) {
    assert.deepEqual(each('city', await listed({ city })).sort(), [...expected].sort(), city);
  }
});

test('Near me crosses the date line, and events with no position come last', async () => {
  await seedEvents(server.db, [
    { city: 'Nowhere', startDate: inDays(1) },
    { city: 'Sydney', lat: -33.87, lng: 151.21 },
    { city: 'Apia', lat: -13.83, lng: -171.76 },
  ]);
  const suva = { lat: -18.14, lng: 178.44 };
  const events = await listed(suva);
  assert.deepEqual(each('city', events), ['Apia', 'Sydney', 'Nowhere']);
  assert.ok(Math.abs(events[0].distanceKm - 1150) < 10);
  assert.deepEqual(each('city', await listed({ ...suva, city: 'syd' })), ['Sydney']);
});

test('Near me pages give every event once, nearest first, from anywhere', async () => {
  const within = (max) => fc.integer({ min: -max * 100, max: max * 100 }).map((n) => n / 100);
  const places = (lat, lng, numRuns) =>
    fc.sample(fc.record({ lat: within(lat), lng: within(lng) }), { seed: 6, numRuns });
  const oneHall = Array(40).fill({ lat: 0.1, lng: 0.1 });
  const all = [...places(90, 180, 60), ...places(2, 2, 60), ...oneHall, ...Array(35).fill({})];
  await seedEvents(server.db, all);
  for (const from of [oneHall[0], { lat: 90, lng: 0 }, ...places(89, 179, 4)]) {
    const events = await listed(from);
    assert.deepEqual([events.length, new Set(each('id', events)).size], [all.length, all.length]);
    const distances = each('distanceKm', events).map((km) => km ?? Infinity);
    assert.ok(distances.every((km, n) => n === 0 || km >= distances[n - 1]));
  }
});

test('a position is not logged or cached, and half of one is refused', async () => {
  const { headers } = await server.get('/events?lat=12.3456&lng=65.4321');
  assert.equal(new Headers(headers).get('cache-control'), 'no-store');
  for (const query of ['lat=12.3456', 'lat=91&lng=65.4321', 'lat=x&lng=1', 'cursor=x', 'today=x']) {
    assert.equal((await server.get(`/events?${query}`)).status, 400, query);
  }
  const log = server.lines.join('\n');
  assert.match(log, /"\/events"/);
  assert.doesNotMatch(log, /lat=|12\.3456\b|65\.4321\b/);
});
