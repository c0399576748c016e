import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Passes connections on to a test's own service, until `cut()` and again after `mend()`. */
export async function relayTo(serviceUrl) {
  const url = new URL(serviceUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.pipe(to);
      from.on('error', () => to.destroy()).on('close', () => sockets.delete(from));
    }
  });
  const listenOn = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listenOn(0);
  url.host = `127.0.0.1:${relay.address().port}`;

  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  return { url: url.href, cut, mend: () => listenOn(Number(url.port)) };
}
