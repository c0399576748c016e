import { gatherPages } from '../app/device/shelfPages.web.js';
import { costume, expect, test } from './support/index.js';
import { GUEST_SESSION, leaveInStorage, storedFormOf } from './support/session.js';

const tasks = [{ title: 'Glider', dueDate: '2099-01-01' }];
const values = await storedFormOf(costume({ character: 'Nausicaä', tasks }));

test('a version 1 database opens whole, and takes edits', async ({ page }) => {
  await leaveInStorage(page, { session: GUEST_SESSION, stash: values, version: 1 });
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Glider' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.reload();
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
