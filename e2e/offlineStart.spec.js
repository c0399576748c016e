import {
  allowFailedRequests,
  costume,
  expect,
  goOffline,
  openAsGuest,
  reload,
  screenshot,
  test,
} from './support/index.js';

test.use({ serviceWorkers: 'allow', reducedMotion: 'no-preference' });

test('after one visit, the app opens at any address with no connection', async ({ page }) => {
  await openAsGuest(page, costume({ character: 'Nausicaä' }));
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await goOffline(page);
  await page.goto('/app/projects');

  await expect(page.getByRole('tab', { name: 'Projects' })).toHaveAttribute(
    'aria-selected',
    'true'
  );
  await expect(page.getByText('Nausicaä').first()).toBeVisible();
});

test('online, the page and the API still come from the server', async ({ page, server }) => {
  await openAsGuest(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const requested = [];
  server.app.server.on('request', ({ url }) => requested.push(url));

  await reload(page);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const health = await page.goto('/health');

  expect(requested).toContain('/');
  expect(health.headers()['content-type']).toContain('json');
});

test.describe('on a first visit', () => {
  test.use({ serviceWorkers: 'block' });

  test('Home works without the other screens, which can be fetched again', async ({ page }) => {
    const LATER = /\/later-/;
    allowFailedRequests(page, LATER);
    await page.route(LATER, (route) => route.abort());
    await openAsGuest(
      page,
      costume({ character: 'Nausicaä', tasks: [{ title: 'Glider', dueDate: '2099-01-01' }] })
    );

    await page.getByRole('checkbox', { name: 'Glider' }).click();
    await expect(page.getByRole('progressbar', { name: /Nausicaä/ })).toHaveText('100%');
    await page.getByRole('button', { name: 'New project' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await expect(page.getByText('This screen needs a connection')).toBeVisible();
    await screenshot(page, 'not-downloaded');

    await page.unroute(LATER);
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();
  });
});
