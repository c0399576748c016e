import { hash } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { inChunks } from '../db/inChunks.js';
import { wakeUsers } from '../waker.js';

const NOTICE_DAYS = 90;

const openLogs = new WeakMap();

// A counter's row stays locked until the commit, so each user's numbers appear in order.
async function takeNumbers(trx, news) {
  const wanted = [...news.keys()].sort().map((userId) => {
    const { changes, notices } = news.get(userId);
    return { userId, seq: changes.size + notices.size };
  });
  const counters = [];
  await inChunks(wanted, async (chunk) => {
    const add = (eb) => ({ seq: eb('syncCounter.seq', '+', eb.ref('excluded.seq')) });
    const taken = await trx
      .insertInto('syncCounter')
      .values(chunk)
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(add))
      .returningAll()
      .execute();
    counters.push(...taken);
  });
  return counters;
}

function upsert(trx, table, keyColumn, rows) {
  const replace = (eb) =>
    Object.fromEntries(
      Object.keys(rows[0])
        .filter((column) => column !== 'userId' && column !== keyColumn)
        .map((column) => [column, eb.ref(`excluded.${column}`)])
    );
  return inChunks(rows, (chunk) =>
    trx
      .insertInto(table)
      .values(chunk)
      .onConflict((conflict) => conflict.columns(['userId', keyColumn]).doUpdateSet(replace))
      .execute()
  );
}

async function writeLog(trx, news) {
  const sentAt = new Date().toISOString();
  const changeRows = [];
  const noticeRows = [];
  for (const { userId, seq: last } of await takeNumbers(trx, news)) {
    const { changes, notices } = news.get(userId);
    let seq = last - changes.size - notices.size;
    for (const key of changes) changeRows.push({ userId, key, seq: ++seq });
    for (const body of notices) {
      noticeRows.push({
        userId,
        hash: hash('sha256', body, 'base64url'),
        seq: ++seq,
        body,
        sentAt,
      });
    }
  }
  await upsert(trx, 'change', 'key', changeRows);
  await upsert(trx, 'notice', 'hash', noticeRows);
  await wakeUsers(trx, [...news.keys()]);
}

/**
 * Runs `work(log)`, then writes what it logged for people's devices. Calls that nest in one
 * transaction share a log, so that counters are locked once, last, and in one order.
 */
export async function withChangeLog(trx, work) {
  if (openLogs.has(trx)) return work(openLogs.get(trx));
  const news = new Map();
  function newsFor(userId) {
    if (!news.has(userId)) news.set(userId, { changes: new Set(), notices: new Set() });
    return news.get(userId);
  }
  openLogs.set(trx, {
    /** For a collaborator. An owner's devices follow the records' own numbers. */
    change: (userId, key) => newsFor(userId).changes.add(key),
    notice: (userId, notice) => newsFor(userId).notices.add(JSON.stringify(notice)),
  });
  try {
    const result = await work(openLogs.get(trx));
    if (news.size > 0) await writeLog(trx, news);
    return result;
  } finally {
    openLogs.delete(trx);
  }
}

export const forgetOldNotices = (db, now) =>
  db.deleteFrom('notice').where('sentAt', '<', subDays(now, NOTICE_DAYS).toISOString()).execute();
