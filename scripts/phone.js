import { expoCommand } from './lib/expo.js';
import { start } from './lib/run.js';
import { setUp } from './lib/setUp.js';

async function lanAddress() {
  const { lanNetwork } = await import('lan-network');
  const { address, internal } = await lanNetwork();
  if (!internal) return address;
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set HOST.");
  process.exit(1);
}

await setUp();

const { env } = process;
env.HOST ??= await lanAddress();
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
