import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inBrief, preview } from '../sheets/testing/preview.js';

// A name, the list, the tasks that it holds, and any other options.
const LISTS = [
  [
    'a forum post',
    `Hi all! A few people asked what this cost.

**Armor**

* EVA foam (5mm, 2 rolls) - \\$34.98
* [LED strip](https://shop.example/led) - $9.99

**Wig**

* Silver base: $38 + $8 shipping

**Total: $90.97**

Time: about 80 hours`,
    'Armor/EVA foam (5mm, 2 rolls) 34.98; Armor/LED strip 9.99; Wig/Silver base 46.00',
  ],
  [
    'a title and long dashes',
    'Sea Witch Cost Breakdown\nFabric – $45\nShoes – already owned\nPaint – free\nGrand total – $45',
    'Fabric 45.00; Shoes – already owned done; Paint',
  ],
  [
    'headings with subtotals',
    'Hat:\n- felt - $6\n- band - $2\nSubtotal - $8\n\nCape:\n- wool - $30\nCape total: $30\nTOTAL - $38',
    'Hat/felt 6.00; Hat/band 2.00; Cape/wool 30.00',
  ],
  [
    'capitals and bare numbers',
    'WIG\nBase 35\nWefts 12\nARMOR\nFoam 20\nTotal 67',
    'WIG/Base 35.00; WIG/Wefts 12.00; ARMOR/Foam 20.00',
  ],
  ['numbered parts', 'Bracer 1\nBracer 2\nPlate 3', 'Bracer 1; Bracer 2; Plate 3'],
  ['one line', 'Wig $30, boots $45 and gloves $8', 'Wig 30.00; boots 45.00; gloves 8.00'],
  [
    'statuses as headings',
    'To buy:\n☐ Worbla $40\nOrdered:\n☐ Wig $25\nDone:\nZipper $3.49',
    'Worbla 40.00; Wig 25.00 ordered; Zipper 3.49 done',
  ],
  [
    'Markdown with priced headings',
    '# Paper Knight\nBudget: $200\n\n## Helmet ($18)\n- [x] Card $3\n- [ ] Gesso $15\n## Sword\n- [ ] ~~Dowel~~ $2',
    'Helmet/Card 3.00 done; Helmet/Gesso 15.00; Sword/Dowel 2.00 done',
  ],
  [
    'nested bullets',
    '- Wig\n  - Base $30\n  - Dye $8\n- Hotel $100',
    'Wig/Base 30.00; Wig/Dye 8.00; Hotel 100.00',
  ],
  [
    'a piece priced above its parts',
    'Jacket: $40\n- fabric $30\n- zipper $10\nPants: $15\nTotal cost: $55',
    'Jacket/fabric 30.00; Jacket/zipper 10.00; Pants 15.00',
  ],
  [
    'prices on their own lines',
    'Silver wig\n$48.00\nhttps://shop.example/wig\n\nBoot covers\n$9',
    'Silver wig 48.00; Boot covers 9.00',
  ],
  [
    'blocks and a ruled total',
    'Materials\nFoam $10\nGlue $5\n\nTools\nKnife $6\n----\n$21',
    'Foam 10.00; Glue 5.00; Tools/Knife 6.00',
  ],
  [
    'headings between blank lines',
    'Wig\n\nBase £20\nSpray £4.50\n\nDress\n\nButtons 80p',
    'Wig/Base 20.00; Wig/Spray 4.50; Dress/Buttons 0.80',
    { currency: 'GBP' },
  ],
  [
    'ticks and remarks',
    '1) Wig — $30 ✅\n2) Boots — $45 (ordered)\n3) Thread — $3\nTotal spent so far: $75\nLeft to buy: $3',
    'Wig 30.00 done; Boots 45.00 ordered; Thread 3.00',
  ],
  [
    'numbers beside checkboxes',
    '1. Organza $6.10\n[x] Elastic - from my stash\n[ ] Heels size 39',
    'Organza 6.10; Elastic - from my stash done; Heels size 39',
  ],
  [
    'totals that are all there is of a piece',
    'Wig total: $30\nArmor total: $80\nCosplay total: $110',
    'Wig 30.00; Armor 80.00',
  ],
  ['no prices', 'Sew the bodice\nStyle wig\nPack', 'Sew the bodice; Style wig; Pack'],
  ['an unpriced first line', 'Thread\nWig $20\nBoots $30', 'Thread; Wig 20.00; Boots 30.00'],
  [
    'words that can be labels',
    'Convention: $60\nBudget wig $15',
    'Convention 60.00; Budget wig 15.00',
  ],
  [
    'amounts first, with decimal commas',
    '12,50€ Garn\n30,00€ Seide',
    'Garn 12.50; Seide 30.00',
    { currency: 'EUR' },
  ],
  [
    'German, where commas are not columns',
    'Kosten:\nStoff 3m à 12,90 € = 38,70 €\nPerücke: 25,- €\nWorbla 1.012,50 EUR\nGesamt: 1.076,20 €',
    'Stoff 38.70; Perücke 25.00; Worbla 1012.50',
    { currency: 'EUR', locale: 'de-DE' },
  ],
  [
    'Japanese',
    '・ウィッグ　３５００円\n・布 ¥1,500\n合計 5000円',
    'ウィッグ 3500; 布 1500',
    { currency: 'JPY', locale: 'ja-JP' },
  ],
];

for (const [name, text, expected, options] of LISTS) {
  test(`reads ${name}`, () => {
    const { source, tasks, unclear, warnings } = preview(text, options);
    assert.equal(tasks.map(inBrief).join('; '), expected);
    assert.deepEqual([source, unclear, warnings], ['list', [], []]);
  });
}

test('takes a name and a budget for a new project', () => {
  const { name, budget } = preview('Moon Archer cosplay costs\nBudget: $400\nWig $30');
  assert.deepEqual([name, budget], ['Moon Archer', '400.00']);
});

test('says when a total is not the sum of its tasks', () => {
  const { warnings, total } = preview('Wig $30\nBoots $45\nTotal: $80');
  assert.equal(total, 75_000);
  assert.equal(warnings[0].warning, 'This says $80.00, but its tasks add up to $75.00.');
});

test('shows a row in doubt with its cause, and does not count it', () => {
  const { tasks, unclear } = preview('Wig $30\nBoots $20-25\nCape $9\nButtons - 6');
  assert.deepEqual(tasks.map(inBrief), ['Wig 30.00', 'Cape 9.00']);
  const causes = unclear.map(({ line, problems }) => [line, problems[0].code]);
  assert.deepEqual(causes, [
    [2, 'range'],
    [4, 'bare_number'],
  ]);
});

test('reads due dates, and asks when day and month can swap', () => {
  const { tasks, questions } = preview(
    '- Carve (due Jan 18)\n- Paint by 3/4/2027\n- Pattern by Mae 2'
  );
  assert.deepEqual(
    tasks.map(({ title, dueDate }) => [title, dueDate]),
    [
      ['Carve', '2027-01-18'],
      ['Pattern by Mae 2', null],
    ]
  );
  assert.equal(questions[0].code, 'day_order');
});
