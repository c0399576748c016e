// A browser's first script is small, and sets off whatever can go on while the second arrives.
import 'expo/src/Expo.fx';
import './global.css';
import { readAhead } from './device/storage.web';
import { enableOfflineStart } from './start/offlineStart.web';
import { loadFonts } from './theme/fonts';

new Worker(new URL('./start/warmIntl.worker', window.location.href));
readAhead();
// launch() waits for the same promise, and copes with its failure.
loadFonts().catch(() => {});
enableOfflineStart();

// The built page lists the second script itself, and runs it on arrival: scripts/lib/webPage.js.
document.addEventListener('DOMContentLoaded', () => import('./start/firstScreen.web'));
