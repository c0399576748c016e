import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { ACHIEVEMENTS } from '../core/achievements/catalog.js';
import { listRecords } from '../server/sync/records.js';
import {
  allowFailedRequests,
  controls,
  costume,
  createAccount,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  openAs,
  openAsGuest,
  screenshot,
  seedAccount,
  signInByEmail,
  test,
} from './support/index.js';

const MB = 1_000_000;

async function rename(page, from, to) {
  const { card, field, button } = controls(page);
  await card(from).first().click();
  await field('Title').fill(to);
  await button('Save').click();
  await expect(field('Title')).toBeHidden();
}

/** A JPEG of noise, which hardly compresses. */
const noise = (width, height) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 94 })
    .toBuffer();

async function addReference(page, buffer) {
  const { button } = controls(page);
  await button('Add a reference').click();
  const chooser = page.waitForEvent('filechooser');
  await button('Choose from library').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 8: an edit made offline reaches a second device on reconnecting', async ({
  page,
  server,
  newDevice,
}) => {
  const account = await createAccount(server);
  const edits = costume({ tasks: [{ title: 'Wig', dueDate: '2099-02-14', cost: '19.15' }] });
  // With nothing left to unlock, the rename is the only change that waits.
  const badges = ACHIEVEMENTS.map(({ code }) => ({
    kind: 'achievement',
    record: { id: code, unlockedAt: new Date().toISOString() },
  }));
  await seedAccount(server, account, [...edits, ...badges]);
  const tablet = await newDevice();
  const [onPhone, onTablet] = [controls(page), controls(tablet)];
  for (const device of [page, tablet]) {
    await openAs(device, account);
    await expect(controls(device).button('All synced')).toBeVisible();
  }

  await goOffline(page);
  await rename(page, 'Wig', 'Silver wig');
  await onPhone.button('Offline').click();
  await expect(onPhone.text('1 change is saved here')).toBeVisible();
  await screenshot(page, 'sync-offline');
  await expectAccessible(page);
  await onPhone.button('Back').click();
  await expect(onTablet.tick('Wig')).toBeVisible();
  await goOnline(page);
  await expect(onTablet.tick('Silver wig')).toBeVisible({ timeout: 30_000 });

  await test.step('an edit that loses is offered back', async () => {
    await goOffline(page);
    await rename(page, 'Silver wig', 'Lace-front wig');
    await rename(tablet, 'Silver wig', 'Long wig');
    await goOnline(page);
    await expect(onPhone.tick('Long wig')).toBeVisible();
    await screenshot(page, 'sync-toast');
    await onPhone.button('Up to date, 1 not saved').click();
    await expect(onPhone.text('Now: Long wig')).toBeVisible();
    await screenshot(page, 'sync-replaced');
    await expectAccessible(page);
    await onPhone.button('Restore: Lace-front wig').click();
    await expect(onTablet.tick('Lace-front wig')).toBeVisible();
  });
});

test('acceptance 10: at 499 MB, a 5 MB image is refused with the quota message', async ({
  page,
  server,
}) => {
  const { button, text } = controls(page);
  const account = await createAccount(server, { storageUsedBytes: 499 * MB });
  const photo = await noise(2600, 2000);
  expect(photo.length).toBeGreaterThanOrEqual(5 * MB);
  await openAs(page, account, '/app/references');
  allowFailedRequests(page, /413.*\/media/);

  const upload = page.waitForResponse(/\/media\?key=/);
  await addReference(page, photo);
  const refusal = await upload;
  expect(refusal.status()).toBe(413);
  expect(Number(await refusal.request().headerValue('content-length'))).toBeGreaterThan(MB);
  await expect(text('does not fit in your 500 MB of storage')).toBeVisible();
  await button('See plans').click();
  await expect(page).toHaveURL(/subscription/);
  expect((await account.get('/me')).body.storageUsedBytes).toBe(499 * MB);

  await page.goto('/app/not-saved');
  await expect(text('Photo not backed up')).toBeVisible();
  await screenshot(page, 'sync-quota');
  await page.goto('/app/settings');
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await expect(text('Some changes are not synced yet')).toBeVisible();
});

test('a guest’s upload shows its progress, and survives being interrupted', async ({
  page,
  server,
}) => {
  const { button, text } = controls(page);
  await openAsGuest(page, costume({ tasks: ['Wig', 'Staff'] }), '/app/references');
  await addReference(page, await noise(200, 200));
  await expect(text('Added to')).toBeVisible();

  await page.route(/\/media\?key=/, () => {});
  await page.goto('/app/sign-in');
  await signInByEmail(page, server, 'fern@example.com');
  await page.getByRole('button', { name: /^Backing up/ }).click();
  await expect(text(/Backing up: \d+ of \d+/)).toBeVisible();
  await screenshot(page, 'sync-progress');
  await page.goto('/health');
  await page.unrouteAll();
  await page.goto('/');
  await expect(button('All synced')).toBeVisible();

  const user = await server.db.selectFrom('user').selectAll().executeTakeFirstOrThrow();
  expect(await listRecords(server.db, user.id, 'task')).toHaveLength(2);
  expect(user.storageUsedBytes).toBeGreaterThan(0);
});

test('two tabs share their edits, and a full disk is shown and recovers', async ({
  page,
  context,
}) => {
  const edits = costume({ tasks: ['Wig', 'Staff'] });
  const address = `/app/projects/${edits[0].record.id}`;
  await openAsGuest(page, edits, address);
  const otherTab = await context.newPage();
  await otherTab.goto(address);
  const [left, right] = [controls(page), controls(otherTab)];
  await Promise.all([left.tick('Wig').click(), right.tick('Staff').click()]);
  for (const { dial } of [left, right]) await expect(dial('Frieren')).toHaveText('100%');

  await page.bringToFront();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await left.field('Add a task').fill('Cape');
  await left.field('Add a task').press('Enter');
  await left.button('Review').click();
  await expect(left.text('This device is not saving')).toBeVisible();
  await screenshot(page, 'sync-storage');
  await page.evaluate(() => window.freeSpace());
  await expect(right.tick('Cape')).toBeVisible({ timeout: 15_000 });
  await expect(left.text('Saved on this device')).toBeVisible();
  await expect(left.text('No loose threads')).toBeVisible();
});
