import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { importFromSubjects } from './subjects.js';
import { projectEdit, pushEdits, taskEdit } from './testing/edits.js';
import { pull } from './testing/records.js';
import { signUp } from './testing/signUp.js';
import { startTestServer } from './testing/startTestServer.js';

const routes = new Map();
const server = await startTestServer({
  onRoute(route) {
    const methods = [route.method].flat().filter((method) => method !== 'HEAD');
    for (const method of methods) routes.set(`${method} ${route.url}`, route);
  },
});
after(() => server.close());

const subjects = await importFromSubjects('access.cases.js');
const cases = Object.assign({}, ...subjects.map(([, { accessCases }]) => accessCases));

async function setScene() {
  const [owner, stranger] = [
    await signUp(server, { plan: 'pro' }),
    await signUp(server, { plan: 'pro' }),
  ];
  const project = projectEdit({ budget: '7531.97' });
  const task = taskEdit(project, { notes: randomUUID(), cost: '8642.13' });
  await pushEdits(owner, project, task);
  return { server, owner, stranger, project: project.record, task: task.record };
}

async function belongingsOf(owner) {
  return { user: (await owner.get('/me')).body, records: (await pull(owner)).changes };
}

function assertKeepsSecrets({ body }, { owner, project, task }, request) {
  const { email, shareSlug } = owner.user;
  const secrets = [email, owner.token, task.notes, task.cost, project.budget];
  if (!JSON.stringify(request).includes(shareSlug)) secrets.push(shareSlug);
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  assert.deepEqual(
    secrets.filter((secret) => text.includes(secret)),
    []
  );
}

test('every route has an access case, and every case has a route', () => {
  const uncovered = [...routes.keys()].filter((name) => !cases[name]);
  const leftOver = Object.keys(cases).filter((name) => !routes.has(name));
  assert.deepEqual({ uncovered, leftOver }, { uncovered: [], leftOver: [] });
});

test('only routes whose cases say so are public', () => {
  const unlisted = [...routes].filter(
    ([name, { config }]) => config?.public && !cases[name]?.public
  );
  assert.deepEqual(
    unlisted.map(([name]) => name),
    []
  );
});

for (const [name, accessCase] of Object.entries(cases)) {
  test(`${name} gives nobody and a stranger nothing of the owner's`, async () => {
    const scene = await setScene();
    const [method, pattern] = name.split(' ');
    const request = { url: pattern, ...(await accessCase.request?.(scene)) };
    const send = (token) => server.call(method, request.url, { body: request.body, token });
    const before = await belongingsOf(scene.owner);

    const asNobody = await send();
    const asStranger = await send(scene.stranger.token);

    if (accessCase.public) assert.ok(asNobody.status < 500 && asStranger.status < 500);
    else {
      assert.equal(asNobody.status, 401);
      assert.equal((await send('not-a-real-token')).status, 401);
      assert.equal(asStranger.status, accessCase.stranger, JSON.stringify(asStranger.body));
    }
    assertKeepsSecrets(asNobody, scene, request);
    assertKeepsSecrets(asStranger, scene, request);
    assert.deepEqual(await belongingsOf(scene.owner), before);
  });
}
