import { costume, expect, goOffline, openAsGuest, test } from './support/index.js';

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

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const health = await page.goto('/health');

  expect(requested).toContain('/');
  expect(health.headers()['content-type']).toContain('json');
});
