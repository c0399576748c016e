import { mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { glob } from 'tinyglobby';
import { ensureBrowser } from '../lib/browser.js';
import { expoCommand } from '../lib/expo.js';
import { npmCommand } from '../lib/install.js';
import { APP, ROOT } from '../lib/paths.js';
import { capture } from '../lib/run.js';
import { ensureWebBuild } from '../lib/webBuild.js';

const CORES = availableParallelism();
const tool = (args, cwd) => capture(npmCommand(['exec', '--no', '--', ...args], cwd));

async function nodeTests(folders, env) {
  const files = await glob(
    folders.map((folder) => `${folder}/**/*.test.js`),
    { cwd: ROOT, ignore: ['**/*.native.test.js', '**/node_modules/**'] }
  );
  const args = ['--test', '--test-reporter=spec', `--test-concurrency=${CORES}`, ...files];
  return capture({ command: process.execPath, args, env });
}

async function exportPhoneBundles() {
  const folder = await mkdtemp(path.join(tmpdir(), 'cosplay-bundles-'));
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // Hermes's compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  try {
    return await capture(
      expoCommand(['export', ...platforms, ...bytecode, '--output-dir', folder])
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

const NODE_TOTALS = { passed: /^ℹ pass (\d+)/m, failed: /^ℹ (?:fail|cancelled) ([1-9]\d*)/m };
const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;

// `totals` finds a test runner's own counts in its output. A check without it counts as one test.
export const CHECKS = {
  lint: { title: 'ESLint', run: () => tool(['eslint', '.', '--max-warnings=0']) },
  format: { title: 'Prettier', run: () => tool(['prettier', '--check', '.']) },
  node: {
    title: 'Rules, data and server tests',
    totals: NODE_TOTALS,
    run: () =>
      nodeTests(['core', 'server', 'app', 'scripts'], {
        TEST_DATABASE_URL: undefined,
        TEST_S3_URL: undefined,
      }),
  },
  postgres: {
    title: 'Server tests on PostgreSQL and S3',
    totals: NODE_TOTALS,
    missing: !(TEST_DATABASE_URL && TEST_S3_URL) && 'set TEST_DATABASE_URL and TEST_S3_URL',
    run: () => nodeTests(['server']),
  },
  bundles: { title: 'iOS and Android bundles', run: exportPhoneBundles },
  native: {
    title: 'App tests as iOS and Android',
    totals: { passed: /^Tests:.*?(\d+) passed/m, failed: /^Tests:.*?(\d+) failed/m },
    run: () => tool(['jest', '--ci', `--maxWorkers=${Math.min(CORES, 4)}`], APP),
  },
  browser: {
    title: 'Browser flows',
    totals: { passed: /^ +(\d+) passed/m, failed: /^ +(\d+) failed/m },
    async run() {
      await Promise.all([ensureBrowser(), ensureWebBuild()]);
      return tool(['playwright', 'test', '--forbid-only']);
    },
  },
};

// Stages run in turn, and the checks of one stage side by side. Jest and the browser each fill
// every core by themselves. Two Metro builds must never overlap, as they share nativewind's files.
export const STAGES = [
  ['lint', 'format', 'bundles'],
  ['node'],
  ['postgres'],
  ['native'],
  ['browser'],
];
