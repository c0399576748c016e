import { ZipPassThrough } from 'fflate';
import { z } from 'zod';
import { defineMessages } from '../messages.js';
import { id, instant } from '../records/fields.js';
import { KINDS, RECORD_SCHEMAS } from '../records/kinds.js';

// A backup is a ZIP archive of uncompressed files. docs/import-export.md describes it.
export const FORMAT = 'cosplay-planner-backup';
export const VERSION = 1;
export const RECORDS_FILE = 'records.json';
export const CHECKSUMS_FILE = 'checksums.json';
export const pictureFile = (key) => `pictures/${key}.jpg`;

// A ZIP archive without the Zip64 extension ends at 4 GiB and 65,535 files.
export const MAX_BACKUP_BYTES = 4_000_000_000;
export const MAX_PICTURES = 65_000;
export const MAX_ENTRY_BYTES = 100_000_000;

export const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int() });
export const contentsSchema = z.object({
  createdAt: instant,
  ownerId: id.nullable(),
  records: z.object(
    Object.fromEntries(KINDS.map((kind) => [kind, z.array(RECORD_SCHEMAS[kind]).default([])]))
  ),
});
export const checksumsSchema = z.record(z.string(), z.int());

/** The CRC-32 that the archive itself gives these bytes. */
export function checksumOf(bytes) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc;
}

const say = defineMessages('backup', {
  not_a_backup:
    'This is not a whole backup file. Choose the .zip that this app made, or copy it over again.',
  damaged: 'This backup is damaged ({{part}}), so nothing was changed. Try another copy of it.',
  newer: 'This backup was made by a newer version of the app. Update the app, then restore it.',
  too_big: 'A backup holds up to 4 GB and 65,000 pictures, and there is more than that here.',
  other_account: 'The account changed while restoring, so nothing was restored.',
});

/** Its message is fit to show. */
export class BackupError extends Error {
  constructor(code, values) {
    super(say(code, values));
    this.name = 'BackupError';
    this.code = code;
  }
}
