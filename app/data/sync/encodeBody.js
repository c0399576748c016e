import { gzipSync, strToU8 } from 'fflate';

// Fewer edits than this are usually a packet or two, and measuring them would cost as much as packing.
const WORTH_PACKING = 10;
const PACKED = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

const pack = (value) => gzipSync(strToU8(JSON.stringify(value)), { level: 1, mtime: 0 }).slice();

/** A push's body and headers for `http`, gzipped when it is large. */
export function encodeBody(push, http) {
  if (push.edits.length < WORTH_PACKING) return { body: push };
  return { body: http.gzipsText ? push : pack(push), headers: PACKED };
}
