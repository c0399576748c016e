import { t } from '../utils/i18n';
import { loadPasskeyModule } from './passkeyModule';

// Browsers set an error's name, Android its message, and iOS its code or message.
const CANCELLED = /NotAllowedError|AbortError|user.?cancel/i;
const PROBLEMS = [
  [/NoCredentials/, 'account.passkey.none'],
  [/InvalidStateError/, 'account.passkey.alreadyHere'],
  [/Biometric/i, 'account.passkey.needsLock'],
];

async function prompt(method, options) {
  try {
    return await loadPasskeyModule()[method](options);
  } catch (cause) {
    const said = `${cause.name} ${cause.code} ${cause.message}`;
    if (CANCELLED.test(said)) return null;
    const [, key = 'account.passkey.failed'] = PROBLEMS.find(([sign]) => sign.test(said)) ?? [];
    throw new Error(t(key), { cause });
  }
}

export const canUsePasskeys = () => Boolean(loadPasskeyModule()?.isSupported());

/** Each shows the system's prompt, and gives the credential, or null if the user backs out. */
export const createPasskey = (options) => prompt('create', options);
export const signWithPasskey = (options) => prompt('get', options);
