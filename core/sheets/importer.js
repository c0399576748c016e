// What the Import screen needs, in one module that it loads only when there is something to read.
export { readImport } from './readImport.js';
export { canKeep, otherCurrencyIn, reviewRows, toTaskRecord } from './review.js';
export { COLUMN_FIELDS } from './headings.js';
