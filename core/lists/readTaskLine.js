import { withPlainDigits } from '../money/numbers.js';
import { MAX_LINK_LENGTH } from '../records/fields.js';
import { openingStatus } from '../tasks.js';
import { findCost } from './findCost.js';
import { findPrices, isMarked } from './findPrices.js';
import { guessType } from './guessType.js';
import { stripMarkup } from './markup.js';
import { textProblems } from './rows.js';

const MAX_LINE_LENGTH = 600;
const CUT = '\u0000';
const EDGES = /^[\s\-–—:：=,;|@…]+|(?<![\s\-–—:：=,;|@…(])[\s\-–—:：=,;|@…(]+$/g;
const remark = (words) => RegExp(`(?:[-–—:,(\\[${CUT}] ?)(?:${words})[)\\]!.]*\\s*$`, 'i');

// A closing remark that says where the task stands, and is not part of its name.
const REMARKS = [
  ['done', remark('done|finished|completed?|bought|purchased|arrived|received|got it')],
  ['ordered', remark('ordered|shipped|on (?:its|the) way|in the mail')],
  ['in_progress', remark('wip|in progress|started')],
];
const FREE = remark('free');
const OWNED = remark(
  'already (?:owned?|had|have)(?: (?:it|them|these|this|one))?|owned|(?:from )?(?:my )?stash|had (?:it|them)|on hand|gift(?:ed)?|borrowed'
);

function cutOut(text, spans) {
  const cut = (rest, [start, end]) => `${rest.slice(0, start)}${CUT}${rest.slice(end)}`;
  return [...spans].reverse().reduce(cut, text);
}

// Words and signs that only lead to a price or follow one: "for $5", "$5+", "$5 total".
const LEAD_IN = RegExp(
  `(?:->|→|<|\\b(?:(?:\\d+ )?for|at|(?<!total )costs?|price|(?<=[,(] ?)total):?) ?(?=${CUT})`,
  'gi'
);
const TRAIL_OFF = RegExp(`(?<=${CUT})(?:\\+| ?(?:total\\b|for |[.!]$))`, 'gi');
const BRACKETS_WITH_CUT = RegExp(`[(\\[]([^()[\\]]*${CUT}[^()[\\]]*)[)\\]]`, 'g');

const joinParts = (text) =>
  text
    .split(CUT)
    .map((part) =>
      part
        .replace(/\s+/g, ' ')
        .replace(/\.{2,}/g, '…')
        .replace(EDGES, '')
    )
    .filter(Boolean)
    .reduce((title, part) => `${title}${/^[()]/.test(part) ? ' ' : ', '}${part}`, '')
    .replace(/^,? /, '');

/** The name that is left when the prices have been cut out of a line. */
function tidy(text) {
  const bare = text.replace(LEAD_IN, '').replace(TRAIL_OFF, '');
  const rebracket = (_, inside) => (joinParts(inside) ? `(${joinParts(inside)})` : CUT);
  return joinParts(bare.replace(BRACKETS_WITH_CUT, rebracket));
}

/** Text for other people to read. A number with no currency beside it goes only if `bareToo`. */
export function withoutPrices(line, { currency, bareToo }) {
  const text = withPlainDigits(line);
  const prices = findPrices(text, { currency, locale: 'en' }).filter(
    (price) => bareToo || isMarked(price)
  );
  if (prices.length === 0) return line;
  const spans = prices.map(({ start, end }) => [start, end]);
  // One reading finds a limited number of prices, and no bare ones beside marked ones.
  return withoutPrices(tidy(cutOut(text, spans)), { currency, bareToo });
}

/** How a cost was worked out, "3 yd x $5", is worth having in the shop. */
function workingOf(text, spans) {
  const working = spans.length > 0 ? text.slice(spans[0][0], spans.at(-1)[1]) : '';
  return /\d[^\d.,' ].*\d|\d \D.*\d|\/|each/.test(working) ? text : '';
}

function unread(line) {
  const task = { title: line.trim(), cost: '0', type: 'other', status: 'to_make', link: null };
  return { task, text: '', isItem: true, isTooLong: true };
}

/** Like `readTaskLine`, with what a whole list needs to tell headings and totals from tasks. */
export function readLineParts(line, options) {
  if (line.length > MAX_LINE_LENGTH + MAX_LINK_LENGTH) return unread(line);
  const { text, link, ticked, ...markup } = stripMarkup(line);
  if (text.length > MAX_LINE_LENGTH) return unread(line);
  const price = findCost(text, options);
  const rest = cutOut(text, price?.spans ?? []);

  const [said, words] = REMARKS.find(([, pattern]) => pattern.test(rest)) ?? [];
  const isOwned = !price?.code && !Number(price?.amount) && OWNED.test(rest);
  const title = tidy(rest.replace(words ?? FREE, ''));
  const isPriced = Boolean(price) || FREE.test(rest) || isOwned;
  const type = guessType(title, isPriced);
  const status = ticked || isOwned ? 'done' : said;

  const task = {
    title,
    cost: price?.amount ?? '0',
    type,
    status: status ?? openingStatus(type),
    link,
  };
  const working = workingOf(text, price?.spans ?? []);
  return { task, price, working, text, isPriced, hasStatus: Boolean(status), ...markup };
}

export const problemOf = ({ task, price }) => (price?.code ? price : textProblems(task)[0]);

/** "Contacts $22" → a task to buy. A line that cannot be read for sure has a `message`. */
export function readTaskLine(line, options) {
  const { task, price } = readLineParts(line, options);
  const problem = problemOf({ task, price });
  return problem ? { ...task, code: problem.code, message: problem.message } : task;
}
