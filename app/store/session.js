import { create } from 'zustand';
import { signedInSchema, userSchema } from '../../core/accounts/schemas.js';
import { keyValue } from '../device/storage';
import { tokenStore } from '../device/token';
import { api } from './api';
import { forgetServerAnswers, openServerAnswers } from './queryClient';

const KEY = 'session';
const SIGNED_OUT = { status: 'welcome', user: null, expired: false };

/** `expired` means that the server ended the session, and the account's records are still here. */
export const useSession = create(() => SIGNED_OUT);

const signOutListeners = new Set();

/** `listener(user)` is awaited after a sign-out or a deletion, but not after a 401. */
export function onSignOut(listener) {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}

const store = (session) => keyValue.setItem(KEY, JSON.stringify(session));

// A full device must not stop anyone: at worst, the next launch shows the previous state.
function remember(changes) {
  useSession.setState(changes);
  return store(useSession.getState()).catch(() => {});
}

async function dropAccount(changes) {
  api.authorize(null);
  await remember({ ...SIGNED_OUT, ...changes });
  await forgetServerAnswers();
  await tokenStore.clear();
}

const expire = () => dropAccount({ expired: true });

async function readStored() {
  try {
    const { status, user, expired } = JSON.parse(await keyValue.getItem(KEY));
    if (status === 'account') return { status, user: userSchema.parse(user) };
    return { ...SIGNED_OUT, ...(status === 'guest' && { status }), expired: expired === true };
  } catch {
    return SIGNED_OUT;
  }
}

async function open() {
  const [stored] = await Promise.all([readStored(), openServerAnswers()]);
  if (stored.status !== 'account') {
    useSession.setState(stored);
    // iOS keeps the keychain when the app is removed, so a new install can find an old token.
    if (stored.status === 'welcome') await tokenStore.clear().catch(() => {});
    return;
  }
  // A keychain that can't be read may only be locked, so nothing stored is changed here.
  const token = await tokenStore.read().catch(() => null);
  api.authorize(token, token ? expire : undefined);
  useSession.setState(token ? stored : { ...SIGNED_OUT, expired: true });
}

let opening;
export const openSession = () => (opening ??= open());

export const continueAsGuest = () => remember({ status: 'guest' });

/** Takes the server's `{ token, user }`. */
export async function startSession(answer) {
  const { token, user } = signedInSchema.parse(answer);
  const session = { status: 'account', user, expired: false };
  // Whoever was here before may not have signed out.
  if (useSession.getState().expired) await forgetServerAnswers();
  await store(session);
  await tokenStore.write(token);
  api.authorize(token, expire);
  useSession.setState(session);
}

export function setUser(answer) {
  const user = userSchema.parse(answer);
  // An answer can arrive after its account has signed out.
  if (user.id === useSession.getState().user?.id) remember({ user });
}

/** Never rejects: offline, the cached user stands. */
export async function refreshUser() {
  if (useSession.getState().status !== 'account') return;
  await api
    .get('/me')
    .then(setUser)
    .catch(() => {});
}

async function clearAccount() {
  const { user } = useSession.getState();
  api.authorize(null);
  await Promise.allSettled([...signOutListeners].map(async (listener) => listener(user)));
  await dropAccount();
}

/** Works offline too: the token is then erased from the device without being revoked. */
export async function signOut() {
  const headers = api.authHeaders();
  // Revoking refuses the waiting sync request, which must not look like an expired session.
  api.authorize(null);
  const revoked = api.post('/auth/sign-out', undefined, { headers }).catch(() => {});
  await clearAccount();
  await revoked;
}

export async function deleteAccount() {
  const token = await tokenStore.read();
  api.authorize(token);
  try {
    await api.delete('/me');
  } catch (error) {
    api.authorize(token, expire);
    throw error;
  }
  await clearAccount();
}
