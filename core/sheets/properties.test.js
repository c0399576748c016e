import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { readTaskLine } from '../lists/readTaskLine.js';
import { MAX_MILS, toAmount } from '../money/mils.js';
import { readAmount } from '../money/readAmount.js';
import { amount } from '../records/fields.js';
import { taskSchema } from '../records/schemas.js';
import { TASK_STATUSES, TASK_TYPES } from '../tasks.js';
import { decodeFile } from './decodeFile.js';
import { readImport } from './readImport.js';
import { reviewRows, toTaskRecord } from './review.js';
import { USUAL, preview } from './testing/preview.js';
import { writeSheet } from './writeSheet.js';

// FUZZ_RUNS and FUZZ_SEED make a longer or a different search.
const RUNS = {
  numRuns: Number(process.env.FUZZ_RUNS ?? 300),
  seed: Number(process.env.FUZZ_SEED ?? 3),
};
const now = new Date('2027-01-06T12:00:00Z');
const ids = { id: randomUUID(), projectId: randomUUID(), now };
const asRecord = (task) =>
  taskSchema.parse({ ...toTaskRecord(task, ids), updatedAt: now.toISOString() });

const FRAGMENTS = [
  ...['Task', 'Cost', 'Qty', 'Status', 'Due', 'Piece', 'Link', 'Total', 'Budget', 'Wig', 'done'],
  ...[
    '$',
    '€',
    '£',
    '円',
    'USD',
    '/yd',
    'each',
    ' x ',
    ' @ ',
    '+',
    '=',
    '-',
    ' - ',
    '~',
    'k',
    'free',
  ],
  ...['0', '3', '12', '.50', ',299', '999999999', '1/2', '½', '03/04/2027', ' due ', 'Feb', '１'],
  ...[
    '\n',
    '\n',
    '\n\n',
    ',',
    ';',
    '\t',
    '|',
    '"',
    "'",
    ' ',
    '  ',
    ':',
    '(',
    ')',
    '[x]',
    '**',
    '# ',
  ],
  ...[
    'https://a.example/',
    '__proto__',
    'constructor',
    '{{text}}',
    '$t(x)',
    '🧵',
    'é',
    '===',
    '```',
  ],
];
const listLike = (maxLength) =>
  fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength, size: 'max' })
    .map((parts) => parts.join(''));
const anyText = (size) => fc.oneof(listLike(size), listLike(size), fc.string({ unit: 'binary' }));
const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'KWD');
const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR');

test('any text gives an amount that can be stored, or a message', () => {
  const property = fc.property(anyText(6), currencies, locales, (text, currency, locale) => {
    const reading = readAmount(text, { currency, locale });
    if (!reading.message) amount.nullable().parse(reading.amount);
    const line = readTaskLine(text, { currency, locale });
    if (!line.message) asRecord(line);
  });
  fc.assert(property, RUNS);
});

test('any text gives rows that can be saved or that say why not, or a message', () => {
  const heads = fc.constantFrom('', '', 'Task,Qty,Cost,Due,Status\n', 'Piece\tItem\tPrice\tLink\n');
  const ways = fc.record({
    currency: currencies,
    locale: locales,
    readAs: fc.constantFrom(undefined, 'list', 'sheet'),
    hasHeadings: fc.constantFrom(undefined, true, false),
  });
  const property = fc.property(
    heads,
    anyText(60),
    ways,
    fc.boolean(),
    (head, body, way, keepUnclear) => {
      const options = { ...USUAL, ...way };
      const reading = readImport(head + body, options);
      if (reading.code) return assert.ok(reading.message);
      const { rows, ready, unclear } = reviewRows(reading.rows, { keepUnclear }, options);
      ready.forEach((row) => asRecord(row.task));
      assert.ok(unclear.every((row) => row.problems.every((problem) => problem.message)));
      assert.equal(new Set(rows.map((row) => row.key)).size, rows.length);
    }
  );
  fc.assert(property, RUNS);
});

test('any bytes give text or a message', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
    const { text, message } = decodeFile(bytes);
    assert.equal(typeof (text ?? message), 'string');
  });
  fc.assert(property, RUNS);
});

// A pattern that backtracks would never get through these. A row of dots once did that.
test('long runs of one thing do not hang a reader', () => {
  for (const fragment of new Set([...FRAGMENTS, '.', '1.', 'a $1, '])) {
    for (const head of ['', 'Task,Cost,Due\nWig,']) {
      const runs = [80, 20_000].map((count) => `a${fragment.repeat(count)}a`);
      const reading = readImport(head + runs.join('\n'), USUAL);
      assert.ok(reading.message ?? reading.rows.length);
    }
  }
});

const words = (max) =>
  fc
    .oneof(
      listLike(5),
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('=SUM(A1)', "'+1", 'n/a', '```', 'a\u2028b')
    )
    .map((text) => text.slice(0, max).toWellFormed().trim());
const aTask = (currency) =>
  fc.record({
    title: words(200).filter(Boolean),
    type: fc.constantFrom(...TASK_TYPES),
    status: fc.constantFrom(...TASK_STATUSES),
    cost: fc.integer({ min: 0, max: MAX_MILS }).map((mils) => toAmount(mils, currency)),
    dueDate: fc.constantFrom(null, '2027-03-04', '2028-02-29'),
    reminderMinutesBefore: fc.constantFrom(null, 0, 1440),
    piece: words(40).map((piece) => piece || null),
    link: fc.constantFrom(null, 'https://shop.example/a,b;c?d="e"'),
    notes: words(2000),
    completedAt: fc.constant('2026-12-01T10:00:00.000Z'),
  });

test('an export imports again to the same tasks, in any locale', () => {
  const projects = currencies.chain((currency) =>
    fc.tuple(fc.constant(currency), fc.array(aTask(currency), { minLength: 1, maxLength: 6 }))
  );
  const property = fc.property(projects, locales, locales, ([currency, tasks], from, to) => {
    const records = tasks.map(asRecord);
    const csv = writeSheet(records, { currency, locale: from });
    assert.deepEqual(preview(csv, { currency, locale: to }).tasks.map(asRecord), records);
  });
  fc.assert(property, RUNS);
});

test('an export opens in Excel with its text as text', () => {
  const task = asRecord({
    title: '=SUM(A1)',
    type: 'buy',
    status: 'to_buy',
    cost: '1.5',
    notes: '@x',
  });
  const [, row] = writeSheet([task], { currency: 'EUR', locale: 'de-DE' }).split('\r\n');
  assert.equal(row, `"'=SUM(A1)";Buy;To Buy;1,50;EUR;;;;"'@x";;`);
  assert.ok(writeSheet([], USUAL).startsWith('\ufeffTask,Type,Status,Cost,'));
});
