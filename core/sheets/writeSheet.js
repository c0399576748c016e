import Papa from 'papaparse';
import { amountForTyping, decimalMarkOf } from '../money/format.js';
import { FORMULA_START } from './formulas.js';

// The headings and words are part of the file format, so they are not translated.
export const EXPORT_HEADINGS = [
  ...['Task', 'Type', 'Status', 'Cost', 'Currency', 'Due date', 'Piece', 'Link', 'Notes'],
  ...['Reminder minutes', 'Completed at'],
];

// Excel reads a CSV as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\ufeff';

const inWords = (value) =>
  value.replace(/(?:^|_)(.)/g, (_, first) => ` ${first.toUpperCase()}`).trim();

/** A project's tasks as CSV, with the separators that Excel expects in this locale. */
export function writeSheet(tasks, { currency, locale }) {
  const rows = tasks.map((task) => [
    task.title,
    inWords(task.type),
    inWords(task.status),
    amountForTyping(task.cost, currency, locale),
    currency,
    task.dueDate,
    task.piece,
    task.link,
    task.notes,
    task.reminderMinutesBefore,
    task.completedAt,
  ]);
  const delimiter = decimalMarkOf(locale) === ',' ? ';' : ',';
  const csv = Papa.unparse([EXPORT_HEADINGS, ...rows], {
    delimiter,
    escapeFormulae: FORMULA_START,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** A name that every file system takes. */
export function sheetFileName(character) {
  return `${character.replace(/[^\p{L}\p{M}\d]+/gu, ' ').trim() || 'Costume'}.csv`;
}
