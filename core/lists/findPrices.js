import { decimalMarkOf } from '../money/format.js';
import { marksInText } from '../money/marks.js';

const UNITS = {
  yard: 'yards?|yds?|y',
  metre: 'met(?:er|re)s?|m',
  foot: 'feet|foot|ft',
  pound: 'lbs?',
  kilo: 'kg',
  sheet: 'sheets?',
  roll: 'rolls?',
  can: 'cans?',
  spool: 'spools?',
  bottle: 'bottles?',
  pair: 'pairs?',
  hour: 'hours?|hrs?|h',
  each: 'each|ea|apiece|pieces?|pcs?|packs?|units?|items?|stück|stk',
};
const UNIT_TESTS = Object.entries(UNITS).map(([unit, any]) => [unit, RegExp(`^(${any})$`, 'i')]);

export const UNIT = Object.values(UNITS).join('|');
export const QUANTITY = '(?:\\d+ )?\\d/[1-9]|\\d* ?[½¼¾]|\\d*[.,]?\\d+';
export const unitOf = (word) => UNIT_TESTS.find(([, test]) => test.test(word))?.[0];

const LETTER = 'a-zà-öø-žа-я';
const NUMBER = "(?:\\d+(?:[.,']\\d+)*|[.,]\\d+)";
const SCALE = `(?:k(?![${LETTER}])|万)?(?:[.,]--?(?!\\d))?`;
// A space may group thousands, "1 299,90 €", or part two numbers, "$12 100% wool", "size 38 120 €".
const SPACED = '[1-9]\\d{0,2}(?: \\d{3})+(?:[.,]\\d{1,2})?';
const AFTER_MARK = `(?:${SPACED}(?=$|[),;]| -)|${NUMBER})${SCALE}`;
const NUMBERED = String.raw`size|sz|größe|taille|no|nr|number|qty|quantity|count|step|part|day|week|version|v|grit|colou?r|shade|pattern|simplicity|mccall'?s|butterick|burda|waist|bust|hips?|inseam|length|width|height|due|by|at|on|x`;

const HEDGE = /(?:[~≈]|\b(?:about|around|approx\.?|roughly|est\.?|ca\.)) ?$/i;
const FORMER = /\b(?:was|originally|normally|usually|retail|rrp|msrp|instead of|worth|from) $/i;
const SURCHARGE = /^ (?:for |in )?(?:shipping|postage|delivery|s&h|p&p|tax|versand)\b/i;
const MINUS = /(?:^|[\s:(=])-$/;
const QUANTITY_BEFORE = RegExp(
  `(?<![\\d.,/${LETTER}])(${QUANTITY})(?: ?(?:${UNIT})\\.?)? ?(?:[x×*@à]|\\bat) ?$`,
  'i'
);
const QUANTITY_AFTER = RegExp(`^ ?[x×*] ?(${QUANTITY})(?: ?(?:${UNIT}))?(?![\\d${LETTER}])`, 'i');
const PER = RegExp(`^ ?(?:(?:/ ?|per |an? |pro )(${UNIT})|(each|ea|apiece))\\.?(?![a-z])`, 'i');

// With no currency beside it, a number is a price only where nothing else makes sense.
const BARE_END = `(${NUMBER}(?: ?[-+] ?${NUMBER})*)(?= *(?:\\([^()]*\\))? *$)`;
const AFTER_SEPARATOR = RegExp(`(?<=(?:: |:(?<!\\d:)|[=\\t]| -|\\.\\.|…) {0,3}~?)${BARE_END}`);
const WITH_CENTS = /(?<=^|[\s(~×*@]|\d ?x)(\d[\d.,]*[.,]\d\d)(?=\)?\s*$| ?[x×*] ?\d+$| - )/;
const LAST_WORD = RegExp(`(?<= )${BARE_END}`);
const NOT_A_PRICE = RegExp(`\\b(?:${NUMBERED})[\\s.:#=-]*$`, 'i');

function markedPricePattern(currency, decimalMark) {
  const all = marksInText(currency);
  const marks = all.join('|').replace(/\$/g, '\\$');
  const codes = all.filter((mark) => /^[a-z]{3}$/.test(mark)).join('|');
  const before = `(?:(?<![${LETTER}])|(?![${LETTER}]))(?:${marks})(?:(?<=[a-z])\\.)? ?`;
  const after = ` ?(?:${marks})(?:(?<![${LETTER}])|(?![${LETTER}]))`;
  const spacedHere = decimalMark === ',' ? `(?<!\\b(?:${NUMBERED})\\.? )` : '(?<=^|[:=(\\t-] ?)';
  const figure = `(?:${spacedHere}${SPACED}|${NUMBER})${SCALE}`;
  const range = `(?:(?:[-~]| to )(?:${before})?${AFTER_MARK}(?! ?(?:${UNIT})\\b))?`;
  const forms = [
    `\\d+€\\d\\d(?![\\d.,])`,
    `${before}-?${AFTER_MARK}${range}(?: ?(?:${codes})\\b)?`,
    // In "size 38 $20" the sign belongs to the number that follows it.
    `(?<![\\d.,${LETTER}])(?:${NUMBER}-)?${figure}${after}(?!\\d| of )(?:-${figure}${after})?`,
    `\\b\\d+(?:¢| cents\\b${currency === 'GBP' ? '|p\\b' : ''})`,
  ];
  return RegExp(forms.join('|'), 'gi');
}

/** The search stops once a line has more than this many. */
export const MAX_PRICES = 12;
const patterns = new Map();

function markedPrices(text, { currency, locale }) {
  const key = `${currency} ${locale}`;
  if (!patterns.has(key)) patterns.set(key, markedPricePattern(currency, decimalMarkOf(locale)));
  const pattern = patterns.get(key);
  // `matchAll` would copy this long pattern for every line.
  const matches = [];
  pattern.lastIndex = 0;
  while (matches.length <= MAX_PRICES) {
    const match = pattern.exec(text);
    if (!match) break;
    matches.push(match);
  }
  return matches;
}

function barePrice(text, bareCosts) {
  const match =
    AFTER_SEPARATOR.exec(text) ?? WITH_CENTS.exec(text) ?? (bareCosts && LAST_WORD.exec(text));
  if (!match) return [];
  const lead = text.slice(0, match.index);
  return NOT_A_PRICE.test(lead) && !QUANTITY_BEFORE.test(lead) ? [] : [match];
}

function describe(match, text, earliest) {
  const price = { figure: match[0], start: match.index, end: match.index + match[0].length };
  const lead = () => text.slice(Math.max(earliest, price.start - 30), price.start);

  // In "Wig -$5" the dash may be a separator; after a colon or on a discount it is a minus.
  const isRefund = /[:(=] ?-$/.test(lead()) || /coupon|discount|refund|rebate|sold/i.test(text);
  if (isRefund && MINUS.test(lead())) {
    price.figure = `-${price.figure}`;
    price.start -= 1;
  }
  price.isFormer = FORMER.test(lead()) || /^ ?(?:->|→)/.test(text.slice(price.end));
  price.start -= HEDGE.exec(lead())?.[0].length ?? 0;

  if (/\bje $/i.test(lead())) Object.assign(price, { per: 'each', start: price.start - 3 });
  const per = PER.exec(text.slice(price.end));
  if (per) {
    price.per = unitOf(per[1] ?? per[2]);
    price.end += per[0].length;
  }
  const after = QUANTITY_AFTER.exec(text.slice(price.end));
  const before = !after && QUANTITY_BEFORE.exec(lead());
  if (after) price.end += after[0].length;
  if (before) price.start -= before[0].length;
  price.quantity = (after || before)?.[1];
  const trailer = /\+ ?$/.test(lead()) ? SURCHARGE : /^(?:-?ish\b|\?+)/;
  price.end += trailer.exec(text.slice(price.end))?.[0].length ?? 0;
  return price;
}

/** Whether a currency's sign, code or word stands beside the number. */
export const isMarked = ({ figure }) => /[^\d.,' +-]/.test(figure);

/**
 * Every price in a line, as `{figure, start, end, quantity?, per?, isFormer}`.
 * `bareCosts` also takes a plain last number, for lists that are written "Wig 25".
 */
export function findPrices(text, options) {
  if (!/\d/.test(text)) return [];
  const marked = markedPrices(text, options);
  const prices = [];
  for (const match of marked.length ? marked : barePrice(text, options.bareCosts)) {
    const earliest = prices.at(-1)?.end ?? 0;
    if (match.index >= earliest) prices.push(describe(match, text, earliest));
  }
  return prices;
}
