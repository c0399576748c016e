import { networkInterfaces } from 'node:os';
import { expoCommand } from './lib/expo.js';
import { start } from './lib/run.js';
import { setUp } from './lib/setUp.js';

// Home Wi-Fi comes first, as the other two ranges are also where VPNs and Docker live.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function lanAddress() {
  const addresses = Object.values(networkInterfaces()).flatMap((all) =>
    all.map((one) => one.address)
  );
  const [best] = PRIVATE_RANGES.flatMap((range) =>
    addresses.filter((address) => range.test(address))
  );
  if (best) return best;
  console.error("This computer is on no local network. Join the phone's Wi-Fi, or set HOST.");
  process.exit(1);
}

await setUp();

const { env } = process;
env.HOST ??= lanAddress();
env.PORT ??= '3000';
env.PUBLIC_URL ??= `http://${env.HOST}:${env.PORT}`;
env.TEST_BILLING ??= '1';
await import('../server/main.js');

// Arguments go on to Expo: `npm run phone -- --port 8082`.
const metro = start(
  expoCommand(['start', ...process.argv.slice(2)], { REACT_NATIVE_PACKAGER_HOSTNAME: env.HOST })
);

// Expo owns the keyboard, so Ctrl+C reaches only it. Whichever of the two ends takes the other.
metro.on('exit', () => process.kill(process.pid, 'SIGTERM'));
for (const ending of ['exit', 'SIGTERM']) process.on(ending, () => metro.kill());
