import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import {
  button,
  costume,
  createAccount,
  expect,
  expectAccessible,
  openAs,
  openAsGuest,
  screenshot,
  seedAccount,
  test,
} from './support/index.js';

async function chooseFile(page, buttonName, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function download(page, control) {
  const started = page.waitForEvent('download');
  await control.click();
  return readFile(await (await started).path());
}

const PIECES = {
  Wig: ['Silver lace-front wig', 'Wefts', 'Wig cap', 'Freeze spray', 'Hair clips'],
  Coat: ['Navy twill', 'Lining', 'Gold trim', 'Buttons', 'Interfacing'],
  Boots: ['Base boots', 'Stretch vinyl', 'Buckles', 'Leather paint', 'Insoles'],
  Bow: ['EVA foam 10mm', 'PVC pipe', 'Contact cement', 'Primer', 'LED strip'],
  Face: ['Contacts', 'Lashes', 'Setting spray', 'Elf ears', 'Spirit gum'],
};
const LIST = [
  'Moon Archer cosplay costs',
  'Budget: $400',
  ...Object.entries(PIECES).flatMap(([piece, items]) => [
    `\n${piece}:`,
    ...items.map((item, at) => `- [${at === 1 ? 'x' : ' '}] ${item} - $${24 - at * 5}.50`),
  ]),
  'Total: $362.50',
].join('\n');

test('a pasted list of 25 tasks is a plan three taps from Home, and can be undone', async ({
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAsGuest(page);
  await page.evaluate((text) => navigator.clipboard.writeText(text), LIST);

  await button(page, /list/i).click();
  await expect(button(page, 'Paste')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'import-start');
  await button(page, 'Paste').click();
  await expect(page.getByText('Matches the total in your list')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Character name' })).toHaveValue('Moon Archer');
  await expect(page.getByRole('textbox', { name: 'Budget' })).toHaveValue('400.00');
  await screenshot(page, 'import-list');
  await button(page, 'Add 25 tasks').click();

  await expect(page.getByRole('heading', { name: 'Moon Archer' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Silver lace-front wig' })).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Create your first project')).toBeVisible();
});

const SHEET = [
  'Sea Witch;;;;',
  'Item;Price;Status;Due;Where',
  'Perücke;48,00 €;unterwegs;03/04/2027;Wig',
  '=SUM(A1);12,50 €;done;;Tail',
  'Schuppen;20-30 €;to buy;;Tail',
  'Netz;?;to buy;;Tail',
  'Total;85,50 €;;;',
].join('\r\n');

test('an Excel sheet is asked about, corrected, saved, exported and read again', async ({
  page,
}) => {
  const edits = costume({ character: 'Sea Witch', currency: 'EUR' });
  await openAsGuest(page, edits, `/app/import?projectId=${edits[0].record.id}`);

  await chooseFile(page, 'Choose a file', 'big.csv', Buffer.alloc(5_000_001, 'a'));
  await expect(page.getByText('This is larger than 5 MB.')).toBeVisible();
  const windowsBytes = Buffer.from(SHEET.replaceAll('€', '\x80'), 'latin1');
  await chooseFile(page, 'Choose a file', 'costs.csv', windowsBytes);
  await expect(page.getByText('3 rows need a look')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'import-questions');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await page.getByRole('radio', { name: 'Ordered' }).click();

  await button(page, 'Columns').click();
  await button(page, /^Where/).click();
  await screenshot(page, 'import-columns');
  await page.getByRole('radio', { name: 'Piece' }).click();
  await button(page, 'Done').click();

  await button(page, 'Show').click();
  await screenshot(page, 'import-unclear');
  await button(page, /Schuppen.*is a range/).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'is a range' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'import-row');
  await page.getByRole('textbox', { name: 'Cost' }).fill('25');
  await button(page, 'Save').click();
  await button(page, 'Add 3 tasks').click();
  await button(page, 'Add the other 3').click();
  await expect(page.getByText('Added 3 tasks')).toBeVisible();

  await page.goto(`/app/projects/${edits[0].record.id}`);
  await button(page, 'More').click();
  const csv = await download(page, button(page, /CSV/));
  expect(csv.toString()).toContain('Perücke,Buy,Ordered,48.00,EUR,2027-04-03,Wig');
  expect(csv.toString()).toContain(`"'=SUM(A1)"`);

  await page.goto('/app/import');
  await chooseFile(page, 'Choose a file', 'Sea Witch.csv', csv);
  await expect(button(page, 'Add 3 tasks')).toBeVisible();
  await expect(page.getByText('€85.50')).toBeVisible();
  await expect(page.getByText('=SUM(A1)', { exact: true })).toBeVisible();
});

test('a backup takes projects and pictures to another account, once', async ({
  page,
  server,
  newDevice,
}) => {
  const [first, second] = [await createAccount(server), await createAccount(server)];
  const coverKey = randomUUID();
  const picture = { create: { width: 64, height: 64, channels: 3, background: 'teal' } };
  await first.post(`/media?key=${coverKey}`, await sharp(picture).jpeg().toBuffer());
  await seedAccount(server, first, costume({ coverKey, tasks: ['Wig', 'Staff'] }));
  await openAs(page, first);
  await expect(button(page, 'All synced')).toBeVisible();
  await page.goto('/app/backup');
  const backup = await download(page, button(page, 'Save a backup'));
  await expect(page.getByText('Your backup is ready.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'backup');

  const other = await newDevice();
  await openAs(other, second, '/app/backup');
  await chooseFile(other, 'Choose a backup', 'cut.zip', backup.subarray(0, -40));
  await expect(other.getByText('This is not a whole backup file.')).toBeVisible();
  await chooseFile(other, 'Choose a backup', 'backup.zip', backup);
  await expect(button(other, 'Restore')).toBeVisible();
  await screenshot(other, 'backup-restore');
  await button(other, 'Restore').click();
  await expect(other.getByText('Your backup is restored.')).toBeVisible();

  await expect.poll(async () => (await second.get('/me')).body.storageUsedBytes).toBeGreaterThan(0);
  const { changes } = (await second.get('/sync')).body;
  const titles = changes.filter(({ kind }) => kind === 'task').map(({ record }) => record.title);
  expect(titles.sort()).toEqual(['Staff', 'Wig']);

  await chooseFile(other, 'Choose a backup', 'backup.zip', backup);
  await expect(other.getByText('There is nothing to restore.')).toBeVisible();
});
