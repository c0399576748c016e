import { goingEdit, seedEvents } from '../server/events/testing/seedEvents.js';
import {
  costume,
  expect,
  expectAccessible,
  fullyLoaded,
  openAsGuest,
  screenshot,
  test,
} from './support/index.js';

test.use({ timezoneId: 'America/Los_Angeles' });

const SEW_COLOUR = 'rgb(184, 50, 110)';

// Headless Chromium has no notification tray, so the page's Notification is recorded instead.
function recordNotifications() {
  globalThis.tray = [];
  globalThis.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title, { body }) {
      globalThis.tray.push(Object.assign(this, { title, body }));
    }
    close() {}
  };
}

const trayOf = (page) =>
  page.evaluate(() => globalThis.tray.map(({ title, body }) => [title, body]));
const dueOn = (title, dueDate, fields) => ({ title, dueDate, reminderMinutesBefore: 0, ...fields });

test('acceptance 6: a task due tomorrow notifies at 09:00, and the notification opens it', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-02-09T20:00:00-08:00') });
  await page.addInitScript(recordNotifications);
  const tasks = [
    dueOn('Hem the cape', '2027-02-10'),
    dueOn('Already done', '2027-02-10', { status: 'done' }),
    dueOn('Style the wig', '2027-02-12', { reminderMinutesBefore: 24 * 60 }),
  ];
  await openAsGuest(page, costume({ character: 'Moon Archer', tasks }));
  await fullyLoaded(page);
  await page.clock.runFor(3000);

  await page.clock.pauseAt(new Date('2027-02-10T08:59:59-08:00'));
  expect(await trayOf(page)).toEqual([]);
  await page.clock.runFor(1000);
  expect(await trayOf(page)).toEqual([['Hem the cape', 'Moon Archer · due today']]);

  await page.clock.resume();
  await page.evaluate(() => globalThis.tray[0].onclick());
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Hem the cape');
  await page.getByRole('button', { name: 'Close' }).click();

  await test.step('without permission, a reminder shows inside the page', async () => {
    await page.evaluate(() => (Notification.permission = 'denied'));
    await page.clock.fastForward('24:00:00');
    await expect(page.getByText('Moon Archer · due tomorrow')).toBeVisible();
    await page.getByRole('button', { name: 'Open', exact: true }).click();
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Style the wig');
  });
});

test('acceptance 7: a Sew task due on the 14th has a Sew dot, and the day lists it', async ({
  page,
  server,
}) => {
  await page.clock.install({ time: new Date('2027-02-09T20:00:00-08:00') });
  const types = ['buy', 'craft', 'sew', 'wig', 'makeup', 'prop', 'other'];
  const tasks = [
    { title: 'Hem the cape', type: 'sew', dueDate: '2027-02-14' },
    { title: 'Order contacts', type: 'buy', dueDate: '2027-02-03', status: 'done' },
    ...types.map((type) => ({ title: `Last ${type} job`, type, dueDate: '2027-02-26' })),
  ];
  const event = {
    name: 'Starfall Con',
    startDate: '2027-02-26',
    endDate: '2027-02-28',
    venue: 'Hall B',
    city: 'Portland',
    country: 'United States',
  };
  const [listed] = await seedEvents(server.db, [event]);
  await openAsGuest(page, [
    ...costume({ character: 'Moon Archer', deadline: '2027-02-26', tasks }),
    goingEdit(listed),
  ]);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByText('Nothing on this day')).toBeVisible();
  await screenshot(page, 'calendar-empty');

  const fourteenth = page.getByRole('button', { name: /Feb 14, 2027, 1 task \(Sew\)/ });
  await expect(fourteenth.getByTestId(/^dot-/)).toHaveCSS('background-color', SEW_COLOUR);
  await fourteenth.click();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Hem the cape');
  await page.getByRole('button', { name: /^Hem the cape/ }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Hem the cape');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Next month' }).click();
  await expect(page.getByRole('heading', { name: 'March 2027' })).toBeVisible();
  await page.getByRole('button', { name: 'Today', exact: true }).click();

  await page.getByRole('button', { name: /Feb 26, 2027, 1 event, 1 deadline, 7 tasks/ }).click();
  await page.getByRole('button', { name: /^Starfall Con/ }).click();
  await expect(page.getByText('Hall B, Portland, United States')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Going' })).toBeChecked();
  await page.getByRole('button', { name: 'Back' }).click();
  await expectAccessible(page);
  await screenshot(page, 'calendar');
  await page.getByRole('button', { name: 'Moon Archer, Project deadline' }).click();
  await expect(page.getByRole('textbox', { name: 'Add a task' })).toBeVisible();
});
