import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { plainPicture } from '../server/testing/pictures.js';
import { pushBuild, signUpWithProfile } from '../server/testing/profiles.js';
import {
  allowFailedRequests,
  button,
  createAccount,
  expect,
  expectAccessible,
  field,
  goOffline,
  goOnline,
  openAs,
  openAsGuest,
  reload,
  screenshot,
  test,
} from './support/index.js';
import { readQr } from './support/qrReader.js';

const BUILDS = [
  { character: 'Moon Archer', series: 'Starfall Saga', done: 2, total: 5 },
  { character: 'Sea Witch', series: 'Tidebound', done: 6, total: 7, coverKey: null },
];
const PIXELS_PER_MM = 96 / 25.4;

const expectCode = async (picture, text) =>
  expect(await readQr(picture)).toEqual({ text, margin: 4 });

async function downloadedBy(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path());
}

test('a profile is filled in, previewed, and seen by a stranger with no script', async ({
  page,
  server,
  newDevice,
}) => {
  await createAccount(server, { username: 'wanted' });
  const account = await createAccount(server);
  for (const build of BUILDS) await pushBuild(account, build);
  await openAs(page, account);
  await button(page, 'Profile').click();
  await screenshot(page, 'profile-new');
  await button(page, 'My QR code').click();
  await button(page, 'Add them').click();

  await field(page, 'Username').fill('wanted');
  await expect(page.getByText('@wanted is taken.')).toBeVisible();
  await field(page, 'Username').fill('@Moth_Thimble');
  await expect(page.getByText('@moth_thimble is free.')).toBeVisible();
  await field(page, 'Display name').fill('Moth & <b>Thimble</b> 🧵');
  await field(page, 'Bio').fill('衣装づくり\nمرحبا بكم');

  await button(page, 'Add a picture').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose from library').click(),
  ]);
  await chooser.setFiles({
    name: 'me.png',
    mimeType: 'image/png',
    buffer: await plainPicture().png().toBuffer(),
  });
  await expect(button(page, 'Change picture')).toBeVisible();
  await screenshot(page, 'profile-edit');

  await button(page, 'Add Instagram').click();
  await page.keyboard.insertText('https://www.tiktok.com/@moth.thimble?lang=en');
  await button(page, 'Add Twitch').click();
  await expect(field(page, 'TikTok')).toHaveValue('@moth.thimble');
  await field(page, 'Twitch').fill('moth thimble');
  await button(page, 'Save').click();
  await expect(page.getByText('A name on Twitch has only letters')).toBeVisible();
  await field(page, 'Twitch').fill('moththimble');

  await button(page, 'Choose builds').click();
  await page.getByRole('checkbox', { name: 'Moon Archer' }).click();
  await screenshot(page, 'profile-builds');
  await button(page, 'Done').click();
  await expectAccessible(page);
  await screenshot(page, 'profile-edit-socials');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(page.getByText('40% done')).toBeVisible();
  await screenshot(page, 'profile-preview');

  await goOffline(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await goOnline(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await expect(button(page, 'Add them')).toBeHidden();
  await button(page, 'Close').click();
  await expect(page.getByRole('link', { name: 'Twitch: @moththimble' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'profile');

  const stranger = await newDevice({ javaScriptEnabled: false });
  await stranger.goto(account.user.shareUrl);
  await expect(stranger.getByRole('heading', { level: 1 })).toHaveText('Moth & <b>Thimble</b> 🧵');
  await expect(stranger.getByText('衣装づくり')).toContainText('مرحبا بكم');
  await expect(stranger.getByRole('link', { name: 'TikTok' })).toHaveAttribute(
    'href',
    'https://tiktok.com/@moth.thimble'
  );
  await expect(stranger.getByRole('heading', { level: 3 })).toHaveText(['Moon Archer']);
  await expect(stranger.locator('img')).toHaveJSProperty('naturalWidth', 64);
  const contact = await downloadedBy(
    stranger,
    stranger.getByRole('link', { name: 'Save contact' })
  );
  expect(contact.toString()).toContain('NICKNAME:moth_thimble');
});

test.describe('on a sharp screen', () => {
  test.use({
    deviceScaleFactor: 2,
    serviceWorkers: 'allow',
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('after a restart with no signal, the code reads from the screen, a card and paper', async ({
    page,
    server,
    newDevice,
  }) => {
    const account = await signUpWithProfile(server, { username: 'moth_thimble', avatarKey: null });
    const link = account.user.shareUrl;
    await openAs(page, account);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await goOffline(page);
    await reload(page);
    await button(page, 'My QR code').click();
    await expect(page.getByText('works only locally')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'my-code');
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await expectCode(await page.screenshot(), link);
    }

    await button(page, 'Full screen').click();
    await screenshot(page, 'my-code-bright');
    await expectCode(await page.screenshot(), link);
    await button(page, 'Close full screen').click();

    for (const [format, width] of [
      ['Lock screen', 1170],
      ['Post', 1200],
    ]) {
      await button(page, 'Save card').click();
      await page.getByRole('tab', { name: format }).click();
      await screenshot(page, `card-${width}`);
      const card = await downloadedBy(page, button(page, 'Save image'));
      expect((await sharp(card).metadata()).width).toBe(width);
      await expectCode(card, link);
    }

    const printer = await newDevice({ deviceScaleFactor: 2 });
    for (const [paper, width, height] of [
      ['Letter', 215.9, 279.4],
      ['A4', 210, 297],
    ]) {
      await button(page, 'Print').click();
      await page.getByRole('tab', { name: paper }).click();
      await screenshot(page, `card-${paper}`);
      await button(page, 'Print sheet').click();
      const frame = page.locator(`#printed-page[srcdoc*="${width}mm"]`);
      await printer.setViewportSize({
        width: Math.round(width * PIXELS_PER_MM),
        height: Math.round(height * PIXELS_PER_MM),
      });
      await printer.setContent(await frame.getAttribute('srcdoc'));
      const pdf = await printer.pdf({ preferCSSPageSize: true });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
      const cards = printer.locator('use');
      await expect(cards).toHaveCount(10);
      for (const card of [cards.first(), cards.last()])
        await expectCode(await card.screenshot(), link);
    }

    await button(page, 'Copy').click();
    await expect(page.getByText('Link copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);
  });
});

test('a link is reset, turned off and made again', async ({ page, server, newDevice }) => {
  const account = await signUpWithProfile(server, { username: 'moth_thimble', builds: BUILDS });
  const visitor = await newDevice();
  await visitor.goto(account.path);
  await expectAccessible(visitor);
  await screenshot(visitor, 'page');

  async function endLink(choice) {
    await button(page, 'Reset or turn off the link').click();
    await page.getByRole('button', { name: choice }).click();
    await expect(page.getByText('stops working for good')).toBeVisible();
    await button(page, choice).click();
  }
  const currentLink = async () => (await account.get('/me')).body.shareUrl;

  await openAs(page, account, '/app/my-code');
  await endLink('Reset link');
  await expect(page.getByText('You have a new link')).toBeVisible();
  await expectCode(await page.screenshot(), await currentLink());

  allowFailedRequests(visitor, /404.*\/u\//);
  await reload(visitor);
  await expect(visitor.getByRole('heading')).toHaveText('No profile here');
  await screenshot(visitor, 'page-gone');

  await endLink('Turn link off');
  await expect(page.getByText('Your link is off')).toBeVisible();
  await screenshot(page, 'my-code-off');
  await button(page, 'Make a new link').click();
  await expect(button(page, 'Share link')).toBeVisible();
  await expectCode(await page.screenshot(), await currentLink());
});

test('a guest has a profile, and is asked for an account to get a code', async ({ page }) => {
  await openAsGuest(page);
  await button(page, 'Profile').click();
  await expect(page.getByRole('heading', { name: 'Guest' })).toBeVisible();
  await screenshot(page, 'profile-guest');
  await button(page, 'My QR code').click();
  await expect(page.getByText('Get your own QR code')).toBeVisible();
  await screenshot(page, 'my-code-guest');
});

test('a picture that cannot be fetched leaves the initial uncovered', async ({ page, server }) => {
  const { user, path } = await signUpWithProfile(server);
  const pictures = new RegExp(`/u/${user.shareSlug}/`);
  allowFailedRequests(page, pictures);
  await page.route(pictures, (route) =>
    route.request().resourceType() === 'image' ? route.abort() : route.continue()
  );
  await openAsGuest(page, [], `/app${path}`);

  const avatar = page.locator(`img[src*="${user.shareSlug}"]`);
  await expect(avatar).toBeAttached();
  await expect(avatar).toBeHidden();
});
