import { z } from 'zod';
import { instant } from '../../core/records/fields.js';
import { KINDS, quickSchemaOf, RECORD_SCHEMAS } from '../../core/records/kinds.js';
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

const describe = ({ issues: [issue] }) => `${issue.path.join('.') || 'record'}: ${issue.message}`;

/**
 * Checks one edit by itself, so that a bad one does not hold up its batch. Returns the edit, or
 * `{ problem }`. A deletion may be a bare marker: an id and a stamp.
 */
export function readEdit(given) {
  const { kind } = given;
  if (!KINDS.includes(kind)) return { problem: say('unknown_kind') };
  const outer = envelope.safeParse(given);
  if (!outer.success) return { problem: describe(outer.error) };
  const { baseUpdatedAt, baseCursor } = outer.data;
  const deleted = outer.data.deleted ?? false;

  const whole = quickSchemaOf(kind).safeParse(given.record);
  const bare = !whole.success && deleted;
  const parsed = bare ? MARKER_SCHEMAS[kind].safeParse(given.record) : whole;
  if (!parsed.success) return { problem: describe(parsed.error) };
  return { kind, record: parsed.data, deleted, bare, baseUpdatedAt, baseCursor };
}
