import { changedFields, SEND_WHOLE } from '../../../core/sync/partialEdits.js';
import { inSendingOrder, MAX_EDITS } from '../../../core/sync/protocol.js';
import {
  earlierOf,
  sameContent,
  sameVersion,
  stampAfter,
  stampOf,
} from '../../../core/sync/versions.js';
import { versionOf } from '../stash/edits.js';
import { keyOf } from '../stash/format.js';
import { setAside } from '../stash/notes.js';
import { isRefusal, readResults, readVersion, refusesItem } from './answers.js';
import { CLOCK_TOLERANCE_MS } from './clock.js';
import { encodeBody } from './encodeBody.js';
import { isOffer, laterOf } from './pulled.js';

const TIMEOUT_MS = 60_000;
const QUICK_ANSWER_MS = 100;

// An edit made while the clock ran fast would beat everything until that time came. It never goes
// back behind a version that was sent before, which may yet arrive.
function withTrueStamp(shelf, entry, now) {
  const { kind, record, unsent } = entry;
  const stamp = stampOf(entry);
  if (stamp <= now.getTime() + CLOCK_TOLERANCE_MS) return entry;
  const updatedAt = stampAfter(unsent.sentUpdatedAt ?? unsent.baseUpdatedAt, now);
  if (Date.parse(updatedAt) >= stamp) return entry;
  const corrected = { ...entry, record: { ...record, updatedAt } };
  shelf.set(keyOf(kind, record.id), corrected);
  return corrected;
}

/** Notes on each record that is still queued which version of it was sent. */
function markSent(shelf, entries) {
  for (const { kind, record } of entries) {
    const key = keyOf(kind, record.id);
    const held = shelf.get(key);
    // Another tab may have sent a later one.
    if (!held?.unsent || Date.parse(held.unsent.sentUpdatedAt) >= stampOf({ record })) continue;
    shelf.set(key, { ...held, unsent: { ...held.unsent, sentUpdatedAt: record.updatedAt } });
  }
}

function canGoInPart({ kind, record, deleted, unsent }) {
  const base = unsent.onServer;
  if (kind !== 'task' || deleted || !base || base.deleted) return false;
  const { updatedAt, projectId } = base.record;
  return updatedAt === unsent.baseUpdatedAt && projectId === record.projectId;
}

const toEdit = ({ kind, record, deleted, unsent }, partial) => ({
  kind,
  record: partial ? changedFields(unsent.onServer.record, record) : record,
  partial: partial || undefined,
  deleted: deleted || undefined,
  baseUpdatedAt: unsent.baseUpdatedAt ?? undefined,
  baseCursor: unsent.baseCursor,
});

function reportLoss(shelf, sent, onServer, { status, code, message }) {
  // The server may hold a version that was sent and never answered.
  const deletesNothing = sent.deleted && !sent.unsent.sentUpdatedAt;
  const changedNothing = onServer ? sameContent(sent, onServer) : deletesNothing;
  if (changedNothing || (status === 409 && isOffer(sent))) return;
  setAside(
    shelf,
    sent,
    status === 409 ? { reason: 'replaced' } : { reason: 'refused', code, message }
  );
}

function settle(shelf, sent, result) {
  const { kind } = sent;
  const key = keyOf(kind, sent.record.id);
  const held = shelf.get(key);
  if (!held?.unsent) return;

  const accepted = result.status === 200;
  const shown = (result.record && readVersion(kind, result)) || (accepted && versionOf(sent));
  // On a tie the pulled copy is kept, since it has the fields that the server fills in.
  const known = held.unsent.onServer;
  const onServer = shown ? laterOf(shown, known ?? shown) : known;

  if (held.record === sent.record || sameVersion(held, sent)) {
    if (!accepted) reportLoss(shelf, sent, onServer, result);
    shelf.set(key, onServer ? { kind, ...onServer } : undefined);
  } else {
    // It was edited again while this version was on its way, and stays in the queue.
    const baseUpdatedAt = accepted
      ? earlierOf(sent.record.updatedAt, shown.record.updatedAt)
      : held.unsent.baseUpdatedAt;
    shelf.set(key, { ...held, unsent: { ...held.unsent, baseUpdatedAt, onServer } });
  }
}

/** Sends a shelf's unsent edits until none is left. */
export async function pushAll({ shelf, http, sender, cursor, signal }) {
  async function send(entries, edits) {
    const { deviceId, id: senderId } = sender;
    const push = { deviceId, senderId, cursor: cursor(), omitIds: true, edits };
    const { body, headers } = encodeBody(push, http);
    function storeMarks() {
      clearTimeout(timer);
      markSent(shelf, entries);
      shelf.flush();
    }
    // The marks are made while the request travels, and a quick answer leaves few to make.
    const timer = setTimeout(storeMarks, QUICK_ANSWER_MS);
    signal.addEventListener('abort', storeMarks);
    try {
      return readResults(await http.post('/sync', body, { headers, signal, timeout: TIMEOUT_MS }));
    } catch (error) {
      if (!signal.aborted) storeMarks();
      throw error;
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', storeMarks);
    }
  }

  const wantedWhole = new Set();
  let size = MAX_EDITS;
  while (shelf.views.unsent.size > 0 && !signal.aborted) {
    const now = shelf.now();
    const queued = inSendingOrder(shelf.views.unsent.values()).slice(0, size);
    const entries = queued.map((entry) => withTrueStamp(shelf, entry, now));
    const edits = entries.map((entry) =>
      toEdit(entry, canGoInPart(entry) && !wantedWhole.has(entry.record.id))
    );
    let results;
    try {
      results = await send(entries, edits);
    } catch (error) {
      sender.renew();
      if (!isRefusal(error) || ![400, 413].includes(error.status)) throw error;
      // The whole request was refused: halve it until the edit at fault is alone.
      size = Math.ceil(entries.length / 2);
      if (entries.length > 1) continue;
      results = [error];
    }
    if (signal.aborted) return;
    if (results.some(({ status, record }) => status !== 200 || record)) sender.renew();

    let allAnswered = true;
    entries.forEach((entry, index) => {
      const status = results[index]?.status;
      if (status === SEND_WHOLE && edits[index].partial) wantedWhole.add(entry.record.id);
      else if (status === 200 || refusesItem(status)) settle(shelf, entry, results[index]);
      else allAnswered = false;
    });
    markSent(shelf, entries);
    shelf.commit();
    if (!allAnswered) throw new Error('The server left some edits unanswered.');
    size = Math.min(size * 2, MAX_EDITS);
  }
}
