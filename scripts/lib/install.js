import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './paths.js';
import { run } from './run.js';

const WANTED = path.join(ROOT, 'package-lock.json');
const INSTALLED = path.join(ROOT, 'node_modules/.package-lock.json');

const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

function isInstalled() {
  if (!existsSync(INSTALLED)) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(WANTED))
    .filter(([place, { optional }]) => place.includes('node_modules/') && !optional)
    .every(([place, { version }]) => place in installed && installed[place].version === version);
}

/** Describes a run of the npm that started this script. */
export function npmCommand(args, cwd = ROOT) {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Start this through npm, such as with `npm start` or `npm test`.');
  return { command: process.execPath, args: [npm, ...args], cwd };
}

/** Installs the lockfile's packages if any is missing. Import libraries only after this. */
export async function ensureInstalled(flags = []) {
  if (isInstalled()) return;
  console.error('Installing packages. The first time takes a few minutes…');
  // `npm install -g <git URL>` and `npm pack --dry-run` hand their flags down to us.
  await run(npmCommand(['ci', '--include=dev', '--global=false', '--dry-run=false', ...flags]));
}
