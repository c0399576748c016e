import { entriesIn } from './entries.js';
import { refusal } from './limits.js';
import { headingText, namesAPlan, withoutPlanWords } from './lineKinds.js';
import { markKinds } from './outline.js';
import { dayOrderOf, readDay } from './readDay.js';
import { BLANK_TASK, problemAt, textProblems } from './rows.js';
import { statusOfWords } from './taskWords.js';

function sectionUnder(heading, above) {
  const name = headingText(heading.isPriced ? heading.task.title : heading.text);
  const status = statusOfWords(name);
  const outer = heading.indent > above.indent || heading.followsHeading ? above : {};
  if (status) return { ...outer, indent: heading.indent, status };
  const isGeneric = !withoutPlanWords(name);
  return { ...outer, indent: heading.indent, ...(isGeneric ? null : { piece: name }) };
}

function toTask(entry, section, dueDate) {
  const task = {
    ...BLANK_TASK,
    ...entry.task,
    piece: section.piece ?? null,
    dueDate,
    notes: entry.working ?? '',
  };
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
      section.lastIndex = index + entry.reach;
    } else if (index > section.lastIndex) section = {};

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
  if (namesAPlan(first.text) || next?.kind === 'heading' || rest[0]?.kind === 'budget') return true;
  return Boolean(next?.opensBlock) && !rest.some((entry) => entry.kind === 'heading');
}

/** Reads a cost breakdown, a checklist or a Markdown post. */
export function readList(text, options) {
  const entries = entriesIn(text, options);
  if (!entries) return refusal('too_many_rows');
  markKinds(entries);
  const hasTitle = opensWithTitle(entries);
  if (hasTitle) entries[0].kind = 'aside';
  const name = hasTitle ? withoutPlanWords(headingText(entries[0].text)) : '';
  return { source: 'list', name, rows: toRows(entries, options), columns: [] };
}
