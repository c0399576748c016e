import { NOW, wardrobe } from './planning/wardrobe.js';
import {
  controls,
  costume,
  expect,
  goOffline,
  look,
  openAsGuest,
  screenshot,
  test,
} from './support/index.js';

async function openWardrobe(page, pathOf = () => '/') {
  const { edits, archerId } = wardrobe();
  await page.clock.install({ time: NOW });
  await openAsGuest(page, edits, pathOf(archerId));
  return controls(page);
}

test('pieces show their own progress and cost, and can be renamed and suggested', async ({
  page,
}) => {
  const { tab, button, field, dial, text, card, tick, heading } = await openWardrobe(
    page,
    (id) => `/app/projects/${id}`
  );
  await tab('By piece').click();
  await button('Filter and sort').click();
  await tick('Wig').click();
  await button('Filter and sort, 1 on').click();
  await expect(dial('Wig')).toHaveText('50%');
  await expect(text('1 of 2 done · $23 of $71 spent')).toBeVisible();
  await look(page, 'pieces');

  await button('Rename Wig').click();
  await field('Piece name').fill('Hair');
  await button('Save').click();
  await expect(heading('Hair')).toBeVisible();

  await card('Wig head').click();
  await field('Piece').fill('co');
  await button('Use piece Coat').click();
  await button('Save').click();
  await expect(dial('Hair')).toHaveText('0%');
});

test('every spending figure leads to the tasks behind it', async ({ page }) => {
  const { card, text, button, tab, tick } = await openWardrobe(page, (id) => `/app/projects/${id}`);
  await card('$147.90 of $300').click();
  await expect(card('Forecast$261.90')).toBeVisible();
  await look(page, 'spending');
  await card('Still to pay').click();
  await expect(text('5 tasks · $114.00')).toBeVisible();
  await look(page, 'spending-tasks');
  await button('Back').click();
  await card('Coat$120.90').click();
  await expect(text('4 tasks · $120.90')).toBeVisible();

  await page.goto('/');
  await card('$362.40 / $500').click();
  await expect(card('Forecast$483.65')).toBeVisible();
  await tab('EUR').click();
  await card('Spent€50.00').click();
  await expect(tick('Card stock')).toBeChecked();
});

test('the shopping list works with no signal, and is shared as text', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { card, text, button, tick, field } = await openWardrobe(page);
  await card('Shopping list').click();
  await expect(text('$73.25 + €4.50')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Shop for Gold trim, 4 m' })).toBeVisible();
  await look(page, 'shopping');

  await goOffline(page);
  await button('Mark Silver lace-front wig ordered').click();
  await button('Fix price').click();
  await field('Price paid').fill('52,50');
  await button('Save').click();
  await tick('Rivets').click();
  await expect(text('2 things to buy')).toBeVisible();
  await expect(button('Fix the price of Rivets')).toBeVisible();
  await screenshot(page, 'shopping-bought');

  await button('Share list').click();
  await expect(text('ready to paste')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Sea Witch:\n[ ] Pearl beads - $7.25\n\n' +
      'Moon Archer:\n[ ] Gold trim, 4 m - $18.00 https://shop.example/trim\n\nTotal: $25.25'
  );
  await button('Back').click();
  await expect(card('$414.90 / $500')).toBeVisible();
});

test('search ignores case and accents, and a found task can be moved and duplicated', async ({
  page,
}) => {
  const { button, card, tick, text } = await openWardrobe(page);
  await button('Search projects and tasks').click();
  const search = page.getByRole('searchbox');
  await search.fill('flexbond');
  await expect(card('Crescent bow')).toContainText('Prime with Flexbond twice');
  await search.fill('zzz');
  await expect(text('Nothing matches')).toBeVisible();
  await search.fill('CREPE');
  await look(page, 'search');

  await card('Crêpe lining').click();
  await button('Notes, images and more').click();
  await button('Move to project: Moon Archer').click();
  await page.getByRole('dialog', { name: 'Move to project' }).getByText('Sea Witch').click();
  await button('Save').click();
  await expect(card('Crêpe lining')).toContainText('Sea Witch');
  await card('Crêpe lining').click();
  await button('Duplicate').click();
  await expect(tick('Crêpe lining')).toHaveCount(2);
  await expect(button('Status of Crêpe lining: To Buy, $32.90')).toBeVisible();
});

test('starter checklists combine, and a project duplicates as a fresh plan', async ({ page }) => {
  const { button, field, tick, text, dial, heading } = controls(page);
  await openAsGuest(page);
  await button('Create your first project').click();
  await field('Character name').fill('Sea Witch');
  await tick('Wig').click();
  await tick('Makeup').click();
  await button('Save').click();
  await button('Open').click();
  await expect(text('0 of 13 done')).toBeVisible();

  await button('More').click();
  await button('Add a starter checklist').click();
  await tick('Wig').click();
  await tick('Prop').click();
  await look(page, 'starters');
  await button('Add tasks').click();
  await tick('Base wig').click();
  await expect(text('1 of 21 done')).toBeVisible();

  await button('More').click();
  await button('Duplicate as a fresh plan').click();
  await button('Open').click();
  await expect(heading('Sea Witch (copy)')).toBeVisible();
  await expect(dial('Sea Witch (copy)')).toHaveText('0%');
  await expect(text('0 of 21 done')).toBeVisible();
});

const manyBuilds = (length) =>
  Array.from({ length }, (_, n) =>
    costume({ character: `Build ${n}`, deadline: `${2060 + n}-01-01` })
  ).flat();

test("Home's strip scrolls to the last of many projects", async ({ page }) => {
  await openAsGuest(page, manyBuilds(10));
  await page.getByRole('button', { name: /^Build 0/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(600, 0);
    await expect(page.getByRole('button', { name: /^Build 9/ })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
});

test("in a wide window, the keyboard reaches every project in Home's strip", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAsGuest(page, manyBuilds(8));
  await page.getByRole('button', { name: /^Build 0/ }).focus();
  for (let n = 1; n < 8; n += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toContainText(`Build ${n}`);
  }
});

test('a list keeps its place behind another tab and behind a project', async ({ page }) => {
  await openAsGuest(page, manyBuilds(25), '/app/projects');
  const last = page.getByRole('button', { name: /Build 24/ });
  await page.getByRole('button', { name: /Build 0/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(last).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(last).toBeInViewport();

  await last.click();
  await expect(page.getByRole('heading', { name: 'Build 24' })).toBeVisible();
  await page.goBack();
  await expect(last).toBeInViewport();
});
