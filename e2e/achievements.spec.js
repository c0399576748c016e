import {
  costume,
  createAccount,
  expect,
  expectAccessible,
  openAs,
  reload,
  screenshot,
  seedAccount,
  test,
} from './support/index.js';

test('acceptance 12: a first finished task cheers "First Stitch" once, and unlocks its badge', async ({
  page,
  server,
  newDevice,
}) => {
  const account = await createAccount(server);
  const tasks = ['Hem the cape', 'Style the wig', 'Paint the bow'].map((title) => ({
    title,
    dueDate: '2099-01-01',
  }));
  await seedAccount(server, account, costume({ tasks }));
  const tablet = await newDevice();
  for (const device of [page, tablet]) {
    await device.clock.install({ time: server.clock.now() });
    await openAs(device, account);
    await device.getByRole('checkbox', { name: 'Hem the cape' }).waitFor();
  }
  const cheerOn = (device) => device.getByRole('status').getByText('First Stitch');
  const badgeOn = (device, state) => device.getByRole('button', { name: `First Stitch, ${state}` });
  await tablet.getByRole('button', { name: 'Profile' }).click();
  await expect(badgeOn(tablet, 'locked')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Hem the cape' }).click();
  await expect(cheerOn(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await screenshot(page, 'achievement-toast');

  await expect(badgeOn(tablet, 'unlocked')).toBeVisible();
  await tablet.clock.runFor(1000);
  expect(await cheerOn(tablet).count()).toBe(0);

  await reload(page);
  await page.getByRole('checkbox', { name: 'Style the wig' }).click();
  await page.clock.runFor(1000);
  expect(await cheerOn(page).count()).toBe(0);

  await page.clock.fastForward(10_000);
  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: /, (un)?locked$/ })).toHaveCount(42);
  await badgeOn(page, 'unlocked').evaluate((badge) => badge.scrollIntoView());
  await screenshot(page, 'achievements');
  await badgeOn(page, 'unlocked').click();
  await expect(page.getByText('Finish your first task.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'achievement');
});
