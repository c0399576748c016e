import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';
import { MAX_IMPORT_BYTES, refusal } from '../lists/limits.js';

// A sheet is too short to tell apart look-alike code pages, so only the usual ones are offered.
const SAVED_BY_SPREADSHEETS = {
  includeEncodings: ['utf-8', 'utf-8-sig', 'utf-16', 'cp1252', 'cp1251', 'shift_jis'],
  maxBytes: MAX_IMPORT_BYTES,
};

/** A file's `{text}`, or `{code, message}`. */
export function decodeFile(bytes) {
  if (bytes.length > MAX_IMPORT_BYTES) return refusal('too_big');
  try {
    return { text: legacyHookDecode(bytes, chardet.detect(bytes, SAVED_BY_SPREADSHEETS).encoding) };
  } catch {
    return refusal('not_text');
  }
}
