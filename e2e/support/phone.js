import { findBrowser } from '../../scripts/lib/browser.js';

export const LAUNCH_OPTIONS = {
  executablePath: findBrowser(),
  // Whatever a page asks for, nothing leaves this computer.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  colorScheme: 'light',
  // A half-faded screen would make contrast checks and screenshots a matter of luck.
  reducedMotion: 'reduce',
  // Copying the whole app for offline use is wasted on a page that lives for one test.
  serviceWorkers: 'block',
};
