import { ensureInstalled } from './lib/install.js';

await ensureInstalled();
const { runChecks } = await import('./checks/runChecks.js');
await runChecks(process.argv.slice(2));
