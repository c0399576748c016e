import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CURRENCIES, digitsOf } from './currencies.js';
import { amountForTyping, formatMoney } from './format.js';
import { MAX_MILS, toAmount, toMils } from './mils.js';
import { readAmount } from './readAmount.js';

const read = (text, currency = 'USD', locale = 'en-US') => readAmount(text, { currency, locale });

const READINGS = [
  ['19.15', '19.15'],
  [' $8.5 ', '8.50'],
  ['.75', '0.75'],
  ['2,450', '2450.00'],
  ['2,450.10', '2450.10'],
  ['7,25', '7.25'],
  ['US$ 30', '30.00'],
  ['20 bucks', '20.00'],
  ['about 15?', '15.00'],
  ['1.5k', '1500.00'],
  ['75¢', '0.75'],
  ['$ -', '0.00'],
  ['Free', '0.00'],
  ['4 x 2.25', '9.00'],
  ['3 × $1.10 + 2', '5.30'],
  ['0.5 x 0.25', '0.13'],
  ['0.1 + 0.2', '0.30'],
  ['999,999,999', '999999999.00'],
  ['19,50€ + 45,00€ + 50,00€', '114.50', 'EUR'],
  ['7.25', '7.25', 'EUR', 'de-DE'],
  ['2.450', '2450.00', 'EUR', 'de-DE'],
  ['2.450,10 Euro', '2450.10', 'EUR', 'de-DE'],
  ['25,- €', '25.00', 'EUR', 'de-DE'],
  ['2\u202f450,10\u00a0€', '2450.10', 'EUR', 'fr-FR'],
  ['12€50', '12.50', 'EUR', 'fr-FR'],
  ['Fr. 2’450.10', '2450.10', 'CHF', 'de-CH'],
  ['80p', '0.80', 'GBP', 'en-GB'],
  ['２，４００円', '2400', 'JPY', 'ja-JP'],
  ['1.2万円', '12000', 'JPY', 'ja-JP'],
  ['2400.00', '2400', 'JPY'],
  ['Rs. 2,45,000', '245000.00', 'INR', 'en-IN'],
  ['2.125', '2.125', 'KWD'],
  ['١٢٫٥', '12.50', 'EGP', 'ar-EG'],
  ['150 kr', '150.00', 'SEK', 'sv-SE'],
];

const REFUSALS = [
  ['-8', 'negative'],
  ['$−8', 'negative'],
  ['(8.00)', 'negative'],
  ['10-20', 'range'],
  ['$10 to $20', 'range'],
  ['8.125', 'too_precise'],
  ['3.000', 'too_precise'],
  ['2,450', 'too_precise', 'EUR', 'de-DE'],
  ['8.5', 'no_decimals', 'JPY'],
  ['€8', 'other_currency'],
  ['8 cad', 'other_currency'],
  ['2e5', 'not_an_amount'],
  ['1,2,3', 'not_an_amount'],
  ['2027-02-14', 'not_an_amount'],
  ['3 x', 'not_an_amount'],
  ['5 constructor', 'not_an_amount'],
  ['1000000000', 'too_large'],
  ['600000000 + 600000000', 'too_large'],
];

test('reads amounts as people type them', () => {
  for (const [text, amount, ...where] of READINGS) {
    assert.deepEqual(read(text, ...where), { amount }, text);
  }
  assert.deepEqual(read('  '), { amount: null });
});

test('names the cause instead of guessing', () => {
  for (const [text, code, ...where] of REFUSALS) {
    const reading = read(text, ...where);
    assert.deepEqual([reading.code, reading.amount], [code, undefined], text);
    assert.match(reading.message, /\w+\.$/);
  }
});

test('shows ISO 4217 digits, and never hides stored ones', () => {
  assert.equal(formatMoney(19_150, 'USD', 'en-US'), '$19.15');
  assert.equal(formatMoney(1_500_000, 'JPY', 'en-US'), '¥1,500');
  assert.equal(formatMoney(12_500, 'JPY', 'en-US'), '¥12.5');
  assert.match(formatMoney(1250, 'IQD', 'en-US'), /1\.250$/);
  assert.equal(formatMoney(120_000, 'USD', 'en-US', { trimZeros: true }), '$120');
  assert.equal(formatMoney(120_500, 'USD', 'en-US', { trimZeros: true }), '$120.50');
  assert.equal(toAmount(1234, 'USD'), '1.234');
  assert.equal(toAmount(-50, 'USD'), '-0.05');
});

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ja-JP', 'pt-BR', 'ar-EG'];
const anAmountIn = (codes) =>
  fc
    .tuple(fc.constantFrom(...codes), fc.integer({ min: 0, max: MAX_MILS }))
    .map(([code, mils]) => [code, mils - (mils % 10 ** (3 - digitsOf(code)))]);

test('an amount put in a field reads back the same, in any currency', () => {
  const amounts = anAmountIn(CURRENCIES.map(({ code }) => code));
  const property = fc.property(amounts, fc.constantFrom(...LOCALES), ([code, mils], locale) => {
    const typed = amountForTyping(toAmount(mils, code), code, locale);
    assert.equal(toMils(read(typed, code, locale).amount), mils);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('an amount as the app shows it reads back the same', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'en-IN', 'ja-JP', 'pt-BR');
  const amounts = anAmountIn(['USD', 'EUR', 'GBP', 'JPY', 'INR', 'CHF', 'KWD']);
  const property = fc.property(amounts, locales, ([code, mils], locale) => {
    assert.equal(toMils(read(formatMoney(mils, code, locale), code, locale).amount), mils);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});
