import { ensureInstalled } from './install.js';

/** Takes a fresh clone as far as a server that can start. */
export async function setUp() {
  await ensureInstalled();
  const { ensureWebBuild } = await import('./webBuild.js');
  await ensureWebBuild();
}
