// `npm install -g <git URL>` prepares a temporary clone with a second npm, which wrongly inherits
// -g. That one installs nothing in the clone, and replaces the half-unpacked global folder with a
// link to it, which dangles once the clone is deleted. This undoes both.
import { existsSync } from 'node:fs';
import { mkdir, readFile, realpath, rm, unlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ensureInstalled, npmCommand } from './install.js';
import { ROOT } from './paths.js';
import { run } from './run.js';

/** The global folder, if npm has just turned it into a link to a temporary clone. */
export async function findStrayLink() {
  // Only the second npm has this variable, so a deliberate `npm link` is left alone.
  if (!process.env._PACOTE_NO_PREPARE_) return undefined;
  const globalRoot = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const { npm_config_global_prefix: prefix, npm_package_name: name } = process.env;
  const folder = path.join(prefix, globalRoot, name);
  const isStray = existsSync(folder) && (await realpath(folder)) === (await realpath(ROOT));
  return isStray ? folder : undefined;
}

export async function repairGlobalInstall(folder) {
  await unlink(folder);
  await mkdir(folder);
  await ensureInstalled(['--ignore-scripts']);

  // By now the first npm has unpacked the server's packages, but lost some of them to the link.
  // It still runs their install scripts afterwards.
  const { dependencies } = JSON.parse(await readFile(path.join(ROOT, 'package.json'), 'utf8'));
  await rm(path.join(folder, 'node_modules'), { recursive: true, force: true });
  await writeFile(path.join(folder, 'package.json'), JSON.stringify({ dependencies }));
  await run(
    npmCommand(['install', '--global=false', '--ignore-scripts', '--no-package-lock'], folder)
  );
}
