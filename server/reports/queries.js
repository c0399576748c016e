import { randomUUID } from 'node:crypto';
import { findComment } from '../feed/queries.js';
import { refusal } from '../friends/refusals.js';
import { findUser } from '../me/users.js';

const EVIDENCE = {
  async comment(db, reporterId, id) {
    const { comment } = await findComment(db, reporterId, id);
    return { authorId: comment.authorId, excerpt: comment.body };
  },
  // Blocks are not checked: people block first and report afterwards.
  async profile(db, reporterId, id) {
    const user = await findUser(db, id);
    if (!user) throw refusal(404, 'person_not_found');
    if (id === reporterId) throw refusal(400, 'yourself');
    return { authorId: id, excerpt: [user.displayName, user.bio].filter(Boolean).join('\n') };
  },
};

/** Reporting the same thing again replaces the earlier report. */
export async function fileReport(db, reporterId, { kind, subjectId, reason }, now) {
  const evidence = await EVIDENCE[kind](db, reporterId, subjectId);
  const details = { ...evidence, reason, createdAt: now.toISOString() };
  await db
    .insertInto('report')
    .values({ id: randomUUID(), reporterId, kind, subjectId, ...details })
    .onConflict((conflict) => conflict.columns(['reporterId', 'subjectId']).doUpdateSet(details))
    .execute();
}

export const listReports = (db) =>
  db
    .selectFrom('report')
    .leftJoin('user as reporter', 'reporter.id', 'report.reporterId')
    .leftJoin('user as author', 'author.id', 'report.authorId')
    .selectAll('report')
    .select(['reporter.username as reporter', 'author.username as author'])
    .orderBy('report.createdAt', 'desc')
    .execute();
