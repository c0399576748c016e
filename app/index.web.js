// A browser's first script is small, and sets off whatever can go on while the second arrives.
import 'expo/src/Expo.fx';
import './global.css';
import { createRoot } from 'react-dom/client';
import { readAhead } from './device/storage.web';
import { enableOfflineStart } from './start/offlineStart.web';
import { loadFonts } from './theme/fonts';

new Worker(new URL('./start/warmIntl.worker', window.location.href));
readAhead();
// launch() waits for the same promise, and copes with its failure.
loadFonts().catch(() => {});
enableOfflineStart();

// Not registerRootComponent, which loads the style engine of React Native Web. Home needs none.
const root = createRoot(document.getElementById('root'));

// The page lists the second script too (scripts/lib/webPage.js), so by then it is here.
document.addEventListener('DOMContentLoaded', async () => {
  const { drawFirstScreen } = await import('./start/firstScreen.web');
  drawFirstScreen(root);
});
