import { newId } from './ids';
import { keyValue } from './storage';

const KEY = 'push-token';

/**
 * Names this install to our own server. Apple's and Google's tokens are never asked for, since no
 * relay is used, and asking throws in Expo Go.
 */
export async function pushToken() {
  const stored = await keyValue.getItem(KEY);
  if (stored) return stored;
  const token = newId();
  await keyValue.setItem(KEY, token);
  return token;
}
