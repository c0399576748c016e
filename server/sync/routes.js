import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { KINDS } from '../../core/records/kinds.js';
import { MAX_EDITS, MAX_WAIT_SECONDS } from '../../core/sync/protocol.js';
import { requireStillSignedIn } from '../auth/sessions.js';
import { perUser } from '../http/perUser.js';
import { Refusal } from '../Refusal.js';
import { cursorSchema } from './cursor.js';
import { say } from './messages.js';
import { CHANGES_PER_PAGE, pageAsJson, pageAsLines, readPage, wasRestoredSince } from './pull.js';
import { pushEdits } from './push.js';

const BODY_LIMIT = 8_000_000;
const JSON_TYPE = 'application/json; charset=utf-8';
const PAGE_FORMATS = {
  json: { type: JSON_TYPE, write: pageAsJson },
  lines: { type: 'text/plain; charset=utf-8', write: pageAsLines },
};

const name = z.string().min(1).max(64).optional();
const senderId = name.describe('A pull with this id leaves out the task edits pushed with it');
const record = z.unknown().describe('A record of its kind, with `id` and `updatedAt`');
const unchecked = (description) => z.unknown().optional().describe(description);

// An edit's own fields are checked later, one edit at a time.
const pushBody = z.object({
  deviceId: name.describe('Edits from one device never count as conflicting'),
  senderId,
  cursor: cursorSchema.optional().describe('Gets 412 if a backup was restored since this cursor'),
  omitIds: z.boolean().optional().describe('Leaves `id` out of the results, which are in order'),
  edits: z
    .array(
      z.object({
        kind: unchecked(KINDS.join(', ')),
        record: record.optional(),
        deleted: unchecked('true to delete the record'),
        partial: unchecked('true when a task’s `record` leaves out the fields that did not change'),
        baseUpdatedAt: unchecked('The stamp of the version that the edit was made on'),
        baseCursor: unchecked('For a deleted project, the cursor at which it was deleted'),
      })
    )
    .max(MAX_EDITS, `Send at most ${MAX_EDITS} edits at a time.`),
});

const result = z.object({
  id: z.string().nullish(),
  status: z.int(),
  code: z.string().optional(),
  message: z.string().optional(),
  record: record.optional(),
  deleted: z.boolean().optional(),
});

const pullQuery = z.object({
  since: cursorSchema.optional(),
  wait: z.coerce.number().min(0).default(0).describe(`Seconds, cut to ${MAX_WAIT_SECONDS}`),
  senderId,
  limit: z.coerce.number().int().min(1).max(CHANGES_PER_PAGE).default(CHANGES_PER_PAGE),
  format: z
    .enum(Object.keys(PAGE_FORMATS))
    .default('json')
    .describe('`lines` gives text: each change on a line, then a line with the other fields'),
});

const flag = z.literal(true).optional();
const page = z.object({
  changes: z.array(
    z.object({ kind: z.enum(KINDS), record, deleted: flag, withProject: flag, gone: flag })
  ),
  notices: z.array(z.looseObject({ type: z.string() })),
  cursor: z.string(),
  ahead: z.array(z.string()).describe('The cursors that the next pages are expected to end at'),
  more: z.boolean(),
  reset: z.boolean(),
  now: z.iso.datetime(),
});

const hasNews = ({ changes, notices, reset }) => changes.length + notices.length > 0 || reset;

async function waitForPage(app, request, reply) {
  const userId = request.user.id;
  const deadline = Date.now() + Math.min(request.query.wait, MAX_WAIT_SECONDS) * 1000;
  let { since } = request.query;
  let watcher;
  reply.raw.once('close', () => watcher.stop());
  for (;;) {
    watcher = app.waker.watch(userId, Math.max(0, deadline - Date.now()));
    try {
      const found = await readPage(app.db, userId, { ...request.query, since });
      if (hasNews(found) || Date.now() >= deadline || !(await watcher.woken)) return found;
      await requireStillSignedIn(app, request);
      since = found.cursor;
      // The request that woke this one is answered first.
      await setImmediate();
    } finally {
      watcher.stop();
    }
  }
}

export default async function syncRoutes(app) {
  app.post(
    '/sync',
    {
      config: perUser(6000),
      bodyLimit: BODY_LIMIT,
      schema: {
        summary: 'Store queued edits. Each gets its own status',
        body: z.compile(pushBody),
        response: { 200: z.object({ results: z.array(result) }) },
      },
    },
    async (request, reply) => {
      const { user, body } = request;
      // Edits to what the backup lacks would be refused, until their device has offered it again.
      if (body.cursor && (await wasRestoredSince(app.db, user.id, body.cursor))) {
        throw new Refusal(412, 'restored', say('restored'));
      }
      const results = await pushEdits(app, user.id, body);
      // As text, the answer skips a second check of records that have just passed one.
      reply.type(JSON_TYPE);
      return JSON.stringify({ results });
    }
  );

  app.get(
    '/sync',
    {
      config: perUser(12_000),
      schema: {
        summary: 'Changes and notices since a cursor, waiting for some if asked to',
        querystring: pullQuery,
        response: { 200: page },
      },
    },
    async (request, reply) => {
      const found = await waitForPage(app, request, reply);
      const { type, write } = PAGE_FORMATS[request.query.format];
      reply.type(type);
      return write(found, app.now());
    }
  );
}
