// The long versions of server/failures.test.js, on loopback. Linux only.
//   node scripts/stress/run.js kills | input | disk SMALL_MOUNT
// Under .ci/with-services, `kills` and `input` use PostgreSQL and S3.
import { killDuringWrites } from '../../server/testing/stress/killDuringWrites.js';
import { fillDisk } from './fillDisk.js';
import { badInputUnderMemoryCap } from './underMemoryCap.js';

const [name, mountPoint] = process.argv.slice(2);
const run = {
  kills: () => killDuringWrites(50),
  input: badInputUnderMemoryCap,
  disk: mountPoint && (() => fillDisk(mountPoint)),
}[name];

if (run) {
  console.log(await run());
} else {
  console.error('Usage: node scripts/stress/run.js kills | input | disk SMALL_MOUNT');
  process.exitCode = 1;
}
