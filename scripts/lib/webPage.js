import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SCRIPTS = '_expo/static/js/web';
const SCRIPT_TAG = /<script src="([^"]+)" defer><\/script>/g;
const FIRST_SCREEN = /"(\d+)":"([^"]+\/firstScreen-[^"]+)"/;
const STYLE_TAG = /<link rel="stylesheet" href="([^"]+)">/g;
const STYLE_PRELOAD = /<link rel="preload" href="[^"]+" as="style">/g;

/**
 * Makes Expo's page start sooner. Each file costs a few milliseconds even from the cache, so the
 * styles go into the page, and the scripts into the two that app/index.web.js expects.
 */
export async function tunePage(buildFolder) {
  const inBuild = (url) => path.join(buildFolder, url);
  async function takeOut(urls) {
    const texts = await Promise.all(urls.map((url) => readFile(inBuild(url), 'utf8')));
    await Promise.all(urls.map((url) => rm(inBuild(url))));
    return texts.join('\n');
  }
  async function scriptTag(name, code) {
    const url = `/${SCRIPTS}/${name}-${createHash('md5').update(code).digest('hex')}.js`;
    await writeFile(inBuild(url), code);
    return `<script src="${url}" defer></script>`;
  }

  const page = await readFile(inBuild('index.html'), 'utf8');
  const urlsOf = (tag) => [...page.matchAll(tag)].map(([, url]) => url);
  // Expo lists its runtime, the code that its lazy scripts share, and the entry.
  const [runtime, common, entry] = urlsOf(SCRIPT_TAG);
  const first = await takeOut([runtime, entry]);
  const [, moduleId, firstScreen] = first.match(FIRST_SCREEN);
  // What runs as part of a script goes into the browser's cache of compiled code with it.
  const second = `${await takeOut([common, firstScreen])}\n__r(${moduleId});`;
  const scripts = (await scriptTag('index', first)) + (await scriptTag('firstScreen', second));
  const styles = await takeOut(urlsOf(STYLE_TAG));

  const tuned = page
    .replace(STYLE_PRELOAD, '')
    .replace(STYLE_TAG, '')
    .replace(SCRIPT_TAG, '')
    .replace('</head>', () => `<style>${styles}</style></head>`)
    .replace('</body>', () => `${scripts}</body>`);
  await writeFile(inBuild('index.html'), tuned);
}
