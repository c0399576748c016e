import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';

const SERIOUS = ['serious', 'critical'];

async function useTheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    const nextFrame = () => new Promise(requestAnimationFrame);
    await nextFrame().then(nextFrame);
    const ending = document
      .getAnimations()
      .filter(({ effect }) => Number.isFinite(effect.getComputedTiming().endTime));
    await Promise.allSettled([document.fonts.ready, ...ending.map(({ finished }) => finished)]);
  });
}

async function seriousFindings(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** axe must find nothing serious on what is showing, in the cream theme and in the dark one. */
export async function expectAccessible(page) {
  await useTheme(page, 'dark');
  // The themes differ only in colour, so the other rules need to run just once.
  const colourRules = new AxeBuilder({ page }).withRules(['color-contrast', 'link-in-text-block']);
  expect(await seriousFindings(colourRules), 'axe, dark theme').toEqual([]);
  await useTheme(page, 'light');
  expect(await seriousFindings(new AxeBuilder({ page })), 'axe, cream theme').toEqual([]);
}

/** With SCREENSHOTS=folder, saves what is showing as one picture: cream, dark and 320 wide. */
export async function screenshot(page, name) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;

  const usual = page.viewportSize();
  const views = [
    ['light', usual],
    ['dark', usual],
    ['light', { ...usual, width: 320 }],
  ];
  const pictures = [];
  for (const [theme, size] of views) {
    await page.setViewportSize(size);
    await useTheme(page, theme);
    pictures.push(await page.screenshot());
  }
  await page.setViewportSize(usual);

  await mkdir(folder, { recursive: true });
  await sharp(pictures, { join: { across: views.length, shim: 12, background: 'grey' } }).toFile(
    path.join(folder, `${name}.png`)
  );
}

export async function look(page, name) {
  await expectAccessible(page);
  await screenshot(page, name);
}
