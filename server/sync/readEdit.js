import { z } from 'zod';
import { instant } from '../../core/records/fields.js';
import { KINDS, quickSchemaOf, RECORD_SCHEMAS } from '../../core/records/kinds.js';
import { checkInput } from '../http/checkInput.js';
import { cursorSchema } from './cursor.js';
import { lacksHeadline } from './headlines.js';
import { say } from './messages.js';
import { DELETED, recordKey } from './records.js';

const envelope = z.compile(
  z.object({
    deleted: z.boolean().nullish(),
    partial: z.boolean().nullish(),
    baseUpdatedAt: instant.nullish(),
    baseCursor: cursorSchema.nullish(),
  })
);

const MARKER_SCHEMAS = Object.fromEntries(
  KINDS.map((kind) => [kind, RECORD_SCHEMAS[kind].pick({ id: true, updatedAt: true })])
);

// A field that is left out keeps its stored value, and so must not get its default.
const ifGiven = ([name, field]) => [name, (field.removeDefault?.() ?? field).optional()];
const someTaskFields = z.compile(
  z
    .object(Object.fromEntries(Object.entries(RECORD_SCHEMAS.task.shape).map(ifGiven)))
    .extend(MARKER_SCHEMAS.task.shape)
);

function readRecord({ kind, record }, { deleted, partial }) {
  const whole = checkInput(partial ? someTaskFields : quickSchemaOf(kind), record, 'record');
  if (!whole.problem || !deleted) return whole;
  return { ...checkInput(MARKER_SCHEMAS[kind], record, 'record'), bare: true };
}

/**
 * Checks one edit by itself, so that a bad one does not hold up its batch. Returns `{ problem }`,
 * or the edit with its `result`, which judging fills in. A deletion may be a bare id and stamp.
 */
export function readEdit(given, actorId, result) {
  const { kind } = given;
  if (!KINDS.includes(kind)) return { problem: say('unknown_kind') };
  const outer = checkInput(envelope, given, 'edit');
  if (outer.problem) return { problem: outer.problem.named };
  const { deleted, partial, baseUpdatedAt, baseCursor } = outer.value;
  if (partial && (kind !== 'task' || deleted)) return { problem: say('not_partial') };
  if (!deleted && lacksHeadline(given)) return { problem: say('no_event') };

  const { value: record, problem, bare = false } = readRecord(given, outer.value);
  if (problem) return { problem: problem.named };
  return {
    key: recordKey(kind, record.id, actorId),
    kind,
    record,
    deleted: deleted ?? false,
    partial,
    bare,
    // An imported task says null, because nobody knows when it was finished.
    omitsCompletedAt: given.record.completedAt === undefined,
    baseUpdatedAt,
    baseCursor,
    result,
  };
}

/** A partial edit's whole record, or null unless `stored` is certainly the version it was made on. */
export function completeRecord({ record: fields, baseUpdatedAt }, stored) {
  // Only the given fields have been checked, so the others must have passed today's schema.
  if (!stored?.isChecked || stored.state === DELETED) return null;
  // After a tie, a base with that stamp could be either version.
  if (stored.wonTie || stored.record.updatedAt !== baseUpdatedAt) return null;
  const record = { ...stored.record, ...fields };
  return record.projectId === stored.projectId ? record : null;
}
