import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createAchievements } from './achievements.js';
import { perProject } from './perProject.js';
import { createStash } from './stash/createStash.js';
import { createMemoryStorage } from './testing/memoryStorage.js';

const NOW = new Date(2027, 0, 10, 12);

async function launch(storage = createMemoryStorage()) {
  const stash = createStash({ storage });
  await stash.open();
  const achievements = createAchievements(stash);
  const unlock = async () => (await achievements.unlockEarned(NOW)).map(({ code }) => code);
  return { storage, stash, unlock };
}

function addBuild(stash) {
  const project = { id: randomUUID(), character: 'Paper Knight', currency: 'USD' };
  const task = (title) => ({ id: randomUUID(), projectId: project.id, title });
  const tasks = [task('Helmet'), task('Cape')];
  stash.save([
    { kind: 'project', record: project },
    ...tasks.map((record) => ({ kind: 'task', record })),
  ]);
  return tasks;
}

const finish = (stash, task) =>
  stash.save([
    { kind: 'task', record: { ...task, status: 'done', completedAt: NOW.toISOString() } },
  ]);

test('an achievement unlocks once, and outlasts an undo and a restart', async () => {
  const { storage, stash, unlock } = await launch();
  const [helmet] = addBuild(stash);
  assert.deepEqual(await unlock(), ['episode_one']);

  const finished = finish(stash, helmet);
  assert.deepEqual((await Promise.all([unlock(), unlock()])).flat(), ['first_stitch']);
  await finished.undo().written;

  const restarted = await launch(storage);
  finish(restarted.stash, helmet);
  assert.deepEqual(await restarted.unlock(), []);
  assert.equal(restarted.stash.get('achievement', 'first_stitch').unlockedAt, NOW.toISOString());
});

test('an edit is worked out again for its own project alone', async () => {
  const { stash } = await launch();
  const [[helmet]] = [addBuild(stash), addBuild(stash), addBuild(stash)];
  const workedOn = [];
  const all = perProject(stash, (project) => workedOn.push(project.id));
  await all();
  finish(stash, helmet);
  assert.equal((await all()).length, 3);
  assert.deepEqual(workedOn.slice(3), [helmet.projectId]);
});
