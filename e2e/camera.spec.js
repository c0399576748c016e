import { button, expect, look, openAsGuest, test } from './support/index.js';
import { LAUNCH_OPTIONS } from './support/phone.js';

test.use({
  permissions: ['camera'],
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, '--use-fake-device-for-media-stream'],
  },
});

test('a reference is taken with the camera, and closing the viewfinder takes none', async ({
  page,
}) => {
  async function openViewfinder() {
    await button(page, 'Add a reference').click();
    await button(page, 'Take a photo').click();
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  }
  await openAsGuest(page, [], '/app/references');
  await openViewfinder();
  await look(page, 'camera');
  await button(page, 'Close').click();

  await openViewfinder();
  await button(page, 'Take it').click();
  await expect(button(page, /^Costume reference/)).toHaveCount(1);
  await expect(page.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
