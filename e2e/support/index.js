export { expect } from '@playwright/test';
export { signUp as createAccount } from '../../server/testing/signUp.js';
export { button, controls, field, shown, tab } from './controls.js';
export { test } from './fixtures.js';
export { expectAccessible, look, screenshot } from './looks.js';
export { allowFailedRequests, fullyLoaded, goOffline, goOnline } from './problems.js';
export { costume, seedAccount } from './records.js';
export { asksBeforeClosing, reload } from './reload.js';
export { openAs, openAsGuest, signInByEmail } from './session.js';
