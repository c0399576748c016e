import { readCursor, writeCursor } from './cursor.js';
import { LIVE, WITH_PROJECT } from './records.js';

export const CHANGES_PER_PAGE = 1000;
const NOTICES_PER_PAGE = 200;

const readHead = (db, userId) =>
  db
    .selectFrom('syncEpoch')
    .select((eb) => [
      'epoch',
      eb.selectFrom('syncCounter').select('seq').where('userId', '=', userId).as('seq'),
    ])
    .executeTakeFirstOrThrow();

const readChanges = (db, userId, { after, upTo, senderId }) =>
  db
    .selectFrom('change')
    .leftJoin('record', (join) =>
      join.onRef('record.key', '=', 'change.key').on((eb) => {
        const shared = eb
          .selectFrom('projectMember')
          .select('projectId')
          .where('userId', '=', userId);
        return eb.or([eb('record.ownerId', '=', userId), eb('record.projectId', 'in', shared)]);
      })
    )
    .select(['change.key', 'change.seq', 'record.state', 'record.body'])
    .where('change.userId', '=', userId)
    .where('change.seq', '>', after)
    .where('change.seq', '<=', upTo)
    .$if(Boolean(senderId), (query) =>
      query.where((eb) => eb.or([eb('heldBy', 'is', null), eb('heldBy', '!=', senderId)]))
    )
    .orderBy('change.seq')
    .limit(CHANGES_PER_PAGE)
    .execute();

const readNotices = (db, userId, { after, upTo }) =>
  db
    .selectFrom('notice')
    .select(['seq', 'body'])
    .where('userId', '=', userId)
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .orderBy('seq')
    .limit(NOTICES_PER_PAGE)
    .execute();

// Bodies were checked when they were stored, so they go out without being parsed again.
function changeAsJson({ key, state, body }) {
  const [kind, id] = key.split('/', 2);
  if (!body) return JSON.stringify({ kind, record: { id }, gone: true });
  if (state === LIVE) return `{"kind":"${kind}","record":${body}}`;
  const withProject = state === WITH_PROJECT ? ',"withProject":true' : '';
  return `{"kind":"${kind}","record":${body},"deleted":true${withProject}}`;
}

/** One page of what is new to a user since a cursor. Changes and notices are JSON texts. */
export async function readPage(db, userId, { since, senderId }) {
  // The counter is read first: every number up to it is committed.
  const head = await readHead(db, userId);
  const upTo = head.seq ?? 0;
  const given = readCursor(since);
  const reset = Boolean(given) && (given.epoch !== head.epoch || given.changes > upTo);
  const resumed = reset ? null : given;
  const from = resumed ?? { changes: 0, notices: upTo };

  const span = { after: from.changes, upTo, senderId: resumed && senderId };
  const changes = from.changes < upTo ? await readChanges(db, userId, span) : [];
  const notices =
    from.notices < upTo ? await readNotices(db, userId, { after: from.notices, upTo }) : [];
  const reached = {
    epoch: head.epoch,
    changes: changes.length === CHANGES_PER_PAGE ? changes.at(-1).seq : upTo,
    notices: notices.length === NOTICES_PER_PAGE ? notices.at(-1).seq : upTo,
  };
  return {
    changes: changes.map(changeAsJson),
    notices: notices.map(({ body }) => body),
    cursor: writeCursor(reached),
    more: reached.changes < upTo || reached.notices < upTo,
    reset,
  };
}

export function pageAsJson({ changes, notices, ...rest }, now) {
  const tail = JSON.stringify({ ...rest, now }).slice(1);
  return `{"changes":[${changes}],"notices":[${notices}],${tail}`;
}
