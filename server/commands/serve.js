import { buildServer } from '../buildServer.js';
import { listen } from '../listen.js';

const SHUTDOWN_GRACE_MS = 10_000;

export async function serve(config) {
  const app = await buildServer(config);
  const url = await listen(app);

  const shutDown = () => {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    return app.close();
  };
  process.once('SIGINT', shutDown).once('SIGTERM', shutDown);

  const alias = url === config.publicUrl ? '' : ` (public address ${config.publicUrl})`;
  console.log(`Cosplay Planner is running at ${url}${alias}`);
}
