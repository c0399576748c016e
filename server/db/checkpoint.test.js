import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { aProject, push } from '../testing/records.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { SQLITE_FILE } from './openDatabase.js';

test('what is written moves from the log to the database file between requests', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const server = await startTestServer({ env: { DATABASE_URL: '' } });
  t.after(() => server.close());
  const record = aProject();
  const isInFile = async () =>
    (await readFile(path.join(server.env.DATA_DIR, SQLITE_FILE))).includes(record.id);

  const account = await signUp(server);
  await push(account, [{ kind: 'project', record }]);
  assert.equal(await isInFile(), false);
  t.mock.timers.tick(5000);
  await account.get('/me');
  assert.equal(await isInFile(), true);
});
