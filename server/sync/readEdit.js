import { z } from 'zod';
import { instant } from '../../core/records/fields.js';
import { KINDS, quickSchemaOf, RECORD_SCHEMAS } from '../../core/records/kinds.js';
import { checkInput } from '../http/checkInput.js';
import { cursorSchema } from './cursor.js';
import { lacksHeadline } from './headlines.js';
import { say } from './messages.js';
import { DELETED } from './records.js';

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

const taskMarker = z.compile(MARKER_SCHEMAS.task);

// Its other fields are checked once they are joined to the stored task.
function readPartial({ kind, record: fields }, { deleted, baseUpdatedAt }) {
  if (kind !== 'task' || deleted) return { problem: say('not_partial') };
  const { value: record, problem } = checkInput(taskMarker, fields, 'record');
  return problem ? { problem: problem.named } : { kind, record, fields, baseUpdatedAt };
}

/** A partial edit made whole, or null unless `stored` is certainly the version it was made on. */
export function completeEdit({ key, kind, fields, baseUpdatedAt }, stored) {
  // After a tie, a base with that stamp could be either version.
  if (!stored || stored.state === DELETED || stored.wonTie) return null;
  if (stored.record.updatedAt !== baseUpdatedAt) return null;
  const { data: record } = quickSchemaOf(kind).safeParse({ ...stored.record, ...fields });
  if (record?.projectId !== stored.projectId) return null;
  const omitsCompletedAt = fields.completedAt === undefined;
  return { key, kind, record, deleted: false, bare: false, omitsCompletedAt, baseUpdatedAt };
}

/**
 * Checks one edit by itself, so that a bad one does not hold up its batch. Returns the edit, or
 * `{ problem }`. A deletion may be a bare marker: an id and a stamp. A partial edit has `fields`.
 */
export function readEdit(given) {
  const { kind } = given;
  if (!KINDS.includes(kind)) return { problem: say('unknown_kind') };
  const outer = checkInput(envelope, given, 'edit');
  if (outer.problem) return { problem: outer.problem.named };
  if (outer.value.partial) return readPartial(given, outer.value);
  const { baseUpdatedAt, baseCursor } = outer.value;
  const deleted = outer.value.deleted ?? false;

  if (!deleted && lacksHeadline(given)) return { problem: say('no_event') };

  const whole = checkInput(quickSchemaOf(kind), given.record, 'record');
  const bare = Boolean(whole.problem) && deleted;
  const { value: record, problem } = bare
    ? checkInput(MARKER_SCHEMAS[kind], given.record, 'record')
    : whole;
  if (problem) return { problem: problem.named };
  // An imported task says null, because nobody knows when it was finished.
  const omitsCompletedAt = given.record.completedAt === undefined;
  return { kind, record, deleted, bare, omitsCompletedAt, baseUpdatedAt, baseCursor };
}
