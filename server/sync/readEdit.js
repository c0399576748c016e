import { z } from 'zod';
import { instant } from '../../core/records/fields.js';
import { KINDS, quickSchemaOf, RECORD_SCHEMAS } from '../../core/records/kinds.js';
import { checkInput } from '../http/checkInput.js';
import { cursorSchema } from './cursor.js';
import { say } from './messages.js';

const envelope = z.object({
  deleted: z.boolean().nullish(),
  baseUpdatedAt: instant.nullish(),
  baseCursor: cursorSchema.nullish(),
});

const MARKER_SCHEMAS = Object.fromEntries(
  KINDS.map((kind) => [kind, RECORD_SCHEMAS[kind].pick({ id: true, updatedAt: true })])
);

/**
 * Checks one edit by itself, so that a bad one does not hold up its batch. Returns the edit, or
 * `{ problem }`. A deletion may be a bare marker: an id and a stamp.
 */
export function readEdit(given) {
  const { kind } = given;
  if (!KINDS.includes(kind)) return { problem: say('unknown_kind') };
  const outer = checkInput(envelope, given, 'edit');
  if (outer.problem) return { problem: outer.problem.named };
  const { baseUpdatedAt, baseCursor } = outer.value;
  const deleted = outer.value.deleted ?? false;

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
