import {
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

const DAY_MS = 24 * 60 * 60 * 1000;
const button = (page, name) => page.getByRole('button', { name });
const tenCostumes = () =>
  Array.from({ length: 10 }, (_, index) => costume({ character: `Knight ${index}` })).flat();

test('acceptance 11: the trial allows an 11th project, which is read-only once it lapses', async ({
  page,
  server,
}) => {
  const account = await createAccount(server);
  await seedAccount(server, account, tenCostumes());
  await page.clock.install();
  await openAs(page, account, '/app/projects');
  await expect(button(page, /Knight/).first()).toBeVisible();

  await button(page, 'New project').click();
  await expect(page.getByText('The free plan holds 10 active projects')).toBeVisible();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(page.getByText('7 days free, then $3.99 a month')).toBeVisible();
  await screenshot(page, 'paywall');
  await expectAccessible(page);
  await button(page, /^Subscribe$/).click();

  await expect(page.getByText('You’re subscribed')).toBeVisible();
  await button(page, 'New project').click();
  await page.getByRole('textbox', { name: 'Character name' }).fill('Eleventh');
  await button(page, /^Save$/).click();
  const activeOnServer = async () =>
    (await account.get('/sync')).body.changes.filter(
      ({ kind, record }) => kind === 'project' && !record.archived
    );
  await expect.poll(activeOnServer).toHaveLength(11);
  await page.goto('/app/settings');
  await expect(button(page, 'Subscription')).toContainText('Free trial, until');

  server.clock.advance(7 * DAY_MS + 1000);
  await page.clock.fastForward(7 * DAY_MS + 1000);
  await expect(button(page, 'Subscription')).toContainText('Free plan');
  expect((await account.get('/me')).body.plan).toBe('free');
  expect(await activeOnServer()).toHaveLength(11);
  await button(page, 'Subscription').click();
  await expect(page.getByText('$29.99 a year, starting today')).toBeVisible();

  const projects = (await activeOnServer()).map(({ record }) => record);
  const open = (name) =>
    page.goto(`/app/projects/${projects.find(({ character }) => character === name).id}`);
  const addTask = page.getByRole('textbox', { name: 'Add a task' });
  await open('Eleventh');
  await expect(page.getByText('Archive some to edit this one')).toBeVisible();
  await expect(addTask).toBeHidden();
  await open('Knight 0');
  await expect(addTask).toBeVisible();
});

test('a guest signs in to subscribe, and a failed payment changes nothing', async ({
  page,
  server,
}) => {
  await openAsGuest(page, [], '/app/settings');
  await expect(button(page, 'Subscription')).toBeVisible();
  await button(page, 'Subscription').click();
  const decline = page.getByRole('switch', { name: 'Decline test payments' });
  await decline.check();
  await button(page, /^Subscribe$/).click();
  await signInByEmail(page, server, 'hana@example.com');
  await expect(page.getByRole('alert')).toContainText('declined');
  await screenshot(page, 'paywall-declined');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('no subscription to restore')).toBeVisible();

  await decline.uncheck();
  await goOffline(page);
  await button(page, /^Subscribe$/).click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await expect(page.getByText('Free plan', { exact: true }).last()).toBeVisible();

  await goOnline(page);
  await button(page, /^Subscribe$/).click();
  await expect(button(page, 'Subscription')).toContainText('Free trial');
  await button(page, 'Subscription').click();
  await expect(page.getByText('You’re all set')).toBeVisible();
  await screenshot(page, 'paywall-subscribed');
});
