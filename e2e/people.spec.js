import { befriend } from '../server/testing/befriend.js';
import { signUpWithProfile } from '../server/testing/profiles.js';
import { test } from './support/camera.js';
import {
  allowFailedRequests,
  button,
  costume,
  createAccount,
  expect,
  goOffline,
  goOnline,
  look,
  openAs,
  reload,
  screenshot,
  seedAccount,
  shown,
  signInByEmail,
  tab,
} from './support/index.js';

const WREN = { username: 'satin_wren', displayName: 'Satin Wren' };
const MOTH = {
  username: 'moth_thimble',
  displayName: 'Moth & Thimble',
  bio: 'Armour, wigs and gold trim.',
};

const scanResult = (page) => page.getByRole('status', { name: 'Scan result' });

async function showCode(page, account) {
  await openAs(page, account, '/app/my-code');
  await page.getByRole('img', { name: /^QR code for/ }).waitFor();
  return page.screenshot();
}

async function acceptAndSeeEachOther(a, b) {
  await b.goto('/app/friends?segment=requests');
  await expect(shown(b, '@satin_wren')).toBeVisible();
  await screenshot(b, 'requests');
  await button(b, 'Accept').click();
  await tab(b, 'Friends 1').click();
  await expect(button(b, /@satin_wren/)).toBeVisible();
  await a.goto('/app/friends?segment=friends');
  await expect(button(a, /@moth_thimble/)).toBeVisible();
}

test('acceptance 9: A scans B’s code, B accepts, and A’s next done task is in B’s feed', async ({
  page: b,
  server,
  phoneLookingAt,
}) => {
  const [wren, moth] = [await createAccount(server, WREN), await createAccount(server, MOTH)];
  const build = costume({ character: 'Moon Archer', tasks: ['Crescent bow', 'Bracers'] });
  await seedAccount(server, wren, build);
  const a = await phoneLookingAt([await showCode(b, moth)]);

  await openAs(a, wren, '/app/friends');
  await button(a, 'Scan').click();
  await expect(scanResult(a)).toContainText('Moth & Thimble');
  await look(a, 'scan');
  await button(a, 'Add friend').click();
  await expect(scanResult(a)).toContainText('Request sent');
  await acceptAndSeeEachOther(a, b);
  await screenshot(a, 'friends');

  await tab(b, 'Feed').click();
  await a.goto('/');
  await tab(a, 'Projects').click();
  await button(a, /Moon Archer/).click();
  await a.getByRole('checkbox', { name: 'Crescent bow' }).click();
  await expect(shown(b, 'Finished “Crescent bow” for Moon Archer')).toBeVisible();
  await button(a, 'Share to feed').click();
  await expect(shown(b, 'Is working on Moon Archer: 1 of 2 done')).toBeVisible();

  await button(b.getByRole('article').filter({ hasText: '1 of 2 done' }), /Comment$/).click();
  const field = b.getByRole('textbox', { name: 'Write a comment' });
  await field.fill('That <b>curve</b> is perfect');
  await goOffline(b);
  await button(b, 'Send').click();
  await expect(b.getByRole('alert')).toContainText('can’t be reached');
  await goOnline(b);
  await button(b, 'Send').click();
  await expect(field).toBeEmpty();
  await look(b, 'comments');
  await button(b, 'Back').click();
  await expect(shown(b, 'Moth & Thimble: That <b>curve</b> is perfect')).toBeVisible();
  await look(b, 'feed');
});

test('a scan with no signal is kept, and its request is sent after a restart', async ({
  page: b,
  server,
  phoneLookingAt,
}) => {
  const [wren, moth] = [await createAccount(server, WREN), await createAccount(server, MOTH)];
  const a = await phoneLookingAt([await showCode(b, moth)], { serviceWorkers: 'allow' });
  await openAs(a, wren, '/app/friends');
  await a.waitForFunction(() => navigator.serviceWorker.controller);
  await goOffline(a);

  await button(a, 'Scan').click();
  await expect(scanResult(a)).toContainText('fills in when the signal returns');
  await button(a, 'Add friend').click();
  await expect(scanResult(a)).toContainText('will be sent when the signal returns');
  await button(a, 'Add a note').click();
  await a.getByRole('textbox', { name: 'Note' }).fill('Silver armour, by the stairs');
  await button(a, 'Save').click();
  await screenshot(a, 'scan-offline');

  await button(a, 'Met 1').click();
  await reload(a);
  await expect(shown(a, 'Request waits for signal')).toBeVisible();
  await expect(shown(a, 'Silver armour, by the stairs')).toBeVisible();
  await look(a, 'met-offline');

  await goOnline(a);
  await expect(shown(a, 'Moth & Thimble')).toBeVisible();
  await expect(shown(a, 'Request sent')).toBeVisible();
  await screenshot(a, 'met');
  await acceptAndSeeEachOther(a, b);
});

test('a profile link opened signed out is still open after signing up', async ({
  page,
  server,
}) => {
  const builds = [{ character: 'Sea Witch', done: 2, total: 5 }];
  const moth = await signUpWithProfile(server, { builds });
  await page.goto(moth.user.shareUrl);
  await page.getByRole('link', { name: 'Add friend' }).click();
  await button(page, 'Add friend').click();
  await signInByEmail(page, server, 'newcomer@example.com');

  await expect(shown(page, 'Request sent')).toBeVisible();
  await expect(shown(page, `@${moth.user.username}`)).toBeVisible();
  await expect(shown(page, 'Sea Witch')).toBeVisible();
  expect((await moth.get('/friends')).body.incoming).toHaveLength(1);
  await look(page, 'person');
});

test('with no camera, a picture or a link will do, and a hanging connection loses nothing', async ({
  page,
  server,
}) => {
  const [wren, moth] = [await createAccount(server, WREN), await createAccount(server, MOTH)];
  await befriend(wren, moth);
  const ownCode = await showCode(page, wren);
  await tab(page, 'Scan').click();
  await expect(shown(page, 'This browser has blocked the camera')).toBeVisible();
  await look(page, 'scan-denied');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Scan a saved picture').click();
  await (await chooser).setFiles({ name: 'code.png', mimeType: 'image/png', buffer: ownCode });
  await expect(scanResult(page)).toContainText('That is your own code');

  const field = page.getByRole('textbox', { name: 'Profile link' });
  async function paste(text) {
    await button(page, 'Paste a link').click();
    await field.fill(text);
    await field.press('Enter');
  }
  await paste(`https://elsewhere.example/u/${moth.user.shareSlug}`);
  await expect(shown(page, 'not one of this app’s profile links')).toBeVisible();
  await field.fill(`Find me at ${moth.user.shareUrl.toUpperCase()}!`);
  await field.press('Enter');
  await expect(scanResult(page)).toContainText('You are friends');

  allowFailedRequests(page, /404.*\/people\/profile/);
  await paste(`${server.url}/u/0000000000`);
  await expect(scanResult(page)).toContainText('This link no longer works');

  await page.route('**/people/profile*', () => {});
  await paste((await createAccount(server)).user.shareUrl);
  await expect(scanResult(page)).toContainText('Kept in Met');
  await expect(shown(page, 'Achievement unlocked')).toBeHidden();
  await button(page, 'Met 2').click();
  await expect(shown(page, 'Achievement unlocked')).toBeVisible();
  await expect(button(page, /Moth & Thimble .* @moth_thimble/)).toBeVisible();
});

test('searching, cancelling, declining, reporting, blocking and unblocking', async ({
  page,
  server,
}) => {
  const [wren, moth] = [await createAccount(server, WREN), await createAccount(server, MOTH)];
  await openAs(page, wren, '/app/friends');
  await expect(shown(page, 'Better with company')).toBeVisible();
  await screenshot(page, 'feed-empty');
  await button(page, 'Add friends').click();
  await page.getByRole('searchbox').fill('@Moth');
  await button(page, 'Add friend').click();
  await button(page, 'Cancel request').click();
  await button(page, 'Add friend').waitFor();

  await moth.post('/friends/requests', { userId: wren.id });
  await button(page, 'Decline').waitFor();
  await look(page, 'search');
  await button(page, 'Decline').click();
  await button(page, 'Add friend').waitFor();

  await befriend(wren, moth);
  await button(page, /@moth_thimble/).click();
  await expect(shown(page, 'You are friends')).toBeVisible();
  async function choose(...names) {
    for (const name of ['More', ...names]) await button(page, name).click();
  }
  await choose(/Report profile/, /Spam or a scam/);
  await expect(shown(page, 'Reported. Thank you.')).toBeVisible();
  await choose(/Remove friend/, 'Remove friend');
  await button(page, 'Add friend').waitFor();
  allowFailedRequests(page, /404.*\/people\/profile/);
  await choose(/Block/, 'Block');
  await expect(shown(page, 'You have blocked this person')).toBeVisible();

  await page.goto('/app/friends?segment=friends');
  await button(page, 'Blocked people (1)').click();
  await button(page, 'Unblock').click();
  await expect(shown(page, 'You have not blocked anyone')).toBeVisible();
  await button(page, 'Back').click();
  await goOffline(page);
  await tab(page, 'Feed').click();
  await expect(shown(page, 'No connection')).toBeVisible();
});
