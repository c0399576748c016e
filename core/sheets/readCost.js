import { defineMessages } from '../messages.js';
import { decimalMarkOf } from '../money/format.js';
import { currenciesOfMark } from '../money/marks.js';
import { readAmount } from '../money/readAmount.js';
import { findCost } from '../lists/findCost.js';

const say = defineMessages('sheetCost', {
  bad_quantity: '“{{text}}” is not a quantity. Write a number, such as 2.',
  per_row: 'With a quantity of {{quantity}}, {{cost}} can be for one or for all. Say which.',
});

/** The decimal mark that these amounts show, else the locale's: "12,50" settles "1.299". */
export function decimalMarkIn(amounts, locale) {
  const marks = new Set(amounts.map((text) => /([.,])\d{1,2}\D{0,9}$/.exec(text.slice(-20))?.[1]));
  marks.delete(undefined);
  return marks.size === 1 ? [...marks][0] : decimalMarkOf(locale);
}

// Spreadsheets save a formula's result with binary noise, 16.080000000000002, or as 4.8E+01.
const COMPUTED = /^\d{1,9}(?:[.,]\d{9,}|[.,]\d+E[+-]?\d\d?|E[+-]\d\d?)$/i;
const asTyped = (text) => Number(text.replace(',', '.')).toFixed(6);

function readCell(text, mark, options) {
  const tidy = text.slice(0, 200).replace(COMPUTED, asTyped);
  const needsMark = mark && /^[\d.,' ]+$/.test(tidy) && currenciesOfMark(mark).length > 0;
  const read = readAmount(needsMark ? `${tidy} ${mark}` : tidy, options);
  if (read.code !== 'not_an_amount') return read;
  if (/^(?:already )?(?:owned?|had|have|stash|gift)(?: it)?$/i.test(tidy)) return { amount: '0' };
  // "$5/yd x 3" and "$30 + $5 shipping" are read as they would be in a list.
  const inWords = findCost(tidy, options);
  return inWords?.isMarked ? inWords : read;
}

function timesQuantity(price, quantity, options) {
  if (price.code || !price.amount || !quantity) return price;
  const number = /^x? ?(\d*[.,]?\d+)(?![\d/]) ?\p{L}{0,10}\.?$/iu.exec(quantity)?.[1];
  if (!number) {
    return { code: 'bad_quantity', message: say('bad_quantity', { text: quantity.slice(0, 40) }) };
  }
  const each = price.amount.replace('.', options.decimalMark);
  return readAmount(`${number} x ${each}`, options);
}

/**
 * What one row costs: its cost, else its price times its quantity, else its estimate.
 * Gives `{amount, from}`, where `from` lists the fields that were used, or a problem.
 */
export function readRowCost(cells, marks, options) {
  const read = (field) => readCell(cells[field] ?? '', cells.currency || marks[field], options);
  const { quantity = '' } = cells;
  const from = ['cost', 'unitPrice', 'estimate'].find((field) => cells[field]);
  if (!from) return { amount: null };

  const price = { ...read(from), from, typed: cells[from] };
  const isMany = from === 'cost' && quantity && parseFloat(quantity.replace(',', '.')) !== 1;
  const isInDoubt = isMany && options.costMayBeEach && Number(price.amount) > 0;
  if (isInDoubt && !options.costIs) {
    const values = { quantity: quantity.slice(0, 20), cost: cells.cost.slice(0, 20) };
    return { from, typed: cells.cost, code: 'per_row', message: say('per_row', values) };
  }
  const isEach = from === 'unitPrice' || (isInDoubt && options.costIs === 'each');
  return isEach ? { from, typed: cells[from], ...timesQuantity(price, quantity, options) } : price;
}
