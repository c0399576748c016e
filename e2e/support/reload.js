import { expect } from '@playwright/test';

/** Whether the app would have the browser ask before the tab closes. */
export const asksBeforeClosing = (page) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

/** Reloads once nothing is unsaved. Playwright itself answers the browser's question with Leave. */
export async function reload(page) {
  await expect.poll(() => asksBeforeClosing(page)).toBe(false);
  await page.reload();
}
