import { openPreferences } from '../store/preferences';
import { openSession } from '../store/session';
import { openStash } from '../store/stash';
import { loadFonts } from '../theme/fonts';

async function open() {
  const opening = Promise.allSettled([openPreferences(), openStash(), loadFonts()]);
  // The first screen's code is run in the two waits: while storage opens, and while it is read.
  require('../utils/format');
  await Promise.allSettled([openSession()]);
  require('../navigation/RootStack');
  require('../navigation/MainTabs');
  await opening;
}

let launching;

/**
 * Loads what the first screen needs. Each part reports its own failure, and a missing font must
 * not keep the plans from showing.
 */
export const launch = () => (launching ??= open());
