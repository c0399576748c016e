import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, refusal } from '../lists/limits.js';
import { readList } from '../lists/readList.js';
import { findTable } from './findTable.js';
import { readSheet } from './readSheet.js';

const WORKBOOK = /^(?:PK\x03\x04|ÐÏ\x11)/;
const BINARY = /[\x00-\x08\x0e-\x19]|^%PDF-|^\{\\rtf/;

function readText(text, options) {
  const table = options.readAs === 'list' ? null : findTable(text, options);
  if (!table) return readList(text, options);
  return table.code ? table : readSheet(table, options);
}

/**
 * Reads a pasted list, pasted cells or a CSV file's text into `{source, name, columns, rows}`
 * (see lists/rows.js), or gives `{code, message}`.
 *
 * `options` are `{currency, locale, today}` and the user's answers: `readAs` ('list' or 'sheet'),
 * `hasHeadings`, `columns` (field by index), `dayOrder` ('dmy' or 'mdy'), `costIs` ('each' or
 * 'row') and `statuses` (pairs of a lower-case word and its status).
 */
export function readImport(whole, options) {
  if (whole.length > MAX_IMPORT_BYTES) return refusal('too_big');
  if (WORKBOOK.test(whole)) return refusal('workbook');
  if (BINARY.test(whole)) return refusal('not_text');

  const text = whole.replace(/\r{1,2}\n|\r/g, '\n').replace(/[\ufeff\u200b\x1a]/g, '');
  const reading = readText(text, options);
  if (reading.code) return reading;
  if (reading.rows.length === 0) return refusal('empty');
  const tasks = reading.rows.filter((row) => row.kind === 'task');
  return tasks.length > MAX_IMPORT_ROWS ? refusal('too_many_rows') : reading;
}
