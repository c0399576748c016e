import { z } from 'zod';
import { KINDS, RECORD_SCHEMAS } from '../../../core/records/kinds.js';

// What a shelf holds under each key. docs/storage.md describes it.
const FORMAT_VERSION = 1;

export const STATE_KEY = 'state';
export const NOTE = 'note';
export const UPLOAD = 'upload';
export const keyOf = (kind, id) => `${kind}/${id}`;
export const kindOfKey = (key) => key.slice(0, Math.max(key.indexOf('/'), 0)) || key;

function entrySchema(kind) {
  const version = { record: RECORD_SCHEMAS[kind], deleted: z.boolean() };
  const unsent = z.object({
    baseUpdatedAt: z.string().nullable(),
    sentUpdatedAt: z.string().optional(),
    baseCursor: z.string().optional(),
    onServer: z.object(version).nullable(),
  });
  return z.compile(z.object({ kind: z.literal(kind), ...version, unsent: unsent.optional() }));
}

const noteFields = { id: z.string(), at: z.string(), message: z.string().optional() };
const noteSchema = z.union([
  z.object({ ...noteFields, reason: z.literal('damaged'), text: z.string() }),
  ...KINDS.map((kind) =>
    z.object({
      ...noteFields,
      reason: z.enum(['replaced', 'refused', 'archived']),
      code: z.string().optional(),
      kind: z.literal(kind),
      record: RECORD_SCHEMAS[kind],
      deleted: z.boolean(),
    })
  ),
]);

const uploadSchema = z.object({
  id: z.string(),
  imageKey: z.string(),
  kind: z.enum(KINDS),
  recordId: z.string(),
  refusal: z.object({ code: z.string(), message: z.string() }).optional(),
});

const stateSchema = z.object({
  deviceId: z.string().optional(),
  cursor: z.string().optional(),
  clockOffset: z.number().optional(),
});

const SCHEMAS = new Map([
  [NOTE, noteSchema],
  [STATE_KEY, stateSchema],
  [UPLOAD, uploadSchema],
]);

function schemaOf(kind) {
  if (!SCHEMAS.has(kind) && KINDS.includes(kind)) SCHEMAS.set(kind, entrySchema(kind));
  return SCHEMAS.get(kind);
}

export const encode = (value) => JSON.stringify({ v: FORMAT_VERSION, ...value });

/** The value stored under `key`, or undefined when its text cannot be read. */
export function decode(key, text) {
  try {
    const stored = JSON.parse(text);
    return stored.v === FORMAT_VERSION ? schemaOf(kindOfKey(key)).parse(stored) : undefined;
  } catch {
    return undefined;
  }
}
