import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { summarize } from '../progress.js';
import { copyBuild } from './copies.js';
import { projectAsTyped, projectForm, taskAsTyped, taskForm } from './forms.js';
import { starterTasks } from './starters.js';
import { aBuild, anyBuild, SEEDED, titlesOf } from './testing/builds.js';

const DOLLARS = { currency: 'USD', locale: 'en-US' };

test('a duplicate has the same forecast, with nothing spent, done or due', () => {
  const isFresh = fc.property(anyBuild, (build) => {
    const { project, tasks } = copyBuild(build, 'Again', randomUUID);
    const { spent, done, forecast } = summarize(tasks);
    assert.deepEqual([spent, done, forecast], [0, 0, summarize(build.tasks).forecast]);
    assert.ok(tasks.every((task) => task.projectId === project.id && !task.dueDate));
    assert.equal(new Set([...tasks, ...build.tasks].map(({ id }) => id)).size, tasks.length * 2);
  });
  fc.assert(isFresh, SEEDED);
});

test('a starter checklist leaves out what the project already has', () => {
  const wig = {
    piece: 'Wig',
    tasks: [
      ['buy', 'Base wig'],
      ['wig', 'Style'],
    ],
  };
  assert.deepEqual(
    starterTasks([wig], []).map(({ status }) => status),
    ['to_buy', 'to_make']
  );
  assert.deepEqual(titlesOf(starterTasks([wig], [{ title: 'base wig', piece: 'WIG' }])), ['Style']);
});

test('a blank budget is none, a blank cost is 0, and a blank name is refused', () => {
  const { project, tasks } = aBuild({}, [{}]);
  const typed = projectAsTyped(project, 'en-US');
  assert.equal(projectForm(DOLLARS).parse(typed).budget, null);
  assert.equal(taskForm(DOLLARS).parse(taskAsTyped(tasks[0], 'USD', 'en-US')).cost, '0');
  const { error } = projectForm(DOLLARS).safeParse({ ...typed, character: ' ', budget: '-5' });
  assert.deepEqual(
    error.issues.map(({ path }) => path[0]),
    ['character', 'budget']
  );
});

test('an untouched amount survives a change of currency, and a typed one is checked', () => {
  const { project } = aBuild({ budget: '19.15' });
  const form = projectForm({
    stored: '19.15',
    storedCurrency: 'USD',
    currency: 'JPY',
    locale: 'de-DE',
  });
  const typed = { ...projectAsTyped(project, 'de-DE'), currency: 'JPY' };
  assert.equal(form.parse(typed).budget, '19.15');
  assert.equal(form.safeParse({ ...typed, budget: '19,16' }).success, false);
});

test('a shop link is taken as people paste it, but only for the web', () => {
  const typed = taskAsTyped(aBuild({}, [{}]).tasks[0], 'USD', 'en-US');
  const linkOf = (link) => taskForm(DOLLARS).safeParse({ ...typed, link }).data?.link;
  assert.equal(linkOf(' shop.example/wig?c=1 '), 'https://shop.example/wig?c=1');
  assert.equal(linkOf('Silver wig https://shop.example/w'), 'https://shop.example/w');
  assert.equal(linkOf(''), null);
  assert.equal(linkOf('javascript:alert(1)'), undefined);
  assert.equal(linkOf('the corner shop'), undefined);
});
