// A value's stored text, with a checksum. A record passes its schema before it is sealed. If its
// text is still the same and so are the schemas, it would pass again, and the checksum shows that
// in a tenth of the time.
import crc32 from 'crc-32';

export const FORMAT_VERSION = 1;

/** Changes with the record schemas, so that older records meet the new ones. A test gives it. */
export const RECORD_SCHEMAS_EDITION = -1564584351;

const OPENING = '{"checksum":';
const SEALS = /^\{"checksum":-?\d+,"v":\d+,/gm;

const checksumOf = (fields, crc = crc32.str) => crc(fields, RECORD_SCHEMAS_EDITION >>> 0) | 0;

/** `crc` is for a platform that has a faster CRC-32 of its own. */
export function seal(value, crc) {
  const fields = JSON.stringify({ v: FORMAT_VERSION, ...value }).slice(1);
  return `${OPENING}${checksumOf(fields, crc)},${fields}`;
}

export function isIntact(text, crc) {
  const comma = text.indexOf(',');
  return Number(text.slice(OPENING.length, comma)) === checksumOf(text.slice(comma + 1), crc);
}

/** Sealed texts, one on each line, as plain JSON. */
export const withoutSeals = (lines) => lines.replace(SEALS, '{');
