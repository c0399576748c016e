import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';
import { MAX_IMPORT_BYTES, refusal } from '../lists/limits.js';

/** A file's `{text}`, or `{code, message}`. */
export function decodeFile(bytes) {
  if (bytes.length > MAX_IMPORT_BYTES) return refusal('too_big');
  try {
    return { text: legacyHookDecode(bytes, chardet.detect(bytes) ?? undefined) };
  } catch {
    return refusal('not_text');
  }
}
