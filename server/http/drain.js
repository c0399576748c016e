import { EventEmitter, once } from 'node:events';

const GRACE_MS = 10_000;

/** At shutdown, lets requests in progress finish before the connections are cut. */
export function drainOnClose(app) {
  const requests = new EventEmitter();
  let open = 0;
  function ended() {
    open -= 1;
    if (open === 0) requests.emit('drained');
  }
  app.server.prependListener('request', (request, response) => {
    open += 1;
    response.on('close', ended);
  });
  app.addHook('preClose', async () => {
    if (open === 0) return;
    await once(requests, 'drained', { signal: AbortSignal.timeout(GRACE_MS) }).catch(() =>
      app.log.warn(`Shutting down with ${open} requests unanswered`)
    );
  });
}
