import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTyped } from './readTyped.js';

const read = (text) => readTyped(text, { currency: 'USD', locale: 'en-US', today: '2027-01-06' });
const brief = ({ title, cost, dueDate }) => [title, cost, dueDate].filter(Boolean).join(' ');

test('the add bar reads a cost, a due date and several tasks', () => {
  assert.deepEqual(read('Hem skirt by Feb 14').tasks.map(brief), ['Hem skirt 0 2027-02-14']);
  assert.deepEqual(read('Wig $30, boots $45').tasks.map(brief), ['Wig 30.00', 'boots 45.00']);
  assert.equal(read('Wig $30 due 2/14').tasks[0].reminderMinutesBefore, 0);
});

test('a bare number is offered as a cost, never taken for one', () => {
  const { tasks, ifPriced } = read('Wig 45');
  assert.deepEqual([brief(tasks[0]), brief(ifPriced)], ['Wig 45 0', 'Wig 45.00']);
  assert.equal(read('Wig $45').ifPriced, null);
  assert.equal(read('EVA foam 5mm').ifPriced, null);
});

test('an unclear price or date gets a message instead of a task', () => {
  assert.match(read('Wig £30').message, /currency/);
  assert.match(read('$30').message, /name/);
  assert.match(read('Hem by 2/3').message, /2\/3/);
});
