import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { simulate } from '../testing/simulation/simulate.js';

const server = await startTestServer();
after(() => server.close());

for (const seed of [41, 66, 78, 170, 779, 830, 900, 1751]) {
  test(`three devices on a bad network converge and lose nothing (seed ${seed})`, async () => {
    const { stored, edited } = await simulate(server, seed);
    assert.ok(stored > 0 && edited > 0);
  });
}
