import { RECORD_SCHEMAS_EDITION, withoutSeals } from '../../core/records/seal.js';
import { builtOnce } from '../db/builtOnce.js';
import { readCursor, writeCursor } from './cursor.js';
import { withoutFalseSeal } from './storedBody.js';

export const CHANGES_PER_PAGE = 1000;
const NOTICES_PER_PAGE = 200;
const PAGES_AHEAD = 4;

const selectHead = builtOnce((db, userId) =>
  db
    .selectFrom('syncEpoch')
    .select((eb) => [
      'epoch',
      eb.selectFrom('syncLock').select('seq').where('ownerId', '=', userId).as('own'),
      eb.selectFrom('syncCounter').select('seq').where('userId', '=', userId).as('logged'),
    ])
);

async function readHead(db, userId) {
  const [{ epoch, own, logged }] = await selectHead(db, userId);
  return { epoch, own: own ?? 0, logged: logged ?? 0 };
}

const isPast = (given, head) =>
  Boolean(given) &&
  (given.epoch !== head.epoch || given.own > head.own || given.shared > head.logged);

/** Whether the server has gone back to a backup since it gave out this cursor. */
export const wasRestoredSince = async (db, userId, cursor) =>
  isPast(readCursor(cursor), await readHead(db, userId));

const ownChanges = (db, userId, senderId) =>
  db
    .selectFrom('record')
    .select(['seq', 'body'])
    .where('ownerId', '=', userId)
    .where((eb) => eb.or([eb('heldBy', 'is', null), eb('heldBy', '!=', senderId)]));

const sharedChanges = (db, userId) =>
  db
    .selectFrom('change')
    .select((eb) => {
      const joined = eb
        .selectFrom('projectMember')
        .select('projectId')
        .where('userId', '=', userId);
      const inReach = eb
        .selectFrom('record')
        .select('body')
        .whereRef('record.key', '=', 'change.key')
        // A former collaborator can come to own an id, once its owner's account is gone.
        .where((row) => row('ownerId', '=', userId).or('projectId', 'in', joined));
      return ['key', 'seq', inReach.as('body')];
    })
    .where('userId', '=', userId);

const noticesFor = (db, userId) =>
  db.selectFrom('notice').select(['seq', 'body']).where('userId', '=', userId);

/** Returns a reader of up to `limit` rows numbered after `after`, and the number they reach. */
function spanReader(select) {
  const selectSpan = builtOnce((db, userId, senderId, after, upTo, limit) =>
    select(db, userId, senderId)
      .where('seq', '>', after)
      .where('seq', '<=', upTo)
      .orderBy('seq')
      .limit(limit)
  );
  return async ({ db, userId, senderId }, after, upTo, limit) => {
    if (after >= upTo || limit === 0) return { rows: [], reached: Math.min(after, upTo) };
    const rows = await selectSpan(db, userId, senderId, after, upTo, limit);
    return { rows, reached: rows.length === limit ? rows.at(-1).seq : upTo };
  };
}

const readOwn = spanReader(ownChanges);
const readShared = spanReader(sharedChanges);
const readNotices = spanReader(noticesFor);

const selectPageEnd = builtOnce((db, userId, after, upTo) =>
  db
    .selectFrom('record')
    .select('seq')
    .where('ownerId', '=', userId)
    .where('seq', '>', after)
    .where('seq', '<', upTo)
    .orderBy('seq')
    .limit(1)
    .offset(CHANGES_PER_PAGE - 1)
);

/** Where the next full pages of own records will end, unless those records change first. */
async function pageEndsAfter(db, userId, after, upTo, pages = PAGES_AHEAD) {
  if (pages === 0 || upTo - after <= CHANGES_PER_PAGE) return [];
  const [end] = await selectPageEnd(db, userId, after, upTo);
  return end ? [end.seq, ...(await pageEndsAfter(db, userId, end.seq, upTo, pages - 1))] : [];
}

function goneChange(key) {
  const [kind, id] = key.split('/', 2);
  return JSON.stringify({ kind, record: { id }, gone: true });
}

/** One page of what is new to a user since a cursor. Changes and notices are JSON texts. */
export async function readPage(db, userId, { since, senderId, limit }) {
  // The counters are read first: every number up to them is committed.
  const head = await readHead(db, userId);
  const given = readCursor(since);
  const reset = isPast(given, head);
  const resumed = reset ? null : given;
  const from = resumed ?? { own: 0, shared: 0, notices: head.logged };

  const reader = { db, userId, senderId: (resumed && senderId) ?? '' };
  const own = await readOwn(reader, from.own, head.own, limit);
  const shared = await readShared(reader, from.shared, head.logged, limit - own.rows.length);
  // Notices wait for the last page of own records, or each would spoil the pages fetched ahead.
  const room = own.reached < head.own ? 0 : NOTICES_PER_PAGE;
  const notices = await readNotices(reader, from.notices, head.logged, room);
  const reached = { epoch: head.epoch, shared: shared.reached, notices: notices.reached };
  const cursorAt = (seq) => writeCursor({ ...reached, own: seq });
  return {
    changes: [...own.rows, ...shared.rows].map(({ key, body }) => body ?? goneChange(key)),
    notices: notices.rows.map(({ body }) => body),
    cursor: cursorAt(own.reached),
    ahead: (await pageEndsAfter(db, userId, own.reached, head.own)).map(cursorAt),
    more: own.reached < head.own || Math.min(reached.shared, reached.notices) < head.logged,
    reset,
  };
}

const fieldsAfterChanges = ({ changes, notices, ...rest }, now) =>
  `"notices":[${notices}],${JSON.stringify({ ...rest, now }).slice(1)}`;

export const pageAsJson = (page, now) =>
  `{"changes":[${withoutSeals(page.changes.join(',\n'))}],${fieldsAfterChanges(page, now)}`;

/** The rest of the page comes last, so an answer that is cut short has no cursor. */
export function pageAsLines(page, now) {
  const rest = fieldsAfterChanges({ ...page, edition: RECORD_SCHEMAS_EDITION }, now);
  return [...page.changes.map(withoutFalseSeal), `{${rest}`].join('\n');
}
