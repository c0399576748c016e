import { withChangeLog } from './changeLog.js';

/**
 * Gives `{ type, ... }` to each of these people's devices, at once or when it next pulls. A device
 * that missed several equal notices gets one.
 */
export const sendNotice = (trx, userIds, notice) =>
  withChangeLog(trx, (log) => {
    for (const userId of userIds) log.notice(userId, notice);
  });
