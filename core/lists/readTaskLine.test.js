import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDay } from './readDay.js';
import { readTaskLine } from './readTaskLine.js';

const read = (line, currency = 'USD', locale = 'en-US') => readTaskLine(line, { currency, locale });

const PRICED = [
  ['Contacts $22', 'Contacts', '22.00'],
  ['Contacts 22.50', 'Contacts', '22.50'],
  ['Contacts: 22', 'Contacts', '22.00'],
  ['$5 - thread', 'thread', '5.00'],
  ['$12 for 2 cans of primer', '2 cans of primer', '12.00'],
  ['30$ boots', 'boots', '30.00'],
  ['Gloves 8 USD', 'Gloves', '8.00'],
  ['3D printed mask 120 dollars', '3D printed mask', '120.00'],
  ['*Fabric:* $60+', 'Fabric', '60.00'],
  ['Wig ($30, on sale)', 'Wig (on sale)', '30.00'],
  ['Belt (thrifted, $3)', 'Belt (thrifted)', '3.00'],
  ['Foam 3 sheets $2 ea.', 'Foam 3 sheets', '6.00'],
  ['Paint...........$8', 'Paint', '8.00'],
  ['Con ticket: $65.00.', 'Con ticket', '65.00'],
  ['Hairspray: ~$7', 'Hairspray', '7.00'],
  ['Boots size 8 $35', 'Boots size 8', '35.00'],
  ['Belt $12 100% leather', 'Belt, 100% leather', '12.00'],
  ['Tiara $5 200 gems', 'Tiara, 200 gems', '5.00'],
  ['Foam 2mm x 3 sheets - $6', 'Foam 2mm x 3 sheets', '6.00'],
  ['Resin 2 x 16oz $30', 'Resin 2 x 16oz', '30.00'],
  ['Plasti Dip x3 - $21', 'Plasti Dip x3', '21.00'],
  ['Ribbon 3 for $5', 'Ribbon', '5.00'],
  ['Gems $0.25 x 40', 'Gems', '10.00'],
  ['Spray paint 4 cans x $6.50', 'Spray paint', '26.00'],
  ['6 buttons $0.50 each', '6 buttons', '3.00'],
  ['3 yds red satin @ $6.99/yd', '3 yds red satin', '20.97'],
  ['Lace 1 1/2 yd @ $10', 'Lace', '15.00'],
  ['Lining: $4.15/yard x2 = $8.30', 'Lining', '8.30'],
  ['Mesh 0.5m x $7 - $3.50', 'Mesh', '3.50'],
  ['Satin: $15 (3 yards at $5/yard)', 'Satin', '15.00'],
  ['Wig $38 + $8 shipping', 'Wig', '46.00'],
  ['Wig $30 (was $50)', 'Wig (was $50)', '30.00'],
  ['2 pounds of wool £9', '2 pounds of wool', '9.00', 'GBP'],
  ['Stoff 3m à 12,90 € = 38,70 €', 'Stoff', '38.70', 'EUR', 'de-DE'],
  ['2x Reißverschluss je 3,50€', '2x Reißverschluss', '7.00', 'EUR', 'de-DE'],
  ['Armure 1 299,90 €', 'Armure', '1299.90', 'EUR', 'fr-FR'],
  ['Bottes taille 38 120 €', 'Bottes taille 38', '120.00', 'EUR', 'fr-FR'],
  ['・ウィッグ　３５００円', 'ウィッグ', '3500', 'JPY', 'ja-JP'],
];

test('finds the cost in a line, and leaves the name', () => {
  for (const [line, title, cost, ...where] of PRICED) {
    const task = read(line, ...where);
    assert.deepEqual([task.title, task.cost, task.message], [title, cost, undefined], line);
  }
});

test('a number that is part of a name is not a cost', () => {
  const names = ['Boots size 38', 'Boots size: 38', 'EVA foam 5mm', 'Simplicity 8825', '2B sword'];
  for (const name of [...names, 'Zipper 22"', 'Shoot at 10:30', '2 pen nibs', 'Satin 2.5 yards']) {
    assert.deepEqual([read(name).title, read(name).cost], [name, '0']);
  }
});

test('a line in doubt says why', () => {
  const causes = {
    'Wig $20-25': 'range',
    'Wig £6': 'other_currency',
    'Coupon -$5': 'negative',
    'Trim $2/yd': 'no_quantity',
    'Wig $30 or $45': 'several_amounts',
    'Twill 3 x $5 = $25': 'wrong_product',
    $22: 'no_title',
    ['long '.repeat(50)]: 'long_title',
  };
  for (const [line, code] of Object.entries(causes)) assert.equal(read(line).code, code, line);
});

test('reads the type, the status and the link', () => {
  const facts = (line) => [read(line).type, read(line).status];
  assert.deepEqual(facts('Sew the bodice'), ['sew', 'to_make']);
  assert.deepEqual(facts('Style wig'), ['wig', 'to_make']);
  assert.deepEqual(facts('Buy wig'), ['buy', 'to_buy']);
  assert.deepEqual(facts('Boots $45 (ordered)'), ['buy', 'ordered']);
  assert.deepEqual(facts('- [x] Carve sword'), ['prop', 'done']);
  assert.deepEqual(facts('Shoes – already owned'), ['buy', 'done']);
  assert.deepEqual(facts('Pack for con'), ['other', 'to_make']);
  const linked = read('* [LED strip](https://shop.example/led?p=5.99) - \\$9');
  assert.deepEqual(
    [linked.title, linked.cost, linked.link],
    ['LED strip', '9.00', 'https://shop.example/led?p=5.99']
  );
});

test('reads the ways that people write a day', () => {
  const dayOf = (text, dayOrder) => readDay(text, { dayOrder, today: '2027-01-06' });
  const spellings = ['2027-02-14', '2027/2/14', '14.02.2027', '2/14/27', '14-Feb-27', 'Feb 14'];
  const more = ['Sun, February 14th, 2027', '14. Februar 2027', '2027年2月14日', '46432'];
  for (const text of [...spellings, ...more, '2027-02-14T23:30:00-08:00', '2/14/2027 9:00 AM']) {
    assert.deepEqual(dayOf(text), { day: '2027-02-14' }, text);
  }
  assert.equal(dayOf('Dec 20').day, '2026-12-20');
  assert.equal(dayOf('03/04/2027').code, 'day_order');
  assert.equal(dayOf('03/04/2027', 'dmy').day, '2027-04-03');
  assert.equal(dayOf('03/04/2027', 'mdy').day, '2027-03-04');
  for (const text of ['2027-02-30', 'soon', 'March 2027', '13/13/2027']) {
    assert.equal(dayOf(text).code, 'not_a_day', text);
  }
});
