import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FREE_LIMITS, SUBSCRIBER_LIMITS } from '../plans.js';
import { readCoordinates, writeCoordinates } from './coordinates.js';
import { fitsGoingLimit } from './plans.js';
import { eventForm } from './schemas.js';

const TODAY = '2027-02-14';

test('coordinates are read as maps and people write them', () => {
  for (const typed of [
    '51.5, -0.125',
    '51.5,-0.125',
    ' (51.5   −0.125) ',
    '51,5 -0,125',
    '51,5; -0,125',
    '51,5, -0,125',
    '51.5° N, 0.125° W',
    'n51.5 w0.125',
    '51.5N0.125W',
    `51°30'00.0"N 0°07'30.0"W`,
    '51° 30′ N, 0° 7.5′ W',
  ]) {
    assert.deepEqual(readCoordinates(typed), { lat: 51.5, lng: -0.125 }, typed);
  }
});

test('coordinates that are partial, ambiguous or off the globe are not guessed at', () => {
  const unclear = ['51.5', '51,5', '48,85,2', 'London', '-51 S, 2 E', '2 E, 51 N', '1 2 3'];
  for (const typed of [...unclear, '91, 0', '0, 181', `51°61' 0°`]) {
    assert.equal(readCoordinates(typed), null, typed);
  }
});

test('any position that the device fills in reads back', () => {
  const upTo = (max) => fc.double({ min: -max, max, noNaN: true });
  const readsBack = fc.property(upTo(90), upTo(180), (lat, lng) => {
    const read = readCoordinates(writeCoordinates({ lat, lng }));
    return Math.abs(read.lat - lat) < 1e-4 && Math.abs(read.lng - lng) < 1e-4;
  });
  fc.assert(readsBack, { seed: 6 });
});

test('the form puts each problem beside its field', () => {
  const typed = { name: 'Con', venue: 'Hall', city: 'Leeds', country: 'UK', coordinates: '' };
  const read = (fields) => eventForm(TODAY).safeParse({ ...typed, startDate: TODAY, ...fields });
  for (const [fields, field, message] of [
    [{ name: ' ' }, 'name', /needed/],
    [{ startDate: null }, 'startDate', /Pick the day/],
    [{ startDate: '2027-02-13' }, 'startDate', /already over/],
    [{ startDate: '2072-02-14' }, 'startDate', /years away/],
    [{ endDate: '2027-02-13' }, 'endDate', /before the first/],
    [{ endDate: '2027-03-17' }, 'endDate', /31 days/],
    [{ coordinates: 'Leeds' }, 'coordinates', /latitude/],
  ]) {
    const [issue] = read(fields).error.issues;
    assert.deepEqual(issue.path, [field]);
    assert.match(issue.message, message);
  }
  assert.equal(read({ startDate: '2027-02-12', endDate: TODAY }).success, true);
  assert.equal(read({ coordinates: '53,8 -1,55' }).data.lng, -1.55);
});

test('the free plan has room for five upcoming events, and past ones do not count', () => {
  const plan = (id, endDate = TODAY) => ({ id, going: true, event: { endDate } });
  const five = [1, 2, 3, 4, 5].map((id) => plan(id));
  const fits = (one, plans, limits = FREE_LIMITS) => fitsGoingLimit(one, plans, limits, TODAY);
  assert.equal(fits(plan(6), five), false);
  assert.equal(fits(plan(5), five), true);
  assert.equal(fits(plan(6), five, SUBSCRIBER_LIMITS), true);
  assert.equal(fits(plan(6), [plan(1, '2027-02-13'), ...five.slice(1)]), true);
});
