import { defineMessages } from '../messages.js';

export const MAX_IMPORT_BYTES = 5_000_000;
export const MAX_IMPORT_ROWS = 5000;
export const MAX_COLUMNS = 100;
// Headings and totals are not tasks, so a file is given some room before it is read at all.
export const MAX_FILLED_LINES = MAX_IMPORT_ROWS + 500;

const say = defineMessages('import', {
  too_big: 'This is larger than 5 MB. Split it into smaller files.',
  too_many_rows: 'This has more than 5,000 rows. Split it into smaller lists.',
  too_many_columns: 'This has more than 100 columns. Keep only the ones with your tasks.',
  empty: 'There is nothing to read here. Paste a list, or choose another file.',
  workbook: 'This is a workbook or an archive. Save the sheet as CSV, or copy and paste its cells.',
  not_text: 'This is not a text file. Choose a CSV or a plain text list.',
  open_quote: 'A quotation mark in row {{line}} is never closed. Remove it, or add its partner.',
});

/** What a reader gives instead of rows when it cannot read the text at all. */
export const refusal = (code, values) => ({ code, message: say(code, values) });
