import { randomUUID } from 'node:crypto';
import { inSendingOrder } from '../../core/sync/protocol.js';
import { isDuplicate } from '../db/isDuplicate.js';
import { Refusal } from '../Refusal.js';
import { openBatch } from './batch.js';
import { withChangeLog } from './changeLog.js';
import { findHeadlines } from './headlines.js';
import { judgeEdit } from './judgeEdit.js';
import { say } from './messages.js';
import { carryTasksAlong } from './projectTasks.js';
import { readEdit } from './readEdit.js';
import { LIVE } from './records.js';
import { saveStored } from './saveStored.js';

const collaboratorsOf = (batch, stored) =>
  stored?.projectId ? batch.project(stored.projectId).record.collaboratorIds : [];

// A collaborator's device is sent its own edits too, since it drops them when access lapses.
function tellCollaborators(batch, { before, after }) {
  for (const stored of [before, after]) {
    for (const userId of collaboratorsOf(batch, stored)) batch.log.change(userId, after.key);
  }
}

/** A write as `recordsWritten` tells it. `before` is null unless the record was live. */
const toLifecycleChange = ({ before, after }) => ({
  kind: after.kind,
  ownerId: after.ownerId,
  before: before?.state === LIVE ? before.record : null,
  after: after.record,
  deleted: after.state !== LIVE,
});

/** A bare marker can delete only what is stored, so it waits for the edit that creates its record. */
function inJudgingOrder(batch, edits) {
  const waits = ({ bare, key }) => bare && !batch.get(key);
  return [...inSendingOrder(edits.filter((edit) => !waits(edit))), ...edits.filter(waits)];
}

async function writeBatch(app, trx, context, edits) {
  const batch = await openBatch(trx, context, edits);
  // The account was deleted while this request waited for the lock.
  if (!batch.limitsOf(batch.actorId))
    throw new Refusal(401, 'account_deleted', say('account_deleted'));
  for (const edit of inJudgingOrder(batch, edits))
    Object.assign(edit.result, judgeEdit(batch, edit));
  await carryTasksAlong(batch);

  const written = batch.written();
  if (written.length === 0) return;
  await saveStored(trx, written);
  for (const write of written) tellCollaborators(batch, write);
  const changes = written.map(toLifecycleChange);
  await app.lifecycle.emitSerial('recordsWritten', { trx, actorId: batch.actorId, changes });
}

const idOf = ({ record }) => (typeof record?.id === 'string' ? record.id.slice(0, 64) : null);

async function tryPush(app, actorId, push) {
  const { edits: given, deviceId = randomUUID(), senderId, omitIds } = push;
  const edits = [];
  const withHeadline = await findHeadlines(app.db, given);
  const results = given.map((raw) => {
    const result = omitIds ? {} : { id: idOf(raw) };
    const edit = readEdit(withHeadline(raw), actorId, result);
    if (edit.problem) return { ...result, status: 400, code: 'invalid', message: edit.problem };
    edits.push(edit);
    return result;
  });
  if (edits.length === 0) return results;
  await app.db
    .transaction()
    .execute((trx) =>
      withChangeLog(trx, (log) =>
        writeBatch(app, trx, { actorId, deviceId, senderId, now: app.now(), log }, edits)
      )
    );
  return results;
}

/** Stores a user's edits in one transaction, and returns a result for each, in order. */
export const pushEdits = (app, actorId, push) =>
  tryPush(app, actorId, push).catch((error) => {
    // Another account took one of the new ids at the same moment. A second try sees its record.
    if (isDuplicate(error)) return tryPush(app, actorId, push);
    throw error;
  });
