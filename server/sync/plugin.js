import { repeat } from '../repeat.js';
import { forgetOldNotices } from './changeLog.js';
import { ownersInReach, revokeAll } from './members.js';

const SWEEP_MS = 6 * 60 * 60 * 1000;

async function deleteAccount({ trx, userId }) {
  await revokeAll(trx, await ownersInReach(trx, userId), (query) =>
    query.where((eb) => eb.or([eb('ownerId', '=', userId), eb('userId', '=', userId)]))
  );
  for (const table of ['record', 'syncLock']) {
    await trx.deleteFrom(table).where('ownerId', '=', userId).execute();
  }
  for (const table of ['change', 'notice', 'syncCounter']) {
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

const stopCollaborating = ({ trx, userIds }) =>
  revokeAll(trx, userIds, (query) =>
    query.where('ownerId', 'in', userIds).where('userId', 'in', userIds)
  );

export default async function syncPlugin(app) {
  app.lifecycle.on('accountDeleting', deleteAccount);
  app.lifecycle.on('friendshipEnded', stopCollaborating);
  repeat(app, 'The sweep of old notices', SWEEP_MS, () => forgetOldNotices(app.db, app.now()));
}
