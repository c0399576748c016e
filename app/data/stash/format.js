import { z } from 'zod';
import { KINDS, RECORD_SCHEMAS } from '../../../core/records/kinds.js';
import { FORMAT_VERSION, isIntact } from '../../../core/records/seal.js';

// What a shelf holds under each key. docs/storage.md describes it.
export const STATE_KEY = 'state';
export const NOTE = 'note';
export const UPLOAD = 'upload';
export const keyOf = (kind, id) => `${kind}/${id}`;
export const kindOfKey = (key) => key.slice(0, Math.max(key.indexOf('/'), 0)) || key;

function entrySchema(kind) {
  const version = { record: RECORD_SCHEMAS[kind], deleted: z.boolean().default(false) };
  const unsent = z.object({
    baseUpdatedAt: z.string().nullable(),
    sentUpdatedAt: z.string().optional(),
    baseCursor: z.string().optional(),
    onServer: z.object(version).nullable(),
  });
  return z.compile(z.object({ kind: z.literal(kind), ...version, unsent: unsent.optional() }));
}

function noteSchema() {
  const noteFields = { id: z.string(), at: z.string(), message: z.string().optional() };
  return z.union([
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
}

const uploadSchema = () =>
  z.object({
    id: z.string(),
    imageKey: z.string(),
    kind: z.enum(KINDS),
    recordId: z.string(),
    refusal: z.object({ code: z.string(), message: z.string() }).optional(),
  });

const stateSchema = () =>
  z.object({
    deviceId: z.string().optional(),
    cursor: z.string().optional(),
    clockOffset: z.number().optional(),
  });

const MAKERS = new Map([
  [NOTE, noteSchema],
  [STATE_KEY, stateSchema],
  [UPLOAD, uploadSchema],
]);
// Making a schema takes long enough to show at start-up, so each is made when it is first needed.
const schemas = new Map();

function schemaOf(kind) {
  const make = KINDS.includes(kind) ? entrySchema : MAKERS.get(kind);
  if (make && !schemas.has(kind)) schemas.set(kind, make(kind));
  return schemas.get(kind);
}

/** The value stored under `key`, or undefined when its text cannot be read. */
export function decode(key, text) {
  try {
    const stored = JSON.parse(text);
    if (stored.v !== FORMAT_VERSION) return undefined;
    const { kind, record, deleted = false, unsent } = stored;
    const isTrusted = kind === kindOfKey(key) && isIntact(text);
    if (!isTrusted) return schemaOf(kindOfKey(key)).parse(stored);
    return unsent ? { kind, record, deleted, unsent } : { kind, record, deleted };
  } catch {
    return undefined;
  }
}
