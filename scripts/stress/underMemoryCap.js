import assert from 'node:assert/strict';
import { lastingStorage } from '../../server/testing/freshStorage.js';
import { noisyJpeg, plainPicture } from '../../server/testing/pictures.js';
import { peakMemoryOf, startServerProcess } from '../../server/testing/serverProcess.js';
import { signInByEmail } from '../../server/testing/signInByEmail.js';
import { sendBadInput } from '../../server/testing/stress/badInput.js';

const HEAP_MB = 160;
const PEAK_MB = 512;

/** The images that cost most to decode among those accepted, many at once. */
async function uploadLargestImages(account) {
  const largest = () => plainPicture(4096, 3200);
  const images = await Promise.all([
    largest().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    largest().ensureAlpha().toColourspace('rgb16').png().toBuffer(),
    largest().webp({ lossless: true, effort: 0 }).toBuffer(),
    plainPicture(2048, 2048).ensureAlpha().png({ progressive: true }).toBuffer(),
    noisyJpeg(2500),
  ]);
  const burst = Array.from({ length: 5 }, () => images).flat();
  const answers = await Promise.all(burst.map((image) => account.post('/media', image)));
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([200]));
}

export async function badInputUnderMemoryCap() {
  const storage = await lastingStorage();
  const server = await startServerProcess({
    ...storage.env,
    // As docs/operating.md advises. Without it, glibc holds on to about 150 MB more.
    MALLOC_ARENA_MAX: '2',
    NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}`,
  });
  try {
    const account = await signInByEmail(server, 'careless@example.com');
    const { sent, slowestMs, mishandled } = await sendBadInput(server, account.token, {
      bodySize: 7_800_000,
    });
    assert.deepEqual(mishandled, []);
    await uploadLargestImages(account);
    const peak = Math.round(peakMemoryOf(server));
    assert.ok(peak < PEAK_MB, `The server grew to ${peak} MB`);
    return `${sent} bad requests each got a 4xx, the slowest in ${Math.round(slowestMs)} ms; peak memory ${peak} MB`;
  } finally {
    await server.stop();
    await storage.remove();
  }
}
