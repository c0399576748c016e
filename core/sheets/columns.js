import { statusOfWords, typeOfWords } from '../lists/taskWords.js';
import { readHeading } from './headings.js';

const REPEATABLE = ['notes', 'ignore', 'done'];

const most = (values, test) => values.length > 0 && values.filter(test).length * 2 > values.length;
export const looksLikeAmount = (text) =>
  /^[^\p{L}\d]{0,3}\d[\d.,' ]*(?:[^\p{L}\d]{0,2}|[A-Z]{3})$|^[A-Z]{3} ?\d[\d.,']*$/u.test(text);
const looksLikeDay = (text) => /^\d{1,4}([-/.])\d{1,2}\1\d{1,4}$/.test(text);
const looksLikeLink = (text) => /^(?:https?:\/\/|www\.)\S+$/i.test(text);
const isTick = (text) => /^(?:true|false|yes|no|x)$/i.test(text);

function fieldByContent(values) {
  if (most(values, looksLikeLink)) return 'link';
  if (most(values, looksLikeDay)) return 'dueDate';
  if (values.length > 1 && values.every((value, at) => Number(value) === at + 1)) return 'ignore';
  if (most(values, looksLikeAmount)) return 'cost';
  if (most(values, isTick)) return 'done';
  if (values.every(typeOfWords) && new Set(values).size < values.length) return 'type';
  return most(values, statusOfWords) ? 'status' : 'title';
}

/** Some headings mean different things in different sheets, and the cells tell which. */
function fieldByBoth({ field, values }, has) {
  const hasOtherCost = has('cost') || has('price') || has('unitPrice');
  if (field === 'amount') return hasOtherCost ? 'quantity' : 'cost';
  if (field === 'price')
    return has('cost') || has('quantity') || has('amount') ? 'unitPrice' : 'cost';
  if (field === 'ordered' && most(values, (text) => looksLikeAmount(text) && !/^[01]$/.test(text)))
    return 'cost';
  if (field === 'type' && !most(values, typeOfWords) && !has('piece')) return 'piece';
  if (field === 'piece' && !has('type') && values.length > 0 && values.every(typeOfWords)) {
    return values.some((text) => /^(?:buy|sew|craft|make)/i.test(text)) ? 'type' : 'piece';
  }
  if (!field) return most(values, looksLikeLink) ? 'link' : 'notes';
  return field;
}

function withoutHeadings(columns) {
  const fields = columns.map(({ values }) => fieldByContent(values));
  // Of several columns of numbers the last is the cost, and of two of text the more varied the name.
  const variety = (at) => new Set(columns[at].values).size;
  const [one, other] = fields.flatMap((field, at) => (field === 'title' ? [at] : []));
  if (other === one + 1 && variety(other) > variety(one)) fields[one] = 'piece';
  return fields.map((field, at) =>
    field === 'cost' && at < fields.lastIndexOf('cost') ? 'notes' : field
  );
}

function promote(columns, field, candidates) {
  if (columns.some((column) => column.field === field)) return;
  const found = candidates.map((test) =>
    columns.find((column) => !column.isChosen && test(column))
  );
  const column = found.find(Boolean);
  if (column) column.field = field;
}

/**
 * Says what each column that holds anything is for: `{index, heading, field, mark, sample}`.
 * A column that fits no field goes into the notes. `chosen` has the user's word, by index.
 */
export function mapColumns(headings, body, chosen = {}) {
  const width = Math.max(
    headings?.length ?? 0,
    headings ? 0 : Math.max(...body.map((cells) => cells.length))
  );
  const columns = Array.from({ length: width }, (_, index) => {
    const heading = headings?.[index] ?? '';
    const values = body
      .map((cells) => cells[index])
      .filter(Boolean)
      .slice(0, 200);
    return { index, heading, values, ...readHeading(heading), isChosen: index in chosen };
  }).filter(({ heading, values }) => heading || values.length > 0);

  const has = (field) => columns.some((column) => column.field === field);
  const fields = headings
    ? columns.map((column) => (column.heading ? fieldByBoth(column, has) : unheadedField(column)))
    : withoutHeadings(columns);
  columns.forEach((column, at) => (column.field = chosen[column.index] ?? fields[at]));

  const taken = new Set(columns.filter((column) => column.isChosen).map(({ field }) => field));
  for (const column of [...columns].sort((a, b) => a.place - b.place)) {
    if (column.isChosen || REPEATABLE.includes(column.field)) continue;
    if (taken.has(column.field)) column.field = 'notes';
    taken.add(column.field);
  }
  const isText = ({ values }) => fieldByContent(values) === 'title';
  promote(columns, 'title', [
    ({ heading }) => /^(?:description|beschreibung)$/i.test(heading),
    (column) =>
      column.field === 'notes' &&
      !readHeading(column.heading).field &&
      isText(column) &&
      column === columns[0],
    ({ field }) => field === 'piece',
    (column) => column.field === 'notes' && isText(column),
  ]);
  if (!has('unitPrice') && !has('estimate')) {
    promote(columns, 'cost', [
      ({ field, heading }) =>
        field === 'notes' && /cost|price|spen[dt]|preis|kosten/i.test(heading),
      ({ field, values }) =>
        field === 'notes' &&
        most(values, (text) => looksLikeAmount(text) && /[$€£¥]|[.,]\d\d$/.test(text)),
    ]);
  }
  return columns.map(({ index, heading, field, mark, values }) => ({
    index,
    heading,
    field,
    mark,
    sample: values[0] ?? '',
  }));
}

function unheadedField({ values }) {
  if (most(values, isTick)) return 'done';
  return values.every((value) => /^\d+$/.test(value)) ? 'ignore' : 'notes';
}
