export { expect } from '@playwright/test';
export { signUp as createAccount } from '../../server/testing/signUp.js';
export { test } from './fixtures.js';
export { expectAccessible, screenshot } from './looks.js';
export { LAUNCH_OPTIONS } from './phone.js';
export { printedCode } from './printedCode.js';
export { allowFailedRequests, goOffline, goOnline } from './problems.js';
export { costume, seedAccount } from './records.js';
export { openAs, openAsGuest, signInByEmail, signUp } from './session.js';
