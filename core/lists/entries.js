import { defineMessages } from '../messages.js';
import { openingStatus } from '../tasks.js';
import { guessType } from './guessType.js';
import { MAX_FILLED_LINES } from './limits.js';
import { isRule, kindOfLabel } from './lineKinds.js';
import { readDay } from './readDay.js';
import { readLineParts } from './readTaskLine.js';

// An entry is one thing that a list names. It is usually a line, but need not be.

const say = defineMessages('list', {
  bare_number: '“{{text}}” has no currency sign, so it can be a cost or a count. Check the cost.',
});

const DUE =
  /[ ,(]{1,3}(?:due|by|deadline):? ((?:\d{1,2}(?:st|nd|rd|th)? [a-z]{3,9}|[a-z]{3,9}\.? \d{1,2}(?:st|nd|rd|th)?)(?:,? \d{4})?|\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}|\d{1,2}\/\d{1,2})(?![\d.,]\d|\w)\)?/i;
const MAX_SPLIT_LENGTH = 4000;

function filledLines(text) {
  const lines = [];
  let opensBlock = true;
  for (const [index, raw] of text.split(/[\n\u2028]/).entries()) {
    const source = raw.trim();
    const isBlank = !source || (source.length < 200 && isRule(source));
    if (!opensBlock && /^={3,}$/.test(source)) lines.at(-1).underlined = true;
    if (!isBlank) {
      const indent = /^\s{0,40}/.exec(raw)[0].replace(/\t/g, '    ').length;
      lines.push({ line: index + 1, source, indent: indent < 2 ? 0 : indent, opensBlock });
    }
    opensBlock = isBlank;
    if (lines.length > MAX_FILLED_LINES) break;
  }
  return lines;
}

function readEntry(line, options) {
  const due = line.source.length < MAX_SPLIT_LENGTH && DUE.exec(line.source);
  const isDate = due && readDay(due[1], { ...options, dayOrder: 'dmy' }).day;
  const parts = readLineParts(isDate ? line.source.replace(due[0], ' ') : line.source, options);
  return { ...line, ...parts, due: isDate ? due[1] : '' };
}

/** "Wig $30, boots $45, contacts $20" is three tasks. */
export function readEntries(line, options) {
  const whole = readEntry(line, options);
  const isCrowded = whole.price?.code === 'several_amounts' || whole.isTooLong;
  if (!isCrowded || line.source.length > MAX_SPLIT_LENGTH) return [whole];
  const parts = line.source
    .split(/(?:[,;]| [|/•]) (?:and )?| and (?=[^,;]*$)/)
    .map((source, at) =>
      readEntry({ ...line, source, opensBlock: line.opensBlock && !at }, options)
    );
  return parts.every((part) => part.isPriced && part.task.title) ? parts : [whole];
}

/** A price or a link on a line of its own belongs to the name above it. */
function joinContinuations(entries) {
  const joined = [];
  for (const entry of entries) {
    const above = entry.opensBlock ? null : joined.at(-1);
    const isNameless = above && /^(?:link|url|price|cost|)$/i.test(entry.task.title);
    if (isNameless && entry.isPriced && !above.isPriced) {
      const { cost } = entry.task;
      const type = guessType(above.task.title, true);
      const status = above.hasStatus ? above.task.status : openingStatus(type);
      Object.assign(above, { isPriced: true, price: entry.price });
      Object.assign(above.task, { cost, type, status, link: above.task.link ?? entry.task.link });
    } else if (isNameless && !entry.isPriced && entry.task.link && !above.task.link) {
      above.task.link = entry.task.link;
    } else {
      joined.push(entry);
      continue;
    }
    above.source += ` ${entry.source}`;
  }
  return joined;
}

/** Where the other prices have their sign, "Buttons - 6" may as well be a count. */
function doubtBareNumber(entry) {
  const { price, text, task } = entry;
  const isBare =
    price && !price.code && !price.isMarked && /^\d+$/.test(text.slice(...price.spans[0]));
  if (!isBare || !Number(task.cost) || kindOfLabel(task.title)) return entry;
  const message = say('bare_number', { text: text.slice(...price.spans[0]) });
  return { ...entry, price: { ...price, code: 'bare_number', message } };
}

/** In a list written "Wig 25", "Boots 40", most lines end in a number and none has a currency. */
function withBareCosts(entries, lines, options) {
  const numbered = entries.filter(
    ({ text, isPriced }) => !isPriced && /\s\d+$/.test(text.slice(-12))
  );
  const marked = entries.filter(({ price }) => price?.isMarked);
  if (marked.length * 2 > entries.length) return entries.map(doubtBareNumber);
  if (numbered.length < 2 || marked.length > 0) return entries;
  const bare = lines.map((line) => readEntry(line, { ...options, bareCosts: true }));
  const priced = bare.filter((entry) => entry.isPriced).map((entry) => entry.task);
  // "Bracer 1", "Bracer 2" are numbered, not priced.
  const areCosts =
    new Set(priced.map(({ title }) => title)).size > priced.length * 0.8 &&
    priced.some(({ cost }) => cost > 4);
  return areCosts && priced.length >= entries.length * 0.6 ? bare : entries;
}

/** The entries of a text, or null when it has too many lines. */
export function entriesIn(text, options) {
  const lines = filledLines(text);
  if (lines.length > MAX_FILLED_LINES) return null;
  const entries = [];
  for (const line of lines) {
    if (entries.push(...readEntries(line, options)) > MAX_FILLED_LINES) return null;
  }
  return joinContinuations(withBareCosts(entries, lines, options));
}
