import { loadAsync } from 'expo-font';
import { fonts } from '../theme/fonts';
import { openPreferences } from './preferences';
import { openStash } from './stash';

let launching;

/**
 * Loads what the first screen needs. Each part reports its own failure, and a missing font must
 * not keep the plans from showing.
 */
export const launch = () =>
  (launching ??= Promise.allSettled([openPreferences(), openStash(), loadAsync(fonts)]));
