import assert from 'node:assert/strict';
import { readImport } from '../readImport.js';
import { reviewRows } from '../review.js';

export const USUAL = { currency: 'USD', locale: 'en-US', today: '2027-01-06' };

/** The reading and review of a text, with `tasks` for the rows that are ready to save. */
export function preview(text, { corrections = {}, ...changes } = {}) {
  const options = { ...USUAL, ...changes };
  const reading = readImport(text, options);
  assert.equal(reading.message, undefined);
  const review = reviewRows(reading.rows, corrections, options);
  return { ...reading, ...review, tasks: review.ready.map((row) => row.task) };
}

/** "Wig/Wefts 12.00 done": the piece, name, cost and any status past the opening one. */
export function inBrief({ piece, title, cost, status }) {
  const name = piece ? `${piece}/${title}` : title;
  return [name, Number(cost) > 0 && cost, !status.startsWith('to_') && status]
    .filter(Boolean)
    .join(' ');
}
