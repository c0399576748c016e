import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { simulate } from '../testing/simulation/simulate.js';

const server = await startTestServer();
after(() => server.close());

// Each of these seeds has found a fault: late requests, tied stamps, clocks a year ahead.
for (const seed of [41, 66, 78, 170, 779, 830, 888, 889, 900]) {
  test(`three devices on a bad network converge and lose nothing (seed ${seed})`, async () => {
    const { stored, edited } = await simulate(server, seed);
    assert.ok(stored > 0 && edited > 0);
  });
}
