import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addToProject } from '../testing/crew.js';
import { changed, deletion, projectEdit, pushEdits, taskEdit } from '../testing/edits.js';
import { pull } from '../testing/records.js';
import { signInAgain, signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { until } from '../testing/until.js';

const server = await startTestServer();
after(() => server.close());

test('a new collaborator gets nothing of a task that was deleted, unless it is restored', async () => {
  const [owner, friend] = [await signUp(server, { plan: 'pro' }), await signUp(server)];
  const project = projectEdit();
  const task = taskEdit(project, { notes: 'Her surprise present' });
  await pushEdits(owner, project, task, deletion(task));
  await addToProject(owner, project.record.id, [friend]);
  const kinds = async () => (await pull(friend)).changes.map(({ kind }) => kind);
  assert.deepEqual(await kinds(), ['project']);
  await pushEdits(owner, changed(task));
  assert.deepEqual(await kinds(), ['project', 'task']);
});

test('a request that was waiting when its token was revoked hears of no later edit', async () => {
  const account = await signUp(server);
  const leaving = await signInAgain(server, account.id);
  const waiting = leaving.get('/sync?wait=50');
  await until(() => server.app.waker.countWaiting() === 1);
  await leaving.post('/auth/sign-out');
  await pushEdits(account, projectEdit());
  assert.equal((await waiting).status, 401);
});
