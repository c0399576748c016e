import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { glob } from 'tinyglobby';
import { expoCommand } from './expo.js';
import { ROOT, WEB_BUILD } from './paths.js';
import { run } from './run.js';
import { tunePage } from './webPage.js';

const STAMP = path.join(WEB_BUILD, '.sources');
const SOURCES = [
  'app/**',
  'core/**',
  'package-lock.json',
  'scripts/lib/{webBuild,webPage,serviceWorker}.js',
];
const NOT_BUNDLED = ['app/{dist,ios,android,node_modules}/**', '**/testing/**', '**/*.test.js'];

async function hashSources() {
  const files = await glob(SOURCES, { cwd: ROOT, ignore: NOT_BUNDLED });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(path.join(ROOT, file)));
  return hash.digest('hex');
}

// The server sends a file's .br twin when there is one, so it never compresses the app itself.
async function precompress() {
  const files = await glob('**/*.{js,css,ttf,wasm}', { cwd: WEB_BUILD, absolute: true });
  const options = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  const compress = async (file) => promisify(brotliCompress)(await readFile(file), options);
  await Promise.all(files.map(async (file) => writeFile(`${file}.br`, await compress(file))));
}

/** Exports the browser build, unless the one on disk was made from the same sources. */
export async function ensureWebBuild() {
  const sources = await hashSources();
  if (existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === sources) return;

  console.error('Building the app for the browser…');
  await run(expoCommand(['export', '--platform', 'web', '--output-dir', WEB_BUILD]));
  await tunePage(WEB_BUILD);
  // Workbox takes a second to load, which an up-to-date build should not pay.
  const { writeServiceWorker } = await import('./serviceWorker.js');
  await writeServiceWorker(WEB_BUILD);
  await precompress();
  await writeFile(STAMP, sources);
}
