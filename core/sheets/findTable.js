import Papa from 'papaparse';
import { MAX_COLUMNS, MAX_FILLED_LINES, refusal } from '../lists/limits.js';
import { withoutEmphasis } from '../lists/markup.js';
import { looksLikeAmount } from './columns.js';
import { readHeading } from './headings.js';
import { withoutFormulaGuard } from './formulas.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROWS = 30;
const MARKDOWN_RULE = /^:?-+:?$/;

function cleanCells(data, delimiter) {
  const cells = data.map((cell) => withoutFormulaGuard(cell.trim()));
  while (cells.at(-1) === '') cells.pop();
  if (cells.length === 1 && /^```\w*$/.test(cells[0])) return [];
  if (delimiter !== '|') return cells;
  const isRule = cells.some(Boolean) && cells.every((cell) => !cell || MARKDOWN_RULE.test(cell));
  return isRule && cells.length > 1
    ? []
    : cells.map((cell) => withoutEmphasis(cell.slice(0, 3000)));
}

/** People who type a sheet by hand put a space before a quoted cell, which would unquote it. */
function withTightQuotes(text, delimiter) {
  if (!',;'.includes(delimiter) || text.includes('""')) return text;
  const spaced = RegExp(`${delimiter} {1,8}"(?=[^",;\\n][^"]*" *(?:${delimiter}|$))`, 'gm');
  return text.replace(spaced, `${delimiter}"`);
}

/** The rows that hold anything, as `{line, cells}`, and the row of a broken quotation if any. */
function parse(text, delimiter, { limit, quoteChar = '"' }) {
  const records = [];
  let line = 0;
  let openQuoteLine = null;
  function step({ data, errors }, parser) {
    line += 1;
    if (errors.length > 0) openQuoteLine ??= line;
    const cells = cleanCells(data, delimiter);
    if (cells.length > 0) records.push({ line, cells });
    if (records.length > limit) parser.abort();
  }
  Papa.parse(withTightQuotes(text, delimiter), { delimiter, newline: '\n', quoteChar, step });
  return { records, openQuoteLine };
}

function headingScore({ cells }) {
  const filled = cells.slice(0, MAX_COLUMNS).filter(Boolean);
  if (filled.length < 2) return 0;
  const fields = new Set(filled.map((cell) => readHeading(cell).field).filter(Boolean));
  const [hasName, hasCost] = [fields.has('title'), fields.has('cost') || fields.has('price')];
  // A figure among the headings is data, or else a summary beside a table that is beyond doubt.
  if (filled.some(looksLikeAmount)) return hasName && hasCost ? fields.size : 0;
  return fields.size >= 2 || hasName || hasCost ? fields.size : 0;
}

function findHeader(records) {
  const scores = records.slice(0, SAMPLE_ROWS).map(headingScore);
  const score = Math.max(0, ...scores);
  const at = scores.indexOf(score);
  // One familiar word proves little, unless it is at the top.
  return score >= 2 || (score === 1 && at === 0) ? { at, score } : { at: -1, score: 0 };
}

/** Prose puts a space after a comma, and a price has a digit on both sides of one. */
function hasCommasOfItsOwn(sample) {
  const lines = sample
    .replace(/"[^"]*"/g, 'text')
    .split('\n')
    .filter((line) => line.includes(','));
  return lines.filter((line) => /, |^[^,]*\d,[\d-]/.test(line)).length * 2 >= lines.length;
}

/** With no headings to go by, most rows must be split, and commas must not be a list's own. */
function isGrid(records, delimiter, sample) {
  const split = records.filter(
    ({ cells }) =>
      cells.filter(Boolean).length > 1 && !/^(?:[-*•◦⁃]|\d+[.)])$/.test(cells.find(Boolean))
  );
  if (split.length < records.length * 0.6 || split.length === 0) return false;
  if (delimiter === '\t') return true;
  if (records.length < 2) return false;
  if (delimiter === ',' && hasCommasOfItsOwn(sample)) return false;
  return split.filter(({ cells }) => cells.some(looksLikeAmount)).length * 2 >= split.length;
}

function chooseDelimiter(text, insist) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const readings = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map((delimiter) => {
    const { records } = parse(sample, delimiter, { limit: SAMPLE_ROWS });
    return { delimiter, records, score: findHeader(records).score };
  });
  const [best] = [...readings].sort((a, b) => b.score - a.score);
  if (best?.score >= 2) return best.delimiter;
  const grid = readings.find(({ records, delimiter }) => isGrid(records, delimiter, sample));
  return grid?.delimiter ?? (insist ? (best?.delimiter ?? ',') : null);
}

/**
 * Splits text into `{delimiter, preamble, headings, records}`, or gives null if it is not a table.
 * `hasHeadings` and `readAs` are the user's corrections.
 */
export function findTable(whole, { readAs, hasHeadings }) {
  const [hint = '', declared] = /^"?sep=([\t;,|])"?\n/i.exec(whole) ?? [];
  const text = whole.slice(hint.length);
  const delimiter = declared ?? chooseDelimiter(text, readAs === 'sheet');
  if (!delimiter) return null;

  let { records, openQuoteLine } = parse(text, delimiter, { limit: MAX_FILLED_LINES });
  // Copied cells are quoted only when they hold a line break, so a stray mark is just text.
  if (openQuoteLine && '\t|'.includes(delimiter)) {
    ({ records, openQuoteLine } = parse(text, delimiter, {
      limit: MAX_FILLED_LINES,
      quoteChar: '\0',
    }));
  }
  if (openQuoteLine) return refusal('open_quote', { line: openQuoteLine });
  if (records.length > MAX_FILLED_LINES) return refusal('too_many_rows');
  if (records.some(({ cells }) => cells.length > MAX_COLUMNS)) return refusal('too_many_columns');

  const found = findHeader(records).at;
  const at = hasHeadings === undefined ? found : hasHeadings ? Math.max(found, 0) : -1;
  return {
    delimiter,
    preamble: records.slice(0, Math.max(at, 0)),
    headings: records[at]?.cells ?? null,
    records: records.slice(at + 1),
  };
}
