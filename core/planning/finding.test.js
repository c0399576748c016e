import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterTasks } from './filters.js';
import { knownPiece, piecesOf, suggestPieces } from './groups.js';
import { matchInNotes, searchBuilds, searchTasks } from './search.js';
import { aBuild, titlesOf, TODAY } from './testing/builds.js';

const builds = [
  aBuild({ character: 'Éowyn', series: 'Die Straße' }, [
    { title: 'Cloak', notes: 'Ask the shop on the corner for a crêpe sample' },
    { title: 'Crêpe lining', status: 'done' },
    { title: 'CREPE sash (red)' },
    { title: 'ｳｨｯｸﾞ' },
  ]),
  aBuild({ character: 'Sea Witch' }, [{ title: 'Cloak clasp', piece: 'Cape' }]),
];
const found = (query) => titlesOf(searchTasks(builds, query));

test('search ignores case, accents and width, and puts open tasks named so first', () => {
  assert.deepEqual(found('Crèpe'), ['CREPE sash (red)', 'Crêpe lining', 'Cloak']);
  assert.deepEqual(found('ウィッグ'), ['ｳｨｯｸﾞ']);
  assert.deepEqual(searchBuilds(builds, 'eowyn STRASSE'), [builds[0]]);
});

test('search takes words in any order, of the project too, and symbols as text', () => {
  assert.deepEqual(found('cloak witch'), ['Cloak clasp']);
  assert.deepEqual(found('cape'), ['Cloak clasp']);
  assert.deepEqual(found('(red'), ['CREPE sash (red)']);
  assert.deepEqual(found('.*'), []);
  assert.deepEqual(found('  '), []);
});

test('a match in the notes is shown with the words before it', () => {
  assert.equal(matchInNotes(builds[0].tasks[0], 'crepe'), '…corner for a crêpe sample');
  assert.equal(matchInNotes(builds[0].tasks[0], 'cloak'), null);
});

test('chips in one row widen a filter, and rows narrow it', () => {
  const { tasks } = aBuild({}, [
    { title: 'late', type: 'sew', dueDate: '2027-01-05' },
    { title: 'soon', type: 'sew', dueDate: '2027-01-13' },
    { title: 'later', type: 'sew', dueDate: '2027-01-14' },
    { title: 'wig', type: 'wig', dueDate: '2027-01-05' },
  ]);
  const shown = filterTasks(tasks, { types: ['sew'], due: ['late', 'week'] }, TODAY);
  assert.deepEqual(titlesOf(shown), ['late', 'soon']);
});

test('a piece keeps its first spelling, and loose tasks come last', () => {
  const { tasks } = aBuild({}, [{}, { piece: 'Épée' }, { piece: 'Wig' }, { piece: 'EPEE' }]);
  assert.deepEqual(
    piecesOf(tasks).map(({ name }) => name),
    ['Épée', 'Wig', null]
  );
  assert.equal(knownPiece(' wig ', tasks), 'Wig');
  assert.equal(knownPiece('Boots', tasks), 'Boots');
  assert.equal(knownPiece(null, tasks), null);
  assert.deepEqual(suggestPieces('ep', tasks), ['Épée']);
});
