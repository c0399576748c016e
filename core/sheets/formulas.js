// A spreadsheet would run a cell that starts like this, so an export puts an apostrophe before it.
// Text that already starts with apostrophes gets one more, so that taking one off is always right.
export const FORMULA_START = /^'*[=+\-@\t\r]/;

export function withoutFormulaGuard(cell) {
  if (cell.startsWith("'") && FORMULA_START.test(cell)) return cell.slice(1);
  return cell;
}
