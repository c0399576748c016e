import { setUp } from './lib/setUp.js';

await setUp();
process.env.TEST_BILLING ??= '1';
await import('../server/main.js');
