import { defineMessages } from '../messages.js';
import { digitsOf } from './currencies.js';
import { decimalMarkOf } from './format.js';
import { currenciesOfMark } from './marks.js';
import { MAX_MILS, toAmount } from './mils.js';
import { splitNumber, withPlainDigits } from './numbers.js';

const say = defineMessages('amount', {
  not_an_amount: '“{{text}}” is not an amount. Type a number, such as {{example}}.',
  negative: 'An amount cannot be negative.',
  range: '“{{text}}” is a range. Type one amount.',
  too_precise: '“{{text}}” has too many decimals: {{currency}} has {{digits}}.',
  no_decimals: '{{currency}} has no decimals. Type a whole number.',
  other_currency: '“{{text}}” is not in this project’s currency, {{currency}}.',
  too_large: 'This is too large. The most is 999,999,999.',
});

const MAX_LENGTH = 100;
const FREE = /^(free|gratis|gratuit|kostenlos|none|nothing|無料)!*$|^[^\w\s-]{0,2} ?-+ ?[^\w\s-]?$/;
const HEDGES =
  /^(?:[~≈=]|about|around|approx\.?|roughly|est\.?|ca\.?|circa|約) ?| ?(?:-?ish|\?+)$/g;
const NEGATIVE = /^[^\d]*-[^\d]{0,5}\d|^\(.*\d.*\)$|\d ?-$/;
const RANGE = /\d[^\d-]{0,6}(?:-|~|〜| to | bis )[^\d-]{0,6}\d/;
const TIMES = /[×*@]|(?<![a-z])x(?![a-z])/;
const FIGURE = /^([^\d.,]*?\.??) ?((?:\d|[.,]\d)(?:[\d.,' ]*\d)?[.,]?) ?(k(?![a-zč])|万)? ?(\D*)$/;
const POWERS = { k: 3, 万: 4 };
const CENTS = { '¢': 'USD CAD AUD NZD EUR', ct: 'EUR', cents: 'USD CAD AUD NZD EUR', p: 'GBP' };

// An exact decimal is `units` divided by ten to the power of `scale`.
const tenTo = (power) => BigInt(`1${'0'.repeat(power)}`);
const rescaled = ({ units, scale }, to) => units * tenTo(to - scale);
const multiply = (a, b) => ({ units: a.units * b.units, scale: a.scale + b.scale });

function roundedUnits(value, digits) {
  if (value.scale <= digits) return rescaled(value, digits);
  const step = tenTo(value.scale - digits);
  return (value.units + step / BigInt(2)) / step;
}

function readFigure(text, { currency, decimalMark }) {
  const [, before, digits, power, after] = FIGURE.exec(text.trim()) ?? [];
  const number = digits && splitNumber(digits, decimalMark);
  if (!number) return { code: 'not_an_amount' };

  const inCents = Object.hasOwn(CENTS, after) && CENTS[after].includes(currency);
  const marks = [before.trim(), inCents ? '' : after.trim()].filter(Boolean).map(currenciesOfMark);
  if (marks.some((codes) => codes.length === 0)) return { code: 'not_an_amount' };
  const foreign = marks.find((codes) => !codes.includes(currency));
  if (foreign) return { code: 'other_currency', currency: foreign[0] };

  // Three decimals may be thousands in another country's spelling, so their zeros count.
  const fraction =
    number.fraction.length === 3 ? number.fraction : number.fraction.replace(/0+$/, '');
  const scale = fraction.length + (inCents ? 2 : 0) - (POWERS[power] ?? 0);
  return { units: BigInt(number.whole + fraction), scale };
}

function readSum(text, options) {
  const { digits } = options;
  let units = BigInt(0);
  for (const term of text.split('+')) {
    const factors = term.split(TIMES).map((factor) => readFigure(factor, options));
    const refused = factors.find((factor) => factor.code);
    if (refused) return refused;
    if (factors.length === 1 && factors[0].scale > digits) {
      return { code: digits === 0 ? 'no_decimals' : 'too_precise' };
    }
    units += roundedUnits(factors.reduce(multiply), digits);
  }
  const mils = Number(rescaled({ units, scale: digits }, 3));
  return mils > MAX_MILS ? { code: 'too_large' } : { mils };
}

function readMils(typed, options) {
  if (typed.length > MAX_LENGTH) return { code: 'not_an_amount' };
  const text = withPlainDigits(typed)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(HEDGES, '')
    .replace(/(\d)[.,:]-{1,2}(?!.*\d)/, '$1') // 12,- is twelve
    .replace(/^(\d+)€(\d\d)$/, '$1,$2€');
  if (FREE.test(text)) return { mils: 0 };
  if (/^\d+([-/.])\d+\1\d+$/.test(text) && !splitNumber(text)) return { code: 'not_an_amount' };
  if (NEGATIVE.test(text)) return { code: 'negative' };
  if (RANGE.test(text)) return { code: 'range' };
  return readSum(text, options);
}

/**
 * Reads what people type for a price: "$12.99", "1.299,00 €", "3 x 4.50", "free".
 * Gives `{amount}` (null when blank) or `{code, message}`. A file that shows its own
 * `decimalMark`, or holds stored amounts with more `digits`, can override the usual ones.
 */
export function readAmount(typed, options) {
  const { currency, locale, decimalMark = decimalMarkOf(locale) } = options;
  const { digits = digitsOf(currency) } = options;
  const text = String(typed ?? '').trim();
  if (!text) return { amount: null };

  const { mils, code, ...found } = readMils(text, { currency, decimalMark, digits });
  if (!code) return { amount: toAmount(mils, currency) };
  const example = digits === 0 ? '1500' : `12${decimalMark}50`;
  return {
    code,
    message: say(code, { text: text.slice(0, 40), currency, digits, example }),
    ...found,
  };
}
