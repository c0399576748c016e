import { isIPv6 } from 'node:net';
import { OperatorError } from './OperatorError.js';

/** Starts listening, and returns the address to use from this machine. */
export async function listen(app) {
  const { host, port } = app.config;
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (error.syscall !== 'listen') throw error;
    throw new OperatorError(
      `Cannot listen on ${host}:${port} (${error.code}). Set another PORT or HOST.`
    );
  }
  // Browsers refuse passkeys on an IP address, and allow them on localhost.
  const name = host === '127.0.0.1' ? 'localhost' : host;
  const url = `http://${isIPv6(name) ? `[${name}]` : name}:${app.server.address().port}`;
  app.config.publicUrl ??= url;
  return url;
}
