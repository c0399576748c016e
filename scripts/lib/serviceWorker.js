import path from 'node:path';
import { generateSW } from 'workbox-build';

// These functions are copied into the worker as text, so they can use nothing else in this file.
const isAppPage = ({ request, url }) =>
  request.mode === 'navigate' && /^\/(app(\/.*)?)?$/.test(url.pathname);

const giveUpOnBadSignal = {
  requestWillFetch: async ({ request }) =>
    new Request(request.url, { signal: AbortSignal.timeout(3000) }),
  fetchDidSucceed: async ({ response }) => {
    if (response.status >= 500) throw new Error('The server is down.');
    return response;
  },
};

/**
 * Writes the worker that opens the app offline. The page comes from the network whenever there is
 * one, so a reload shows a new release at once. A new worker takes over only when it holds every
 * file of its build, so the offline copy is never a mix of two.
 */
export async function writeServiceWorker(buildFolder) {
  const { warnings } = await generateSW({
    swDest: path.join(buildFolder, 'service-worker.js'),
    globDirectory: buildFolder,
    globPatterns: ['**/*'],
    // Workbox would leave out node_modules, which is where Expo puts the fonts.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: isAppPage,
        handler: 'NetworkOnly',
        options: { plugins: [giveUpOnBadSignal], precacheFallback: { fallbackURL: 'index.html' } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
