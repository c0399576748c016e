import { signUp } from '../../server/testing/signUp.js';

export { expect } from '@playwright/test';
export { test } from './fixtures.js';
export { expectAccessible, screenshot } from './looks.js';
export { LAUNCH_OPTIONS } from './phone.js';
export { printedCode } from './printedCode.js';
export { allowFailedRequests, goOffline, goOnline } from './problems.js';
export { costume, seedAccount } from './records.js';
export { openAs, openAsGuest, signInByEmail, signUp } from './session.js';

/** A signed-in account, made without the screens: `{id, user, token, call}`. */
export const createAccount = (server, columns) => signUp(server.app, columns);
