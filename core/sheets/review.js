import { MAX_LENGTH } from '../records/schemas.js';
import { defineMessages } from '../messages.js';
import { formatMoney } from '../money/format.js';
import { toMils } from '../money/mils.js';
import { isPaid, withStatus } from '../tasks.js';

const say = defineMessages('review', {
  wrong_total: 'This says {{stated}}, but its tasks add up to {{sum}}.',
  unclear: 'Not read on import: {{text}}',
});

const isTask = (row) => row.kind === 'task';
const costOf = (row) => toMils(row.task.cost);
const TEXT_FIELDS = ['title', 'piece', 'notes', 'link'];

/** Whether the row can be saved with its unclear cost, date or status moved to its notes. */
export const canKeep = (row) => row.problems.every(({ field }) => !TEXT_FIELDS.includes(field));

function keptAsItIs(row) {
  const notes = [row.task.notes, say('unclear', { text: row.text })].filter(Boolean).join('\n');
  return { ...row, task: { ...row.task, notes: notes.slice(0, MAX_LENGTH.notes) }, problems: [] };
}

function corrected(row, { edits = {}, keepUnclear }) {
  const edit = edits[row.key];
  if (edit?.task) return { ...row, kind: 'task', task: edit.task, problems: [] };
  if (edit?.leaveOut) return { ...row, kind: 'leftOut' };
  return keepUnclear && isTask(row) && row.problems.length > 0 && canKeep(row)
    ? keptAsItIs(row)
    : row;
}

/** Gives each total the sums that it may stand for, the likeliest first. */
function sumsByRow(rows) {
  const counted = rows.filter(isTask);
  const everything = counted.reduce((mils, row) => mils + costOf(row), 0);
  const paid = counted.reduce((mils, row) => mils + (isPaid(row.task) ? costOf(row) : 0), 0);
  const sums = new Map();
  let [soFar, sinceTotal, section, heading] = [0, 0, 0, null];
  for (const row of rows) {
    if (row.kind === 'heading') [heading, section] = [row, 0];
    if (isTask(row)) {
      [soFar, sinceTotal, section] = [soFar, sinceTotal, section].map((sum) => sum + costOf(row));
      if (heading && row.task.piece) sums.set(heading, [section]);
    }
    if (row.kind === 'total') {
      const isOverall = soFar === 0 || (soFar === everything && !/sub|zwischen/i.test(row.text));
      sums.set(row, [
        isOverall ? everything : section,
        section,
        sinceTotal,
        soFar,
        everything,
        paid,
        everything - paid,
      ]);
      [sinceTotal, section, heading] = [0, 0, null];
    }
  }
  return sums;
}

function checked(row, sums, { currency, locale }) {
  if (!sums || !row.amount) return row;
  const stated = toMils(row.amount);
  if (sums.includes(stated)) return { ...row, agrees: true };
  const [shown, sum] = [stated, sums[0]].map((mils) => formatMoney(mils, currency, locale));
  return { ...row, warning: say('wrong_total', { stated: shown, sum }) };
}

function questionsIn(rows) {
  const questions = new Map();
  for (const { code, typed } of rows.flatMap((row) => row.problems)) {
    if (!['day_order', 'per_row', 'unknown_status'].includes(code)) continue;
    const id = code === 'unknown_status' ? `${code} ${typed.toLowerCase()}` : code;
    if (!questions.has(id)) questions.set(id, { id, code, typed });
  }
  return [...questions.values()];
}

/** The currency that most prices are in, when that is not the project's. */
export function otherCurrencyIn(rows) {
  const found = rows.flatMap((row) => row.problems.map(({ currency }) => currency)).filter(Boolean);
  const readable = rows.filter((row) => Number(row.amount) > 0);
  return found.length > readable.length ? found[0] : null;
}

/**
 * What saving would do, once the user's `corrections` are applied: `{edits, keepUnclear}`, where
 * `edits` has `{task}` or `{leaveOut}` by row key. A row with a problem is never in `ready`.
 */
export function reviewRows(read, corrections, options) {
  const edited = read.map((row) => corrected(row, corrections));
  const sums = sumsByRow(edited);
  const rows = edited.map((row) => checked(row, sums.get(row), options));
  const ready = rows.filter((row) => isTask(row) && row.problems.length === 0);
  const unclear = rows.filter((row) => isTask(row) && row.problems.length > 0);
  return {
    rows,
    ready,
    unclear,
    total: ready.reduce((mils, row) => mils + costOf(row), 0),
    warnings: rows.filter((row) => row.warning),
    questions: questionsIn(unclear),
    budget: rows.find((row) => row.kind === 'budget')?.amount ?? null,
  };
}

/** A reviewed task as a record of its project. */
export function toTaskRecord(task, { id, projectId, now }) {
  // Setting a due date sets a reminder, except where our own export says that there was none.
  const { reminderMinutesBefore = task.dueDate ? 0 : null } = task;
  return withStatus({ ...task, id, projectId, reminderMinutesBefore }, task.status, now);
}
