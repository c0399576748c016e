// The entry of `npm start` and `npm run phone`: the only one that allows test billing.
import { run } from './commands/run.js';

await run([], { development: true });
