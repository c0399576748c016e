import { guessType } from '../lists/guessType.js';
import { stripMarkup, withScheme } from '../lists/markup.js';
import { readDay } from '../lists/readDay.js';
import { BLANK_TASK, problemAt, textProblems } from '../lists/rows.js';
import { statusOfWords, typeOfWords } from '../lists/taskWords.js';
import { defineMessages } from '../messages.js';
import { instant, webLink } from '../records/fields.js';
import { taskSchema } from '../records/schemas.js';
import { openingStatus } from '../tasks.js';
import { readHeading } from './headings.js';
import { readRowCost } from './readCost.js';

const say = defineMessages('sheetRow', {
  unknown_status: '“{{text}}” is not one of the five statuses. Say which one it means.',
  extra_cells:
    'This row has more cells than there are headings, perhaps because a comma split one. Check its name and cost.',
  bad_reminder: '“{{text}}” is not a number of minutes.',
});
const problem = (field, code, typed = '') =>
  problemAt(field, { code, typed, message: say(code, { text: typed.slice(0, 40) }) });

// What spreadsheets and exporters write in a cell that holds nothing.
const NOTHING = /^(?:n\/?a|null|nan|none|-+|—|–|#n\/a)$/i;
const KEPT_AS_TYPED = ['title', 'notes', 'piece'];

/** A row's cells by field. Of several ticked "done" columns, one is enough. */
export function cellsByField(cells, columns) {
  const byField = {};
  for (const { index, field } of columns) {
    const cell = cells[index] ?? '';
    const isNothing = !KEPT_AS_TYPED.includes(field) && NOTHING.test(cell);
    if (
      cell &&
      !isNothing &&
      statusOfWords(field === 'done' ? (byField.done ?? '') : '') !== 'done'
    ) {
      byField[field] = cell;
    }
  }
  return byField;
}

function readStatus({ status, done, ordered }, answers) {
  const meaningOf = (text) => answers.get(text.toLowerCase()) ?? statusOfWords(text);
  const ticked = (text) => (/^\d+[-/.]\d+[-/.]\d+$/.test(text) ? 'done' : meaningOf(text));
  const unknown = [
    status && !meaningOf(status) && status,
    ...[done, ordered].filter((text) => text && !ticked(text)),
  ].find(Boolean);
  if (unknown) return { unknown };
  if (done && ticked(done) !== 'open') return { status: ticked(done) };
  if (status && meaningOf(status) !== 'open') return { status: meaningOf(status) };
  return { status: ordered && ticked(ordered) !== 'open' ? 'ordered' : null };
}

/** Whatever no field of the task took is kept in its notes, under its heading. */
function notesOf(cells, columns, unused) {
  const notes = columns
    .filter(({ index, field }) => cells[index] && (field === 'notes' || unused.includes(field)))
    .map(({ index, heading }) => {
      const isPlain = !heading || readHeading(heading).field === 'notes';
      return isPlain ? cells[index] : `${heading}: ${cells[index]}`;
    });
  return notes.join('\n');
}

function readStamps({ reminder, completedAt }, task, problems) {
  if (reminder) {
    const minutes = taskSchema.shape.reminderMinutesBefore.safeParse(Number(reminder));
    if (minutes.success) task.reminderMinutesBefore = minutes.data;
    else problems.push(problem('reminder', 'bad_reminder', reminder));
  }
  if (task.status === 'done' && completedAt && instant.safeParse(completedAt).success) {
    task.completedAt = completedAt;
  }
}

/** One row of a sheet as `{task, problems, amount}`. */
export function readRow(cells, byField, sheet) {
  const { columns, width, marks, statuses, options } = sheet;
  const named = sheet.isMarkdown && byField.title ? stripMarkup(byField.title) : null;
  const cell = named?.text ?? byField.title ?? '';
  const title = sheet.headingsText ? cell : cell.replace(/:$/, '');
  const cost = readRowCost(byField, marks, options);
  const due = readDay(byField.dueDate ?? '', options);
  const { status, unknown } = readStatus(byField, statuses);
  const knownType = byField.type && typeOfWords(byField.type);
  const isPurchase = status === 'to_buy' || status === 'ordered';
  const isPriced = Boolean(cost.from) && status !== 'to_make';
  const type = knownType || (isPurchase ? 'buy' : guessType(title.slice(0, 200), isPriced));
  const address = withScheme(byField.link ?? '');
  const link = address && webLink.safeParse(address).success ? address : null;

  const unused = [
    ...['unitPrice', 'estimate'].filter((field) => field !== cost.from),
    ...(byField.quantity === '1' ? [] : ['quantity']),
    ...(knownType ? [] : ['type']),
    ...(link ? [] : ['link']),
  ];
  const task = {
    ...BLANK_TASK,
    title,
    type,
    status: status ?? openingStatus(type),
    cost: cost.amount ?? '0',
    dueDate: due.day ?? null,
    piece: byField.piece ?? null,
    link: link ?? named?.link ?? null,
    notes: notesOf(cells, columns, unused),
  };
  const problems = textProblems(task);
  if (cells.length > width)
    problems.push(problem('cost', 'extra_cells', cells.slice(width).join(', ')));
  if (cost.code) problems.push(problemAt('cost', cost));
  if (due.code) problems.push(problemAt('dueDate', { ...due, typed: byField.dueDate }));
  if (unknown) problems.push(problem('status', 'unknown_status', unknown));
  if (sheet.hasReminders) task.reminderMinutesBefore = null;
  readStamps(byField, task, problems);
  return { task, problems, amount: cost.amount ?? null };
}
