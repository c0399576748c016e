import { openingStatus } from '../tasks.js';
import { MAX_FILLED_LINES, refusal } from './limits.js';
import { headingText, isRule, namesAPlan, withoutPlanWords } from './lineKinds.js';
import { markKinds } from './outline.js';
import { dayOrderOf, readDay } from './readDay.js';
import { readLineParts } from './readTaskLine.js';
import { BLANK_TASK, problemAt, textProblems } from './rows.js';
import { statusOfWords } from './taskWords.js';

const DUE =
  /[ ,(]+(?:due|by|deadline):? ((?:\d{1,2}(?:st|nd|rd|th)? [a-z]{3,9}|[a-z]{3,9}\.? \d{1,2}(?:st|nd|rd|th)?)(?:,? \d{4})?|\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}|\d{1,2}\/\d{1,2})(?![\d.,]\d|\w)\)?/i;
const MAX_SPLIT_LENGTH = 4000;

function filledLines(text) {
  const lines = [];
  let opensBlock = true;
  for (const [index, raw] of text.split('\n').entries()) {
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
function readEntries(line, options) {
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
      const type = above.task.type === 'other' ? 'buy' : above.task.type;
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

/** In a list written "Wig 25", "Boots 40", most lines end in a number and none has a currency. */
function readAll(lines, options) {
  const entries = lines.flatMap((line) => readEntries(line, options));
  const numbered = entries.filter(
    ({ text, isPriced }) => !isPriced && /\s\d+$/.test(text.slice(-12))
  );
  if (numbered.length < 2 || entries.some(({ price }) => price?.isMarked)) return entries;
  const bare = lines.map((line) => readEntry(line, { ...options, bareCosts: true }));
  const priced = bare.filter((entry) => entry.isPriced);
  const differ = new Set(priced.map(({ task }) => task.title)).size > 1;
  return differ && priced.length >= entries.length * 0.6 ? bare : entries;
}

function sectionUnder(heading, above) {
  const name = headingText(heading.isPriced ? heading.task.title : heading.text);
  const status = statusOfWords(name);
  const outer = heading.indent > above.indent || heading.followsHeading ? above : {};
  if (status) return { ...outer, indent: heading.indent, status };
  const isGeneric = !withoutPlanWords(name);
  return { ...outer, indent: heading.indent, ...(isGeneric ? null : { piece: name }) };
}

function toTask(entry, section, dueDate) {
  const task = { ...BLANK_TASK, ...entry.task, piece: section.piece ?? null, dueDate };
  if (!section.status || entry.hasStatus) return task;
  if (section.status === 'to_buy') task.type = 'buy';
  return { ...task, status: section.status === 'open' ? task.status : section.status };
}

function toRows(entries, options) {
  const dayOrder = options.dayOrder ?? dayOrderOf(entries.map((entry) => entry.due));
  let section = {};
  return entries.map((entry, index) => {
    const { line, source, kind, price } = entry;
    if (kind === 'heading') {
      const followsHeading = entries[index - 1]?.kind === 'heading';
      section = sectionUnder({ ...entry, followsHeading }, section);
      section.isNested = entries[index + 1]?.indent > entry.indent && entry.isItem;
    } else if (section.isNested && entry.indent <= section.indent) section = {};

    const due = readDay(entry.due, { ...options, dayOrder });
    const task = toTask(entry, section, due.day ?? null);
    const problems = textProblems(task);
    if (price?.code) problems.unshift(problemAt('cost', price));
    if (due.code) problems.push(problemAt('dueDate', { ...due, typed: entry.due }));
    if (kind === 'total') section = {};
    const amount = price?.amount ?? null;
    return { key: `${line}.${index}`, line, text: source, kind, task, problems, amount };
  });
}

/** A first heading that names the whole plan is not a piece. */
function opensWithTitle([first, ...rest]) {
  if (first?.kind !== 'heading' || statusOfWords(headingText(first.text))) return false;
  const next = rest.find((entry) => entry.kind === 'heading' || entry.kind === 'task');
  if (namesAPlan(first.text) || next?.kind === 'heading') return true;
  return Boolean(next?.opensBlock) && !rest.some((entry) => entry.kind === 'heading');
}

/** Reads a cost breakdown, a checklist or a Markdown post. */
export function readList(text, options) {
  const lines = filledLines(text);
  if (lines.length > MAX_FILLED_LINES) return refusal('too_many_rows');
  const entries = joinContinuations(readAll(lines, options));
  markKinds(entries);
  const hasTitle = opensWithTitle(entries);
  if (hasTitle) entries[0].kind = 'aside';
  const name = hasTitle ? withoutPlanWords(headingText(entries[0].text)) : '';
  return { source: 'list', name, rows: toRows(entries, options), columns: [] };
}
