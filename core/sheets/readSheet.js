import {
  headingText,
  isRemark,
  isShouted,
  kindOfLabel,
  withoutPlanWords,
} from '../lists/lineKinds.js';
import { dayOrderOf } from '../lists/readDay.js';
import { BLANK_TASK, textProblems } from '../lists/rows.js';
import { statusOfWords, typeOfWords } from '../lists/taskWords.js';
import { toMils } from '../money/mils.js';
import { readAmount } from '../money/readAmount.js';
import { mapColumns } from './columns.js';
import { decimalMarkIn } from './readCost.js';
import { cellsByField, readRow } from './readRow.js';
import { EXPORT_HEADINGS } from './writeSheet.js';

const COST_FIELDS = ['cost', 'unitPrice', 'estimate'];
const filled = (cells) => cells.filter(Boolean);
const rowAt = ({ line, cells }) => ({ key: String(line), line, text: filled(cells).join(' · ') });

function readingOptions({ headings, delimiter }, columns, fields, options) {
  const columnOf = (field) => columns.find((column) => column.field === field);
  const amounts = fields.flatMap((row) => filled(COST_FIELDS.map((field) => row[field])));
  // Our own export holds stored amounts, which a change of currency can leave more precise.
  const isExport = headings?.join() === EXPORT_HEADINGS.join();
  const numbers = isExport
    ? { digits: 3, decimalMark: delimiter === ';' ? ',' : '.' }
    : { decimalMark: decimalMarkIn(amounts, options.locale) };
  return {
    ...options,
    ...numbers,
    dayOrder: options.dayOrder ?? dayOrderOf(fields.map((row) => row.dueDate ?? '')),
    costMayBeEach:
      !columnOf('unitPrice') && /^(?:costs?|kosten)\W*$/i.test(columnOf('cost')?.heading),
  };
}

function kindOf(cells, byField, sheet) {
  const [first, ...others] = filled(cells);
  if (filled(cells).join() === sheet.headingsText) return 'aside';
  if (typeOfWords(byField.type ?? '') || statusOfWords(byField.status ?? '')) {
    // A label may sit in any column, but a task that is called "Total" has a type or a status.
    const label = !byField.title && filled(cells).map(kindOfLabel).find(Boolean);
    return label || 'task';
  }
  const label = (byField.title ? [byField.title] : filled(cells)).map(kindOfLabel).find(Boolean);
  if (label) return label;
  if (!byField.title && COST_FIELDS.some((field) => byField[field] === first)) return 'total';
  if (others.length > 0) return 'task';
  if (first.startsWith('#') || isRemark(first)) return 'aside';
  const isLabel = /:$/.test(first) || (isShouted(first) && !sheet.isAllShouted);
  return byField.piece || (isLabel && !sheet.hasPieces) ? 'heading' : 'task';
}

function readBody(table, sheet, fields) {
  let piece = null;
  return table.records.map((record, at) => {
    const kind = kindOf(record.cells, fields[at], sheet);
    const row = { ...rowAt(record), kind, ...readRow(record.cells, fields[at], sheet) };
    if (kind === 'heading') piece = headingText(row.text.slice(0, 200));
    else if (kind === 'total') piece = null;
    else if (sheet.piecesRunDown) piece = row.task.piece ?? piece;
    if (kind === 'task' && piece && !row.task.piece) {
      row.task.piece = piece;
      row.problems.push(...textProblems({ title: piece.slice(0, 1), piece }));
    }
    return row;
  });
}

function readPreamble(record, options) {
  const [label, value] = filled(record.cells);
  const amount = kindOfLabel(label) === 'budget' ? readAmount(value, options).amount : null;
  const task = { ...BLANK_TASK, title: label };
  return {
    ...rowAt(record),
    kind: amount ? 'budget' : 'aside',
    task,
    problems: textProblems(task),
    amount,
  };
}

/** A total row can settle whether "Cost" beside a quantity is for one or for all. */
function settledByTotal(read) {
  const agrees = (costIs) => {
    const rows = read(costIs);
    const sum = rows.reduce(
      (mils, row) => mils + (row.kind === 'task' ? toMils(row.task.cost) : 0),
      0
    );
    return rows.some((row) => row.kind === 'total' && toMils(row.amount) === sum);
  };
  return ['row', 'each'].find(agrees);
}

/** Reads a table from `findTable`. `options` may carry the user's answers about it. */
export function readSheet(table, options) {
  const { headings, records, preamble } = table;
  const columns = mapColumns(
    headings,
    records.map(({ cells }) => cells),
    options.columns
  );
  const fields = records.map(({ cells }) => cellsByField(cells, columns));
  const indexOf = (field) => columns.find((column) => column.field === field)?.index;
  const sheet = {
    columns,
    width: headings?.length ?? Infinity,
    headingsText: filled(headings ?? []).join(),
    marks: Object.fromEntries(columns.map(({ field, mark }) => [field, mark])),
    statuses: new Map(options.statuses),
    options: readingOptions(table, columns, fields, options),
    isMarkdown: table.delimiter === '|',
    isAllShouted: fields.every(({ title }) => !title || !/\p{Ll}/u.test(title)),
    hasReminders: indexOf('reminder') !== undefined,
    hasPieces: indexOf('piece') !== undefined,
    // Merged cells to the left of the names are saved once, on their first row.
    piecesRunDown: indexOf('piece') === columns[0]?.index,
  };
  const read = (costIs) =>
    readBody(table, { ...sheet, options: { ...sheet.options, costIs } }, fields);
  let body = read(options.costIs);
  if (body.some((row) => row.problems.some(({ code }) => code === 'per_row'))) {
    body = read(settledByTotal(read));
  }

  const title = preamble.map(({ cells }) => filled(cells)).find((cells) => cells.length === 1)?.[0];
  return {
    source: 'sheet',
    name: withoutPlanWords(headingText(title?.slice(0, 200) ?? '')),
    hasHeadings: Boolean(headings),
    columns,
    rows: [...preamble.map((record) => readPreamble(record, sheet.options)), ...body],
  };
}
