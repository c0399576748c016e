import { removeComment } from '../feed/comments.js';
import { keepAvatar } from '../media/uses.js';
import { OperatorError } from '../OperatorError.js';
import { sendNotice } from '../sync/notices.js';

const REMOVALS = {
  comment: async (trx, id) =>
    (await removeComment(trx, id)) ? 'The comment is deleted.' : 'The comment had already gone.',

  async profile(trx, id, now) {
    await keepAvatar(trx, id, null, now);
    await trx
      .updateTable('user')
      .set((eb) => ({ displayName: eb.ref('username'), bio: '', avatarKey: null, socials: '[]' }))
      .where('id', '=', id)
      .execute();
    await sendNotice(trx, [id], { type: 'stale', topics: ['me'] });
    return 'The profile’s name, bio, picture and links are cleared.';
  },
};

/** Takes everyone's reports of one thing off the list, and resolves to its kind. */
export async function closeReports(trx, subjectId) {
  const [report] = await trx
    .deleteFrom('report')
    .where('subjectId', '=', subjectId)
    .returning('kind')
    .execute();
  if (!report) throw new OperatorError(`Nothing with the id ${subjectId} has an open report.`);
  return report.kind;
}

/** Removes what was reported and closes its reports. Resolves to a line for the operator. */
export const removeSubject = async (trx, subjectId, now) =>
  REMOVALS[await closeReports(trx, subjectId)](trx, subjectId, now);
