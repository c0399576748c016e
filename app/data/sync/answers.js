import { z } from 'zod';
import { KINDS, quickSchemaOf } from '../../../core/records/kinds.js';

const pageSchema = z.object({
  notices: z.array(z.looseObject({ type: z.string() })),
  cursor: z.string(),
  ahead: z.array(z.string()),
  more: z.boolean(),
  reset: z.boolean(),
  now: z.iso.datetime(),
  edition: z.int(),
});

const resultSchema = z.object({
  status: z.int(),
  code: z.string().optional(),
  message: z.string().optional(),
  record: z.unknown().optional(),
  deleted: z.boolean().optional(),
});
const resultsSchema = z.object({ results: z.array(resultSchema) });

/** Changes stay text. Each is checked by itself, so that one cannot hold up its page. */
export function readPage(answer) {
  const changes = answer.split('\n');
  return { ...pageSchema.parse(JSON.parse(changes.pop())), changes };
}

export const readResults = (answer) => resultsSchema.parse(answer).results;

/** A version from the server, or null when this app cannot read it. */
export function readVersion(kind, { record, deleted = false }) {
  const parsed = KINDS.includes(kind) ? quickSchemaOf(kind).safeParse(record) : null;
  return parsed?.success ? { record: parsed.data, deleted } : null;
}

/** Whether a status turns down the thing that was sent. 401, 408 and 429 are about the request. */
export const refusesItem = (status) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);

/** Whether our server refused what a request held. A proxy's own 4xx counts only for size. */
export const isRefusal = ({ status, body }) =>
  refusesItem(status) && (Boolean(body) || status === 413);
