import { KINDS } from '../../../core/records/kinds.js';
import { beats } from '../../../core/sync/versions.js';
import { versionOf } from './edits.js';
import { keyOf, NOTE } from './format.js';
import { queueUploads } from './images.js';

export function queueRecord(account, ownerId, kind, guestRecord) {
  const key = keyOf(kind, guestRecord.id);
  const record = 'ownerId' in guestRecord ? { ...guestRecord, ownerId } : guestRecord;
  const version = { record, deleted: false };
  const held = account.get(key);
  if (held && !beats(version, held)) return;
  const onServer = held ? versionOf(held) : null;
  const unsent = held?.unsent ?? { baseUpdatedAt: null, onServer };
  queueUploads(account, { kind, ...version });
  account.set(key, { kind, ...version, unsent });
}

/** Queues all of the guest's records on an account's shelf. Doing it again adds nothing. */
export function copyGuestRecords(guest, account, ownerId) {
  for (const kind of KINDS) {
    // The oldest projects go first, so that they are the ones that stay active over a limit.
    const records = [...guest.views.list(kind)].sort(
      (one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt)
    );
    for (const record of records) queueRecord(account, ownerId, kind, record);
  }
  for (const note of guest.views.all(NOTE)) account.set(keyOf(NOTE, note.id), note);
}
