import { shiftDay } from '../../core/days.js';
import { costume } from '../support/index.js';

const TODAY = '2027-01-06';
export const NOW = new Date(`${TODAY}T18:00:00`);

const inDays = (days) => shiftDay(TODAY, days);
const LONG_AGO = '2026-12-01T12:00:00.000Z';

function task([title, type, status, cost, piece, dueIn, more]) {
  const dueDate = dueIn === undefined ? null : inDays(dueIn);
  const completedAt = status === 'done' ? `${inDays(-4)}T12:00:00.000Z` : null;
  return { title, type, status, cost, piece, dueDate, completedAt, createdAt: LONG_AGO, ...more };
}

const build = (fields, tasks) =>
  costume({ ...fields, createdAt: LONG_AGO, tasks: tasks.map(task) });

/** Three builds for one convention: one on course, one over budget and one overdue. */
export function wardrobe() {
  const archer = build(
    { character: 'Moon Archer', series: 'Starfall Saga', budget: '300', deadline: inDays(24) },
    [
      ['Gold trim, 4 m', 'buy', 'to_buy', '18', 'Coat', 3, { link: 'https://shop.example/trim' }],
      ['Silver lace-front wig', 'wig', 'to_buy', '48', 'Wig', 12],
      ['Foam bracers', 'craft', 'to_make', '12', 'Armour', 16],
      ['Crescent bow', 'prop', 'to_make', '18', 'Bow', 30, { notes: 'Prime with Flexbond twice' }],
      ['Crêpe lining', 'buy', 'ordered', '32.90', 'Coat'],
      ['Boot covers', 'sew', 'in_progress', '18', 'Boots', -2],
      ['Navy twill', 'buy', 'done', '64', 'Coat'],
      ['Sew the mock-up', 'sew', 'done', '6', 'Coat'],
      ['Grey contacts', 'makeup', 'done', '22'],
      ['Wig head', 'wig', 'done', '23', 'Wig'],
    ]
  );
  const witch = build(
    { character: 'Sea Witch', series: 'Tidebound', budget: '200', deadline: inDays(9) },
    [
      ['Prime the trident', 'prop', 'in_progress', '0', 'Trident', 0],
      ['Scale make-up test', 'makeup', 'to_make', '0', null, 1],
      ['Pearl beads', 'buy', 'to_buy', '7.25', 'Gown'],
      ['Sequin fabric', 'buy', 'done', '214.50', 'Gown'],
    ]
  );
  const knight = build(
    { character: 'Paper Knight', series: 'Original design', currency: 'EUR', deadline: inDays(-3) },
    [
      ['Card stock', 'buy', 'done', '50'],
      ['Rivets', 'buy', 'to_buy', '4.50'],
    ]
  );
  return { edits: [...archer, ...witch, ...knight], archerId: archer[0].record.id };
}
