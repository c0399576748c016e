#!/usr/bin/env node
import { readFileSync, statSync } from 'node:fs';
import { dayOf } from '../core/days.js';
import { MAX_IMPORT_BYTES, refusal } from '../core/lists/limits.js';
import { isCurrency } from '../core/money/currencies.js';
import { decodeFile } from '../core/sheets/decodeFile.js';
import { readImport } from '../core/sheets/readImport.js';
import { reviewRows } from '../core/sheets/review.js';

const USAGE = `Usage: node scripts/preview-import.js FILE CURRENCY [LOCALE]
Prints, as JSON, the tasks that the app's import reads from a list or a sheet.
Example: node scripts/preview-import.js costs.csv EUR de-DE`;

function stop(message, status = 1) {
  console.error(message);
  process.exit(status);
}

function readOptions(code, tag = 'en-US') {
  const currency = code.toUpperCase();
  if (!isCurrency(currency)) stop(`“${code}” is not a currency code, such as USD or EUR.`, 2);
  try {
    const [locale] = Intl.getCanonicalLocales(tag.replace('_', '-'));
    return { currency, locale, today: dayOf(new Date()) };
  } catch {
    return stop(`“${tag}” is not a locale, such as en-US or de-DE.`, 2);
  }
}

function readText(path) {
  try {
    const isTooBig = statSync(path).size > MAX_IMPORT_BYTES;
    return isTooBig ? refusal('too_big') : decodeFile(readFileSync(path));
  } catch (error) {
    return { code: error.code, message: `Cannot open the file: ${error.message}` };
  }
}

// A value that could not be read is null, so that nobody takes it for a reading.
function describe({ task, problems }) {
  if (problems.length === 0) return task;
  const unread = problems.filter(({ field }) => ['cost', 'status'].includes(field));
  return {
    ...task,
    ...Object.fromEntries(unread.map(({ field }) => [field, null])),
    message: problems.map(({ message }) => message).join(' '),
  };
}

const [path, code, tag, ...extra] = process.argv.slice(2);
if (path === '--help' || path === '-h') {
  console.log(USAGE);
  process.exit(0);
}
if (!path || !code || extra.length > 0) stop(USAGE, 2);

const options = readOptions(code, tag);
const file = readText(path);
const reading = file.code ? file : readImport(file.text, options);
if (reading.code) stop(reading.message);

const { rows } = reviewRows(reading.rows, {}, options);
for (const { line, text, kind, warning } of rows) {
  if (warning) console.error(`Line ${line}: ${warning}`);
  if (kind === 'aside') console.error(`Line ${line} is not a task: ${text.slice(0, 80)}`);
}
console.log(JSON.stringify(rows.filter((row) => row.kind === 'task').map(describe), null, 2));
