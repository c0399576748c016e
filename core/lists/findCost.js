import { defineMessages } from '../messages.js';
import { toMils } from '../money/mils.js';
import { withPlainDigits } from '../money/numbers.js';
import { readAmount } from '../money/readAmount.js';
import { MAX_PRICES, QUANTITY, UNIT, findPrices, isMarked, unitOf } from './findPrices.js';

const say = defineMessages('cost', {
  several_amounts: 'There is more than one price here ({{prices}}). Keep the one that it costs.',
  no_quantity: '“{{price}}” is a price for one. Add how many, as in “x 3”, or give the full cost.',
  wrong_product: '{{working}} comes to {{expected}}, but the line says {{stated}}.',
});
const problem = (code, values) => ({ code, message: say(code, values) });

const MEASURE = new RegExp(`(?<![\\d.,/])(${QUANTITY}) ?(${UNIT})(?![a-z])`, 'gi');
const COUNT = /^(\d{1,4}) ?x? |(?:^|[\s(])x ?(\d{1,4})\b|\b(\d{1,4}) ?(?:x|pcs|pieces|packs?)\b/i;
const FRACTIONS = { '½': '1/2', '¼': '1/4', '¾': '3/4' };

/** "1 1/2" → "1.5". Other spellings are left for `readAmount`. */
function asDecimal(quantity) {
  const spelled = quantity.replace(/ ?([½¼¾])/, (_, sign) => ` ${FRACTIONS[sign]}`).trim();
  const [, whole = 0, top, bottom] = /^(?:(\d+) )?(\d)\/([1-9])$/.exec(spelled) ?? [];
  return top ? (Number(whole) + top / bottom).toFixed(6) : quantity;
}

/** The quantity that a price "per yard" or "each" refers to, from elsewhere in the line. */
function quantityFor(price, text) {
  const rest = `${text.slice(0, price.start)} ${text.slice(price.end)}`;
  const measures = [...rest.matchAll(MEASURE)];
  const measure = measures.find(([, , unit]) => unitOf(unit) === price.per);
  if (measure) return measure[1];
  if (price.per !== 'each') return undefined;
  return (
    COUNT.exec(rest)?.slice(1).find(Boolean) ?? (measures.length === 1 ? measures[0][1] : undefined)
  );
}

function valueOf(price, text, options) {
  const quantity = price.quantity ?? (price.per && quantityFor(price, text));
  if (quantity) return readAmount(`${asDecimal(quantity)} x ${price.figure}`, options);
  if (price.per) return problem('no_quantity', { price: text.slice(price.start, price.end) });
  return readAmount(price.figure, options);
}

function sumOf(prices, text, options) {
  const values = prices.map((price) => valueOf(price, text, options));
  if (values.length === 1) return values[0];
  const refused = values.find((value) => value.code);
  const terms = values.map((value) => value.amount).join('+');
  return refused ?? readAmount(terms, { ...options, decimalMark: '.' });
}

const spanOf = (prices) => [prices[0].start, prices.at(-1).end];

/** Prices joined by "+" are one sum: "$30 + $5 shipping". */
function groupSums(prices, text) {
  const sums = [];
  prices.forEach((price, index) => {
    const gap = index > 0 ? text.slice(prices[index - 1].end, price.start) : '';
    if (/\+|\bplus\b/i.test(gap) && !gap.includes('=')) sums.at(-1).push(price);
    else sums.push([price]);
  });
  return sums;
}

const isRate = (sum) => sum.some((price) => price.per || price.quantity);

function inBrackets({ start }, text) {
  return text.lastIndexOf('(', start) > text.lastIndexOf(')', start);
}

/** A line that shows its working, "$5.85/yard x2 = $11.70", costs what it states. */
function checkedResult(working, result, text, options) {
  const stated = sumOf(result, text, options);
  const expected = sumOf(working, text, options);
  if (stated.code || expected.code) return stated;
  const explained = /tax|ship|coupon|discount|sale|off\b|%/i.test(text);
  if (explained || Math.abs(toMils(stated.amount) - toMils(expected.amount)) <= 10) return stated;
  const values = { expected: expected.amount, stated: stated.amount };
  return {
    ...stated,
    ...problem('wrong_product', { working: text.slice(...spanOf(working)), ...values }),
  };
}

function tooMany(sums, text) {
  const prices = sums.map((sum) => text.slice(...spanOf(sum))).join(', ');
  return { ...problem('several_amounts', { prices }), spans: [] };
}

function chooseCost(sums, text, options) {
  const costOf = (sum) => ({ ...sumOf(sum, text, options), spans: [spanOf(sum)] });
  if (sums.length === 1) return costOf(sums[0]);

  const [first, last] = [sums[0], sums.at(-1)];
  const hasEquals = /=|\btotal\b/i.test(text.slice(spanOf(first)[1]));
  if (sums.length === 2 && (isRate(first) !== isRate(last) || hasEquals)) {
    const [working, result] = isRate(last) && !isRate(first) ? [last, first] : [first, last];
    const check = isRate(working) || working.length > 1;
    const cost = check ? checkedResult(working, result, text, options) : costOf(result);
    return { ...cost, spans: sums.map(spanOf) };
  }
  const outside = sums.filter(([price]) => !inBrackets(price, text) && !price.isFormer);
  if (outside.length === 1) return costOf(outside[0]);
  if (/=\s*$/.test(text.slice(0, last[0].start))) return costOf(last);

  return tooMany(sums, text);
}

/**
 * What a line of text says that its thing costs: `{amount, spans}`, where `spans` are the parts
 * of the line that said so, with `{code, message}` if there is doubt. Null if it names no price.
 */
export function findCost(line, options) {
  const text = withPlainDigits(line);
  const prices = findPrices(text, options);
  if (prices.length === 0) return null;
  if (prices.length > MAX_PRICES)
    return tooMany(
      prices.map((price) => [price]),
      text
    );
  return {
    ...chooseCost(groupSums(prices, text), text, options),
    isMarked: isMarked(prices[0]),
  };
}
