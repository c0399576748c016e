import { gzipSync, strToU8 } from 'fflate';

// Below this, a request fits in a few packets either way.
const WORTH_PACKING = 4000;
const JSON_TYPE = { 'Content-Type': 'application/json' };

/** A JSON request's body and headers for `http`, gzipped when it is large. */
export function encodeBody(value, http) {
  const text = JSON.stringify(value);
  if (text.length < WORTH_PACKING) return { body: value };
  const body = http.gzipsText ? text : gzipSync(strToU8(text), { level: 1, mtime: 0 }).slice();
  return { body, headers: { ...JSON_TYPE, 'Content-Encoding': 'gzip' } };
}
