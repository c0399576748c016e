import { gatherPages } from '../app/device/shelfPages.web.js';
import {
  asksBeforeClosing,
  costume,
  expect,
  fullyLoaded,
  openAsGuest,
  reload,
  test,
} from './support/index.js';
import { GUEST_SESSION, leaveInStorage, storedFormOf } from './support/session.js';

const tasks = [{ title: 'Glider', dueDate: '2099-01-01' }];
const values = await storedFormOf(costume({ character: 'Nausicaä', tasks }));

test('a version 1 database opens whole, and takes edits', async ({ page }) => {
  await leaveInStorage(page, { session: GUEST_SESSION, stash: values, version: 1 });
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Glider' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await reload(page);
  await expect(page.getByRole('progressbar', { name: /Nausicaä/ })).toHaveText('100%');
});

test('pages that cannot be read are set aside once, and the rest opens', async ({ page }) => {
  const damaged = [
    ['guest/zy', '{"v":1,"kind":"ta'],
    ['guest/zz', [null, 7]],
  ];
  await leaveInStorage(page, {
    session: GUEST_SESSION,
    stash: [...gatherPages(values), ...damaged],
  });
  await page.goto('/');
  await expect(page.getByRole('checkbox', { name: 'Glider' })).toBeVisible();
  for (let visit = 0; visit < 2; visit++) {
    await page.goto('/app/not-saved');
    await expect(page.getByRole('button', { name: /^Copy/ })).toHaveCount(2);
  }
});

test('the browser asks before closing until an edit is stored', async ({ page }) => {
  await openAsGuest(page, costume({ character: 'Nausicaä', tasks }));
  await fullyLoaded(page);
  // A transaction that keeps reading holds up every write behind it.
  await page.evaluate(async () => {
    const request = indexedDB.open('cosplay-planner');
    await new Promise((onsuccess) => Object.assign(request, { onsuccess }));
    const store = request.result.transaction('stash', 'readwrite').objectStore('stash');
    const hold = () => globalThis.isReleased || (store.count().onsuccess = hold);
    hold();
  });
  await page.getByRole('checkbox', { name: 'Glider' }).click();
  expect(await asksBeforeClosing(page)).toBe(true);

  await page.evaluate(() => (globalThis.isReleased = true));
  await reload(page);
  await expect(page.getByRole('progressbar', { name: /Nausicaä/ })).toHaveText('100%');
});
