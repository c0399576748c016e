import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';

const UPLOADS_AT_ONCE = 24;
const UPLOADS_AT_ONCE_FOR_A_USER = 2;

/**
 * A hook that makes an upload wait for its turn before its body is read, so that a burst fills
 * network buffers and not this process's memory, and one account cannot take every turn.
 */
export function uploadQueue() {
  const everyone = pLimit(UPLOADS_AT_ONCE);
  const byUser = new Map();

  return function waitForTurn({ user }, reply, payload, proceed) {
    if (!byUser.has(user.id))
      byUser.set(user.id, { turns: pLimit(UPLOADS_AT_ONCE_FOR_A_USER), open: 0 });
    const queue = byUser.get(user.id);
    // A hang-up ends the turn just as an answer does.
    const over = finished(reply.raw).catch(() => {});
    const takeTurn = () => {
      proceed();
      return over;
    };
    queue.open += 1;
    queue.turns(everyone, takeTurn).then(() => {
      queue.open -= 1;
      if (queue.open === 0) byUser.delete(user.id);
    });
  };
}
