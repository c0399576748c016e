// node scripts/simulate-sync.js [COUNT=1000] [FIRST_SEED=1]
import { simulate } from '../app/data/testing/simulation/simulate.js';
import { startTestServer } from '../server/testing/startTestServer.js';

const [count = 1000, first = 1] = process.argv.slice(2).map(Number);
if (![count, first].every((number) => Number.isInteger(number) && number > 0)) {
  console.error('Usage: node scripts/simulate-sync.js [COUNT] [FIRST_SEED], as whole numbers.');
  process.exit(2);
}

const server = await startTestServer();
const totals = { stored: 0, edited: 0, reported: 0 };
let failures = 0;
for (let seed = first; seed < first + count; seed++) {
  try {
    const fates = await simulate(server, seed);
    for (const fate of Object.keys(totals)) totals[fate] += fates[fate];
  } catch (error) {
    failures += 1;
    console.error(`Seed ${seed}: ${error.message}`);
  }
}
await server.close();

console.log(
  `${count - failures} of ${count} seeds passed. Edits stored: ${totals.stored}; ` +
    `edited again: ${totals.edited}; reported to their author: ${totals.reported}.`
);
process.exitCode = failures > 0 ? 1 : 0;
