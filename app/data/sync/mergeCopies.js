// A guest who restores a backup gets copies under new ids. If they then sign in to an account that
// has the originals, each copy becomes an edit of its original, and not a second record.
import { ownRecords, pictureKeysIn } from '../../../core/backup/contents.js';
import { lineageOf, lineageOfPicture, NAMED_ALIKE } from '../../../core/backup/lineage.js';
import { relinked } from '../../../core/backup/relinked.js';
import { KINDS } from '../../../core/records/kinds.js';
import { sameContent, stampOf } from '../../../core/sync/versions.js';
import { keyOf } from '../stash/format.js';
import { queueRecord } from '../stash/joinAccount.js';
import { setAside } from '../stash/notes.js';

const wasNeverSent = ({ unsent, deleted }) =>
  Boolean(unsent) && !deleted && !unsent.baseUpdatedAt && !unsent.sentUpdatedAt;

function findOriginals(shelf, ownerId) {
  const synced = (kind) =>
    shelf.views.list(kind).filter(({ id }) => !wasNeverSent(shelf.get(keyOf(kind, id))));
  const records = ownRecords(
    Object.fromEntries(KINDS.map((kind) => [kind, synced(kind)])),
    ownerId
  );
  const ids = new Map();
  for (const kind of KINDS.filter((one) => !NAMED_ALIKE.includes(one))) {
    for (const { id } of records[kind]) ids.set(keyOf(kind, lineageOf(id)), id);
  }
  const pictures = new Map(pictureKeysIn(records).map((key) => [lineageOfPicture(key), key]));
  const idFor = (kind, id) => ids.get(keyOf(kind, lineageOf(id))) ?? id;
  return {
    idFor,
    projectIdFor: (id) => id && idFor('project', id),
    keyFor: (key) => pictures.get(lineageOfPicture(key)) ?? key,
    isMember: () => true,
  };
}

function merge(shelf, ownerId, entry, originals) {
  const { kind, record } = entry;
  const id = originals.idFor(kind, record.id);
  const copy = { kind, record: relinked(kind, { ...record, id }, originals), deleted: false };
  if (id === record.id) {
    shelf.set(keyOf(kind, id), { ...entry, ...copy });
    return;
  }
  shelf.set(keyOf(kind, record.id), undefined);
  const original = shelf.get(keyOf(kind, id));
  if (stampOf(copy) > stampOf(original)) {
    queueRecord(shelf, ownerId, kind, copy.record);
  } else if (stampOf(copy) < stampOf(original) && !sameContent(copy, original)) {
    setAside(shelf, copy, { reason: 'replaced' });
  }
}

/** For a shelf that has pulled everything, before it sends anything. */
export function mergeCopies(shelf, ownerId) {
  const unsent = [...shelf.views.unsent.values()].filter(wasNeverSent);
  if (unsent.length === 0) return;
  const originals = findOriginals(shelf, ownerId);
  const isCopy = (kind, id) => originals.idFor(kind, id) !== id;
  const isInCopy = ({ projectId, projectIds = [projectId] }) =>
    projectIds.some((id) => id && isCopy('project', id));
  for (const entry of unsent) {
    if (isCopy(entry.kind, entry.record.id) || isInCopy(entry.record)) {
      merge(shelf, ownerId, entry, originals);
    }
  }
  shelf.commit();
}
