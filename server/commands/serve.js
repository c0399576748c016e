import { buildServer } from '../buildServer.js';
import { listen } from '../listen.js';

export async function serve(config) {
  const app = await buildServer(config);
  const url = await listen(app);

  const shutDown = () => app.close();
  process.once('SIGINT', shutDown).once('SIGTERM', shutDown);

  const alias = url === config.publicUrl ? '' : ` (public address ${config.publicUrl})`;
  console.log(`Cosplay Planner is running at ${url}${alias}`);
}
