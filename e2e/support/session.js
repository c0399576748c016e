import { expect } from '@playwright/test';
import { createStash } from '../../app/data/stash/createStash.js';
import { createMemoryStorage } from '../../app/data/testing/memoryStorage.js';
import { gatherPages } from '../../app/device/shelfPages.web.js';
import { printedCode } from './printedCode.js';

export const GUEST_SESSION = { status: 'guest', user: null, expired: false };

/** Fills the browser's storage as an earlier visit would have left it. Mirrors storage.web.js. */
export async function leaveInStorage(page, contents) {
  await page.goto('/health');
  await page.evaluate(async ({ session, token, stash = [], version = 2 }) => {
    const request = indexedDB.open('cosplay-planner', version);
    const stores = ['stash', 'keyValue'];
    request.onupgradeneeded = () =>
      stores.forEach((name) => request.result.createObjectStore(name));
    await new Promise((onsuccess, onerror) => Object.assign(request, { onsuccess, onerror }));

    const writing = request.result.transaction(stores, 'readwrite');
    writing.objectStore('keyValue').put(JSON.stringify(session), 'session');
    for (const [name, value] of stash) writing.objectStore('stash').put(value, name);
    await new Promise((oncomplete, onabort) => Object.assign(writing, { oncomplete, onabort }));
    request.result.close();
    if (token) localStorage.setItem('session-token', token);
  }, contents);
}

/** The `[shelf/key, text]` values that a guest's edits are stored as. */
export async function storedFormOf(edits) {
  const storage = createMemoryStorage();
  const stash = createStash({ storage });
  await stash.open();
  await stash.save(edits).written;
  return (await storage.read('guest')).map(([key, text]) => [`guest/${key}`, text]);
}

/** Opens the app as a guest whose device already holds `edits`. */
export async function openAsGuest(page, edits = [], path = '/') {
  const stash = [...gatherPages(await storedFormOf(edits))];
  await leaveInStorage(page, { session: GUEST_SESSION, stash });
  await page.goto(path);
}

/** Opens the app signed in to an account from `createAccount`. */
export async function openAs(page, { user, token }, path = '/') {
  await leaveInStorage(page, { session: { status: 'account', user, expired: false }, token });
  await page.goto(path);
}

/** Fills in the sign-in screen, which must be showing. */
export async function signInByEmail(page, server, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(printedCode(server.lines, email));
  await expect(codeField).toBeHidden();
}
