import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { goingEdit, inDays, seedEvents } from '../server/events/testing/seedEvents.js';
import { befriend } from '../server/testing/befriend.js';
import {
  button,
  costume,
  createAccount,
  expect,
  goOffline,
  goOnline,
  look,
  openAs,
  screenshot,
  seedAccount,
  shown,
  test,
} from './support/index.js';

const NAME = 'Moonlit Masquerade; wigs, wings & more';
const LISTED = [
  { name: 'Northern Anime Days', startDate: inDays(3), endDate: inDays(5), lat: 53.8, lng: -1.55 },
  { name: 'Festa do Cosplay', city: 'São Paulo', country: 'Brazil', lat: -23.55, lng: -46.63 },
  { name: 'Foam Smiths’ Meetup', startDate: inDays(40) },
  { name: 'Wig Workshop Weekend', startDate: inDays(50) },
  { name: 'Spring Photo Walk', startDate: inDays(60) },
];

const checkbox = (page, name) => page.getByRole('checkbox', { name });
const rows = (page) => button(page, /United Kingdom|Brazil|France/);

async function submitEvent(page) {
  await button(page, 'Submit event').click();
  for (const [label, typed] of Object.entries({
    'Event name': NAME,
    'First day': inDays(20),
    'Last day (optional)': inDays(21),
    Venue: 'Parc Expo',
    City: 'Saint-Étienne',
    'Description (optional)': 'Two days of panels.\nContest on the second.',
    'Coordinates (optional)': '45,44 4,39',
  })) {
    await page.getByLabel(label, { exact: true }).fill(typed);
  }
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('This is needed');
  await look(page, 'event-submit');
  await page.getByLabel('Country').fill('France');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Parc Expo, Saint-Étienne, France')).toBeVisible();
}

async function downloadedEvent(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Add to device calendar').click();
  const text = await readFile(await (await download).path(), 'utf8');
  return new ICAL.Event(new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent'));
}

const everythingStored = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('an event is submitted, found, planned with a friend, and there offline', async ({
  page: host,
  server,
  newDevice,
}) => {
  const wren = await createAccount(server, { plan: 'pro', displayName: 'Satin Wren' });
  const moth = await createAccount(server, { displayName: 'Moth & Thimble' });
  await befriend(wren, moth);
  await seedAccount(server, wren, costume({ character: 'Moon Archer', series: 'Night Tide' }));
  const listed = await seedEvents(server.db, LISTED);
  await seedAccount(
    server,
    moth,
    listed.map((event) => goingEdit(event))
  );

  await host.context().grantPermissions([]);
  await openAs(host, wren, '/app/events');
  await checkbox(host, 'Near me').click();
  await expect(shown(host, /Near me is off because location is not allowed/)).toBeVisible();
  await look(host, 'events');
  await host.getByRole('searchbox').fill('sao p');
  await expect(rows(host)).toHaveText([/Festa do Cosplay/]);

  await submitEvent(host);
  await button(host, 'Bring costumes').click();
  await checkbox(host, /Moon Archer/).click();
  await look(host, 'event-costumes');
  await button(host, 'Save').click();
  await expect(checkbox(host, 'Going')).toBeChecked();
  const { summary, startDate, endDate } = await downloadedEvent(host);
  expect([summary, `${startDate}`, `${endDate}`]).toEqual([NAME, inDays(20), inDays(22)]);

  const geolocation = { latitude: 45.7613, longitude: 4.8357 };
  const friend = await newDevice({ geolocation, permissions: ['geolocation'] });
  await openAs(friend, moth, '/app/events');
  await checkbox(friend, 'Near me').click();
  await expect(rows(friend).first()).toContainText(/Moonlit.*\d+ (mi|km)/);
  await button(host, 'Invite friends').click();
  await checkbox(host, /Moth & Thimble/).click();
  await button(host, 'Send invitations').click();
  await expect(shown(friend, 'Satin Wren invited you')).toBeVisible();
  await look(friend, 'events-invited');

  await button(friend, 'Accept').click();
  await expect(shown(friend, 'That’s a busy season')).toBeVisible();
  await friend.goBack();
  await button(friend, /Northern Anime Days/).click();
  await checkbox(friend, 'Going').click();
  await button(friend, 'Flag').click();
  await button(friend, 'Flag event').click();
  await expect(shown(friend, 'Flagged. Thank you.')).toBeVisible();
  await button(friend, 'Back').click();
  await button(friend, 'Accept').click();
  await expect(button(host, /Moth & Thimble Going/)).toBeVisible();
  await button(friend, /Moonlit/).click();
  await expect(shown(friend, 'Bringing Moon Archer (Night Tide)')).toBeVisible();
  await look(friend, 'event-detail');
  await expect.poll(() => everythingStored(friend)).toContain('Night Tide');
  expect(await everythingStored(friend)).not.toMatch(/\\"(45\.76|4\.84|distanceKm)\\"/);

  await button(friend, 'Back').click();
  await goOffline(friend);
  await button(friend, /Festa do Cosplay/).click();
  await expect(shown(friend, 'This is what was here last time.')).toBeVisible();
  await checkbox(friend, 'Going').click();
  await expect(checkbox(friend, 'Going')).not.toBeChecked();
  await screenshot(friend, 'event-offline');
  await goOnline(friend);
  await expect(shown(friend, /None of your friends is going/)).toBeVisible();
});
