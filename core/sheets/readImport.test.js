import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeFile } from './decodeFile.js';
import { readImport } from './readImport.js';
import { otherCurrencyIn } from './review.js';
import { USUAL, inBrief, preview } from './testing/preview.js';

const brief = (text, options) => preview(text, options).tasks.map(inBrief).join('; ');

const SAME_TWO_TASKS = {
  commas: 'Task,Cost\nWig,30\nBoots,1045.50',
  'semicolons and decimal commas': 'Item;Price\r\nWig;30,00\r\nBoots;1.045,50\r\n',
  'copied cells': 'Name\tAmount\nWig\t$30\nBoots\t$1,045.50',
  'cells with no headings': 'Wig\t$30\nBoots\t1045.5',
  'a CSV with no headings': 'Wig,30\nBoots,1045.50',
  'a Markdown table': '| Item | Cost |\n|:--|--:|\n| **Wig** | $30 |\n| Boots | $1,045.50 |',
  'a fenced block': '```csv\nTask,Cost\nWig,30\nBoots,1045.50\n```',
  'a separator line': 'sep=;\nTask;Cost\nWig;30\nBoots;1045.50',
  'old Mac line ends': 'Task,Cost\rWig,30\rBoots,1045.50',
  'spaces before quotes': 'Task, Cost\n"Wig", 30\nBoots, "1,045.50"',
  'title, blank and total rows': 'My plan,\n,\nTask,Cost\nWig,30\n,\nBoots,1045.50\nTotal,1075.50',
  'an unlabelled total': 'Task,Cost\nWig,30\nBoots,1045.50\n,1075.50',
  'repeated headings': 'Task,Cost\nWig,30\nTask,Cost\nBoots,1045.50\nExported on 6 Jan',
  'a row number and a margin': ',#,COST (USD),task_name\n,1,30,Wig\n,2,1045.50,Boots',
  'computed values': 'Task,Cost\nWig,3.0E+01\nBoots,1045.5000000000002',
  'quantity and price': 'Item,Qty,Price\nWig,2,15\nBoots,1,1045.50',
  'quantity, price and total': 'Item,Qty,Price,Total\nWig,2,16,30\nBoots,1,1045.50,',
  'a total that settles the quantity': 'Item,Qty,Cost\nWig,2,15\nBoots,1,1045.50\nTotal,,1075.50',
  'estimates and actual costs': 'Material,Estimated,Actual\nWig,25,30\nBoots,1045.50,',
  'a summary beside the table': 'Item,Cost,,Budget,300\nWig,30,,Spent,70\nBoots,1045.50',
  'labels and tabs': 'Wig:\t$30\nBoots:\t$1,045.50\nTotal:\t$1,075.50',
  'unknown headings': 'Stuff,Price\nWig,30\nBoots,1045.50',
};

for (const [name, text] of Object.entries(SAME_TWO_TASKS)) {
  test(`reads ${name}`, () => {
    assert.equal(brief(text), 'Wig 30.00; Boots 1045.50');
    assert.deepEqual([preview(text).unclear, preview(text).warnings], [[], []]);
  });
}

test('reads every field, and keeps other columns in the notes', () => {
  const { tasks } = preview(
    'Task,Type,Status,Cost,Due date,Piece,Link,Notes,Shop\n' +
      'Fins,Craft,in progress,9,2027-03-02,Tail,www.shop.example/a,"Foam, ""thin""\nthen glue",Etsy'
  );
  assert.deepEqual(tasks, [
    {
      title: 'Fins',
      type: 'craft',
      status: 'in_progress',
      cost: '9.00',
      dueDate: '2027-03-02',
      piece: 'Tail',
      link: 'https://www.shop.example/a',
      notes: 'Foam, "thin"\nthen glue\nShop: Etsy',
    },
  ]);
});

test('takes pieces from merged cells, section rows and categories', () => {
  const expected = 'WIG/Base 30.00; WIG/Dye 8.00; BOW/Foam 5.00';
  assert.equal(brief('Part,Item,Cost\nWIG,Base,30\n,Dye,8\nBOW,Foam,5'), expected);
  assert.equal(brief('Item,Cost\nWIG,\nBase,30\nDye,8\nBOW,\nFoam,5'), expected);
  assert.equal(brief('Item,Category,Cost\nBase,WIG,30\nDye,WIG,8\nFoam,BOW,5'), expected);
});

test('reads columns of ticks', () => {
  const text = 'Item,Ordered,Arrived?\nWig,TRUE,TRUE\nCape,yes,FALSE\nHat,FALSE,';
  assert.equal(brief(text), 'Wig done; Cape ordered; Hat');
});

test('asks about an unknown status once, and applies the answer to each row', () => {
  const text = 'Task,Status\nWig,unterwegs\nHat,Unterwegs';
  assert.deepEqual(
    preview(text).questions.map(({ typed }) => typed),
    ['unterwegs']
  );
  assert.equal(brief(text), '');
  assert.equal(brief(text, { statuses: [['unterwegs', 'ordered']] }), 'Wig ordered; Hat ordered');
});

test('asks about day and month only when no date settles it', () => {
  const days = (text, options) => preview(text, options).tasks.map((task) => task.dueDate);
  const text = 'Task,Due\nWig,03/04/2027';
  assert.equal(preview(text).questions[0].code, 'day_order');
  assert.deepEqual(days(text, { dayOrder: 'mdy' }), ['2027-03-04']);
  assert.deepEqual(days(`${text}\nHat,25/04/2027`), ['2027-04-03', '2027-04-25']);
});

test('asks whether a cost beside a quantity is for one', () => {
  const text = 'Item,Qty,Cost\nBuckle,4,2.50';
  assert.equal(preview(text).questions[0].code, 'per_row');
  assert.equal(brief(text, { costIs: 'each' }), 'Buckle 10.00');
  assert.equal(brief(text, { costIs: 'row' }), 'Buckle 2.50');
});

test('one clear amount settles the decimal mark of a file', () => {
  assert.equal(brief('Item;Price\nWig;1.299\nHat;12,50'), 'Wig 1299.00; Hat 12.50');
});

test('a row with a problem is shown with its cause', () => {
  const { unclear } = preview('Task,Due,Cost\nA,,#REF!\nB,soon,1\n,2027-01-02,3\nD,,12,50\nE,,€4');
  assert.deepEqual(
    unclear.map(({ problems }) => problems[0].code),
    ['not_an_amount', 'not_a_day', 'no_title', 'extra_cells', 'other_currency']
  );
});

test('notices prices in another currency', () => {
  assert.equal(otherCurrencyIn(preview('Wig £30\nHat £4').rows), 'GBP');
  assert.equal(otherCurrencyIn(preview('Item,Cost (EUR)\nWig,30').rows), 'EUR');
  assert.equal(otherCurrencyIn(preview('Wig $30\nBoots $9\nHat £4').rows), null);
});

test('obeys corrections to the layout, the columns and the rows', () => {
  const text = 'Task,Cost,Mine\nWig,30,25\nHat,?,4';
  assert.equal(brief(text, { columns: { 2: 'cost' } }), 'Wig 25.00; Hat 4.00');
  assert.equal(preview(text, { readAs: 'list' }).source, 'list');
  assert.equal(preview(text, { hasHeadings: false }).rows.length, 3);
  assert.equal(brief(text, { corrections: { edits: { 2: { leaveOut: true } } } }), '');
  const kept = preview(text, { corrections: { keepUnclear: true } }).tasks[1];
  assert.match(kept.notes, /Not read on import: Hat · \? · 4/);
});

test('refuses what it cannot read, and says why', () => {
  const rows = (count) => `Task,Cost\n${'Wig,1\n'.repeat(count)}`;
  const refusals = [
    [' \n', 'empty'],
    ['a'.repeat(5_000_001), 'too_big'],
    [rows(5001), 'too_many_rows'],
    ['Wig $1\n'.repeat(100_000), 'too_many_rows'],
    [`Task,Cost\n${'a,'.repeat(200)}a`, 'too_many_columns'],
    ['Task,Cost\n"Wig,30\nHat,4', 'open_quote'],
    ['PK\x03\x04…', 'workbook'],
    ['%PDF-1.7', 'not_text'],
  ];
  for (const [text, code] of refusals) assert.equal(readImport(text, USUAL).code, code);
  assert.equal(preview(`${rows(5000)}Total,5000`).tasks.length, 5000);
});

test('a stray quotation mark in copied cells is text', () => {
  assert.equal(brief('Item\tCost\n"Moon" wig\t30\nHat\t4'), '"Moon" wig 30.00; Hat 4.00');
});

test('one accent or currency sign is enough to read a file rightly', () => {
  const prose = 'Wig,"This is the one that we want for the con, and it is in the shop"\n';
  const files = [
    ['Item,Price\nWig,£48\n', 'latin1'],
    ['Item,Price\nCrêpe,4\n', 'latin1'],
    [`${prose.repeat(4000)}Crêpe,4\n`, 'utf8'],
  ];
  for (const [text, encoding] of files) {
    assert.equal(decodeFile(Buffer.from(text, encoding)).text, text);
  }
});

test('decodes what Excel and Google Sheets save', () => {
  const text = 'Item;Price\r\nPerücke, silber;48,00 €\r\nCrêpe;3,00 €\r\n';
  const files = [
    Buffer.from(text),
    Buffer.from(`\ufeff${text}`),
    Buffer.from(`\ufeff${text}`, 'utf16le'),
    Buffer.from(text.replaceAll('€', '\x80'), 'latin1'),
  ];
  for (const bytes of files) assert.deepEqual(decodeFile(bytes), { text });
});
