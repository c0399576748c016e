import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  allowFailedRequests,
  costume,
  createAccount,
  expect,
  expectAccessible,
  goOffline,
  openAs,
  openAsGuest,
  reload,
  screenshot,
  test,
} from './support/index.js';

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });
const upload = (name, buffer, mimeType = 'image/jpeg') => ({ name, mimeType, buffer });
const swatch = async (colour) =>
  upload(`${colour}.png`, await plain(600, 800, colour).png().toBuffer(), 'image/png');

// Stored on its side, as a phone held upright stores it: the red left half is really the top.
async function sidewaysPhoto() {
  const redHalf = { input: await plain(2016, 3024, 'red').png().toBuffer(), left: 0, top: 0 };
  const photo = plain(4032, 3024, 'blue')
    .composite([redHalf])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
  return upload('fitting.jpg', await photo.jpeg().toBuffer());
}

async function addFromLibrary(page, files) {
  await page.getByRole('button', { name: 'Add a reference' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await chooser).setFiles(files);
}

const tiles = (page) => page.getByRole('button', { name: / reference \d+$/ });

async function pictureIn(locator) {
  const bytes = await locator
    .locator('img')
    .last()
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  return sharp(Buffer.from(bytes));
}

test('a guest adds, views, recategorises and deletes references', async ({ page }) => {
  const edits = costume({ character: 'Moon Archer' });
  await openAsGuest(page, edits, `/app/references?projectId=${edits[0].record.id}`);
  await expect(page.getByText('No references yet')).toBeVisible();
  await screenshot(page, 'references-empty');

  await test.step('what is not a picture is refused', async () => {
    await addFromLibrary(page, upload('notes.txt', Buffer.from('hem'), 'text/plain'));
    await expect(page.getByRole('alert')).toContainText('That file is not a picture');
    await addFromLibrary(page, upload('broken.jpg', Buffer.from('hem')));
    await expect(page.getByRole('alert')).toContainText('“broken.jpg” is not a picture');
  });

  await test.step('4032×3024 with orientation 6 is kept upright at 1536×2048, without its tags', async () => {
    await addFromLibrary(page, await sidewaysPhoto());
    await tiles(page).click();
    const shown = page.getByRole('img', { name: 'References, photo 1' });
    await expect(shown.locator('img').last()).toHaveJSProperty('naturalHeight', 2048);
    const picture = await pictureIn(shown);
    const { width, height, exif } = await picture.metadata();
    expect({ width, height, exif }).toEqual({ width: 1536, height: 2048, exif: undefined });
    const topRight = picture.extract({ left: 1500, top: 10, width: 1, height: 1 });
    const [red, , blue] = await topRight.raw().toBuffer();
    expect(red - blue).toBeGreaterThan(200);
  });

  await page.getByRole('radio', { name: 'Prop' }).click();
  await expectAccessible(page);
  await screenshot(page, 'reference');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(tiles(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(tiles(page)).toHaveAccessibleName('Prop reference 1');

  await page.getByRole('tab', { name: 'Makeup' }).click();
  await expect(page.getByText('Nothing under Makeup')).toBeVisible();
  await addFromLibrary(page, await Promise.all(['plum', 'tan', 'skyblue', 'salmon'].map(swatch)));
  await expect(tiles(page)).toHaveCount(4);
  await reload(page);
  await expect(tiles(page).locator('img')).toHaveCount(5);
  await expectAccessible(page);
  await screenshot(page, 'references');

  await page.getByRole('button', { name: 'Back' }).click();
  await page
    .getByRole('button', { name: /^Moon Archer/ })
    .first()
    .click();
  await expect(tiles(page).locator('img')).toHaveCount(5);
  await screenshot(page, 'reference-strip');
});

test('a guest with no room left is told so, with a link to the plans', async ({ page }) => {
  const record = {
    id: randomUUID(),
    category: 'prop',
    storageKey: randomUUID(),
    bytes: 499_999_999,
  };
  await openAsGuest(page, [{ kind: 'reference', record }], '/app/references');
  await addFromLibrary(page, await swatch('plum'));
  await expect(page.getByRole('alert')).toContainText('no room for this in your 500 MB');
  await expect(tiles(page)).toHaveCount(1);
  await screenshot(page, 'references-full');
  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page).toHaveURL(/reason=storage/);
});

test('a reference reaches a second device, stays there offline, and leaves at sign-out', async ({
  page,
  server,
  newDevice,
}) => {
  const account = await createAccount(server);
  const tablet = await newDevice({ serviceWorkers: 'allow' });
  // The record can arrive before its picture has been uploaded.
  allowFailedRequests(tablet, /404.*\/media\//);
  await Promise.all([page, tablet].map((device) => openAs(device, account, '/app/references')));
  await addFromLibrary(page, await swatch('plum'));
  await expect(tiles(tablet).locator('img')).toBeVisible();

  await tablet.waitForFunction(() => navigator.serviceWorker.controller);
  await goOffline(tablet);
  await reload(tablet);
  await tiles(tablet).click();
  await expect(
    tablet.getByRole('img', { name: 'References, photo 1' }).locator('img')
  ).toBeVisible();

  const countFiles = () =>
    page.evaluate(async () => {
      const settled = (request) =>
        new Promise((done) => (request.onsuccess = () => done(request.result)));
      const database = await settled(indexedDB.open('cosplay-planner-pictures'));
      const count = (name) => settled(database.transaction(name).objectStore(name).count());
      return Promise.all([...database.objectStoreNames].map(count));
    });
  expect(await countFiles()).toEqual([1, 1]);
  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(countFiles).toEqual([0, 0]);
});
