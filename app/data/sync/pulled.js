import { KINDS } from '../../../core/records/kinds.js';
import { FORMAT_VERSION, RECORD_SCHEMAS_EDITION } from '../../../core/records/seal.js';
import { beats, sameVersion } from '../../../core/sync/versions.js';
import { keyOf } from '../stash/format.js';
import { queueUploads } from '../stash/images.js';
import { addNote, setAside } from '../stash/notes.js';
import { readVersion } from './answers.js';

/** The later of what the server was known to hold and what it has now shown. */
export const laterOf = (known, shown) => (known && beats(known, shown) ? known : shown);

// A record offered again after a restore is no edit: it names itself as its base.
export const isOffer = ({ record, unsent }) => unsent.baseUpdatedAt === record.updatedAt;

function takeVersion(shelf, kind, pulled, sealed) {
  const key = keyOf(kind, pulled.record.id);
  const held = shelf.get(key);
  const isAhead = held && beats(held, pulled);
  if (!held?.unsent || sameVersion(held, pulled) || (isOffer(held) && !isAhead)) {
    if (!isAhead) shelf.set(key, { kind, record: pulled.record, deleted: pulled.deleted }, sealed);
    return;
  }
  // An unsent edit stays until the server has judged it.
  const onServer = laterOf(held.unsent.onServer, pulled);
  shelf.set(key, { ...held, unsent: { ...held.unsent, onServer } });
}

function letGo(shelf, kind, id) {
  const held = shelf.get(keyOf(kind, id));
  if (held?.unsent) setAside(shelf, held, { reason: 'refused', code: 'no_access' });
  if (held) shelf.set(keyOf(kind, id), undefined);
}

export function applyChange(shelf, text, edition) {
  const change = JSON.parse(text);
  const { kind, record } = change;
  if (!KINDS.includes(kind)) return;
  if (change.gone) return letGo(shelf, kind, record.id);
  // A task that went with its project is kept whole: it is hidden for as long as the project is.
  const deleted = Boolean(change.deleted) && !change.withProject;
  // A server with these same schemas has checked and sealed it, so its text is stored as it came.
  if (edition === RECORD_SCHEMAS_EDITION && change.v === FORMAT_VERSION) {
    return takeVersion(shelf, kind, { record, deleted }, change.withProject ? undefined : text);
  }
  const pulled = readVersion(kind, { record, deleted });
  if (pulled) return takeVersion(shelf, kind, pulled);
  addNote(shelf, { id: `unread/${record?.id}`, reason: 'damaged', text });
}

export function applyNotice(shelf, notice) {
  const { type, kind = 'project', message } = notice;
  const version = (type === 'replaced' || type === 'archived') && readVersion(kind, notice);
  if (version) setAside(shelf, { kind, ...version }, { reason: type, message });
}

/** The server went back to a backup, so whatever it may have lost is queued again. */
export function offerEverything(shelf, ownerId) {
  for (const entry of KINDS.flatMap((kind) => shelf.views.all(kind))) {
    const { kind, record } = entry;
    const key = keyOf(kind, record.id);
    // Offering someone else's project would make it ours. If it is still shared, it is pulled.
    if (kind === 'project' && record.ownerId !== ownerId) {
      shelf.set(key, undefined);
      continue;
    }
    const baseUpdatedAt = entry.unsent ? entry.unsent.baseUpdatedAt : record.updatedAt;
    queueUploads(shelf, entry);
    shelf.set(key, { ...entry, unsent: { baseUpdatedAt, onServer: null } });
  }
}
