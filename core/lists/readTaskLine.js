import { defineMessages } from '../messages.js';
import { MAX_LENGTH } from '../records/schemas.js';
import { openingStatus } from '../tasks.js';
import { findCost } from './findCost.js';
import { guessType } from './guessType.js';
import { stripMarkup } from './markup.js';

const say = defineMessages('line', {
  no_title: 'This needs a name, such as “Silver wig”.',
  long_title: 'The name is too long. Keep it to {{max}} characters.',
});

const MAX_LINE_LENGTH = 600;
const CUT = '\u0000';
const EDGES = /^[\s\-–—:：=,;|@…]+|(?:[\s\-–—:：=,;|@…(]|\.{2,})+$/g;
const remark = (words) => RegExp(`(?:[-–—:,(\\[${CUT}] ?)(?:${words})[)\\]!.]*\\s*$`, 'i');

// A closing remark that says where the task stands, and is not part of its name.
const REMARKS = [
  ['done', remark('done|finished|completed?|bought|purchased|arrived|received|got it')],
  ['ordered', remark('ordered|shipped|on (?:its|the) way|in the mail')],
  ['in_progress', remark('wip|in progress|started')],
];
const FREE = remark('free');
const OWNED = remark(
  'already (?:owned?|had|have)(?: (?:it|them|these|this|one))?|owned|(?:from )?(?:my )?stash|had it|on hand|gift(?:ed)?|borrowed'
);

export function titleProblem(title) {
  const code = title ? title.length > MAX_LENGTH.title && 'long_title' : 'no_title';
  return code ? { code, message: say(code, { max: MAX_LENGTH.title }) } : null;
}

function cutOut(text, spans) {
  const cut = (rest, [start, end]) => `${rest.slice(0, start)}${CUT}${rest.slice(end)}`;
  return [...spans].reverse().reduce(cut, text);
}

function tidy(text) {
  const parts = text
    .replace(RegExp(`[(\\[][\\s${CUT}=]*[)\\]]`, 'g'), CUT)
    .replace(RegExp(`\\b(?:for|at|costs?|price|total):? ?(?=${CUT})`, 'gi'), '')
    .replace(RegExp(`(?<=${CUT}) ?(?:total\\b|for |[.!]$)`, 'gi'), '')
    .split(CUT);
  return parts
    .map((part) => part.replace(/\s+/g, ' ').replace(EDGES, ''))
    .filter(Boolean)
    .join(' ');
}

/** Like `readTaskLine`, with what a whole list needs to tell headings and totals from tasks. */
export function readLineParts(line, options) {
  if (line.length > MAX_LINE_LENGTH + 2000 || stripMarkup(line).text.length > MAX_LINE_LENGTH) {
    const task = { title: line.trim(), cost: '0', type: 'other', status: 'to_make', link: null };
    return { task, problem: titleProblem(line), text: task.title, isItem: true };
  }
  const { text, link, ticked, isItem } = stripMarkup(line);
  const price = findCost(text, options);
  const rest = cutOut(text, price?.spans ?? []);

  const [said, words] = REMARKS.find(([, pattern]) => pattern.test(rest)) ?? [];
  const isOwned = !price?.code && !Number(price?.amount) && OWNED.test(rest);
  const isFree = FREE.test(rest);
  const title = tidy(rest.replace(words ?? FREE, ''));
  const isPriced = Boolean(price) || isFree || isOwned;
  const type = guessType(title, isPriced);
  const status = ticked || isOwned ? 'done' : (said ?? openingStatus(type));

  const task = { title, cost: price?.amount ?? '0', type, status, link };
  const doubt = price?.code && { code: price.code, message: price.message };
  return { task, problem: doubt || titleProblem(title), text, isItem, isPriced };
}

/** "Contacts $22" → a task to buy. A line that cannot be read for sure has a `message`. */
export function readTaskLine(line, options) {
  const { task, problem } = readLineParts(line, options);
  return { ...task, ...problem };
}
