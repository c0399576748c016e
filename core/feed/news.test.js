import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shareOf, textOf } from './news.js';

const project = { ownerId: 'me', character: 'Frieren', series: null, currency: 'SEK' };
const doneText = (title, actorId = 'me') =>
  textOf({ kind: 'task_done', record: { title } }, project, actorId);

test('a price typed into a task’s title stays out of the feed', () => {
  const shown = {
    'Wig $45': 'Wig',
    'Wig (45 €) from the market': 'Wig, from the market',
    'Boots for 300 kr': 'Boots',
    'Satin 3 yd x $5.85': 'Satin',
    'Contacts: 22': 'Contacts',
    'Lenses 24.99': 'Lenses',
    'ウィッグ ４５００円': 'ウィッグ',
    [`Beads ${'$1 '.repeat(40)}`]: 'Beads',
    'Gold trim, 4 m': 'Gold trim, 4 m',
    'Boots size 38': 'Boots size 38',
  };
  for (const [typed, title] of Object.entries(shown)) {
    assert.equal(doneText(typed), `Finished “${title}” for Frieren`);
  }
  assert.equal(doneText('$45'), 'Finished a task for Frieren');
  assert.equal(doneText('Boots 300 kr', 'a helper'), 'Finished “Boots” for a friend’s build');
});

test('a project’s name loses a budget, and keeps its other numbers', () => {
  const named = { ...project, character: 'Asuka ($300)', series: 'Evangelion: 3.0' };
  assert.equal(shareOf(named, { total: 0 }).text, 'Is planning Asuka (Evangelion: 3.0)');
});
