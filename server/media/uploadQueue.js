import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';
import { spool } from './spool.js';

export const UPLOADS_IN_MEMORY = 12;
const UPLOADS_AT_ONCE_FOR_A_USER = 2;

/**
 * A hook that receives an upload on disk, then waits for a turn to read it into memory. So a burst
 * cannot fill the memory, and a slow connection holds up only its own account.
 */
export function uploadQueue(maxBytes) {
  const inMemory = pLimit(UPLOADS_IN_MEMORY);
  const byUser = new Map();

  async function receive(payload, proceed, over) {
    const body = await spool(payload, maxBytes);
    await inMemory(() => {
      proceed(null, body);
      return over;
    });
    body.destroy();
  }

  return function waitForTurn({ user, headers }, reply, payload, proceed) {
    // The route refuses this one unread.
    if (Number(headers['content-length']) > maxBytes) return void proceed();
    if (!byUser.has(user.id))
      byUser.set(user.id, { turns: pLimit(UPLOADS_AT_ONCE_FOR_A_USER), open: 0 });
    const queue = byUser.get(user.id);
    // A hang-up ends the turn just as an answer does.
    const over = finished(reply.raw).catch(() => {});
    queue.open += 1;
    queue
      .turns(receive, payload, proceed, over)
      .catch((error) => payload.readableAborted || proceed(error))
      .then(() => {
        queue.open -= 1;
        if (queue.open === 0) byUser.delete(user.id);
      });
  };
}
