import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { befriend } from '../testing/befriend.js';
import { deletion, projectEdit, pushEdits } from '../testing/edits.js';
import { nextStamp, pull, push } from '../testing/records.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { anEvent, goingEdit, inDays, seedEvents } from './testing/seedEvents.js';

const server = await startTestServer();
after(() => server.close());

const codeOf = async (answer) => (await answer).body.code;
const invitationsOf = async (account) =>
  (await account.get('/events/invitations')).body.invitations;

async function outing() {
  const [host, guest] = [await signUp(server, { plan: 'pro' }), await signUp(server)];
  await befriend(host, guest);
  const { body: event } = await host.post('/events', anEvent());
  const path = `/events/${event.id}`;
  const invite = (from, to) => from.post(`${path}/invitations`, { userIds: [to.id] });
  const company = async (account) => (await account.get(`${path}/friends`)).body.friends;
  return { host, guest, event, path, invite, company };
}

test('a repeated submit makes no double, and a near copy points to the listed event', async () => {
  const [a, b] = [await signUp(server), await signUp(server)];
  const details = anEvent({ city: 'Zürich', lat: 47.37, lng: 8.54 });
  const [first, second] = await Promise.all([1, 2].map(() => a.post('/events', details)));
  assert.deepEqual([first.status, second.body], [200, first.body]);
  assert.equal(first.body.endDate, details.startDate);

  const { status, body } = await b.post('/events', { ...details, city: 'ZURICH' });
  assert.deepEqual([status, body.code, body.eventId], [409, 'already_listed', first.body.id]);
  const { items } = (await server.get('/events?city=zurich')).body;
  assert.deepEqual(items, [{ ...first.body, isMine: false }]);
});

test('a plan that only names its event is stored as that event’s one plan', async () => {
  const { host, guest, event, company } = await outing();
  const planFor = (eventId) => ({
    kind: 'eventPlan',
    record: { id: randomUUID(), eventId, going: true, updatedAt: nextStamp() },
  });
  const edits = [planFor(event.id), planFor(event.id.toUpperCase()), planFor(randomUUID())];
  const results = await push(guest, edits);
  assert.match(results[2].message, /No listed event/);
  assert.deepEqual(
    results.map(({ id, status }) => [id, status]),
    edits.map(({ record }, index) => [record.id, [200, 200, 400][index]])
  );
  const [{ record }, ...others] = (await pull(guest)).changes;
  assert.deepEqual(
    [record.id, record.eventId, record.userId, record.event.name, others],
    [event.id, event.id, guest.id, event.name, []]
  );
  assert.equal((await company(host))[0].status, 'going');
});

test('bad submissions name their field, and too many are slowed down', async () => {
  const account = await signUp(server);
  const submit = (fields) => account.post('/events', anEvent(fields));
  for (const [fields, field] of [
    [{ name: '' }, 'name'],
    [{ startDate: inDays(-3) }, 'startDate'],
    [{ startDate: '2027-02-30' }, 'startDate'],
    [{ endDate: inDays(1) }, 'endDate'],
    [{ lat: 5 }, 'lng'],
  ]) {
    const { status, body } = await submit(fields);
    assert.deepEqual([status, body.field], [400, field]);
  }
  const answers = await Promise.all(Array.from({ length: 21 }, () => submit()));
  assert.ok(answers.some(({ status }) => status === 429));
});

test('flags from three different users hide an event for good', async () => {
  const { host, guest, event, path, invite } = await outing();
  await invite(host, guest);
  await Promise.all([1, 2, 3].map(() => guest.post(`${path}/flag`)));
  assert.equal((await server.get(path)).status, 200);

  const others = [await signUp(server), await signUp(server)];
  await Promise.all(others.map((account) => account.post(`${path}/flag`)));
  assert.equal((await server.get(path)).status, 404);
  const { items } = (await server.get('/events')).body;
  assert.ok(items.length > 0 && !items.some(({ id }) => id === event.id));
  assert.deepEqual(await invitationsOf(guest), []);
  assert.equal((await host.delete(path)).status, 404);
  assert.equal(await codeOf(host.post('/events', event)), 'event_hidden');
});

test('a submitter can withdraw a mistake and list it again', async () => {
  const { host, guest, event, path, invite } = await outing();
  await invite(host, guest);
  assert.equal((await host.delete(path)).status, 204);
  assert.deepEqual(await invitationsOf(guest), []);
  assert.equal((await host.post('/events', { ...event, venue: 'Annex' })).body.venue, 'Annex');
});

test('a subscriber invites a friend, who declines, or accepts by going', async () => {
  const { host, guest, event, path, invite, company } = await outing();
  const statuses = async () => (await company(host)).map(({ status }) => status);
  assert.equal(await codeOf(invite(guest, host)), 'subscribers_only');
  assert.equal(await codeOf(invite(host, await signUp(server))), 'not_friends');
  const [past] = await seedEvents(server.db, [{ startDate: inDays(-3) }]);
  const late = host.post(`/events/${past.id}/invitations`, { userIds: [guest.id] });
  assert.equal(await codeOf(late), 'event_over');

  const { cursor } = await pull(guest);
  await Promise.all([invite(host, guest), invite(host, guest)]);
  assert.match(JSON.stringify((await pull(guest, cursor)).notices), /eventFriends/);
  const [{ from, event: invitedTo }] = await invitationsOf(guest);
  assert.deepEqual([from.map(({ id }) => id), invitedTo.id], [[host.id], event.id]);
  assert.deepEqual(await statuses(), ['invited']);

  await guest.post(`${path}/decline`);
  await invite(host, guest);
  assert.deepEqual([await invitationsOf(guest), await statuses()], [[], ['declined']]);
  await pushEdits(guest, goingEdit(event));
  assert.deepEqual(await statuses(), ['going']);
  await pushEdits(guest, goingEdit(event, { going: false }));
  assert.deepEqual(await statuses(), []);
});

test('only friends see who goes, and only the character and series of their own costumes', async () => {
  const { host, guest, event, company } = await outing();
  const stranger = await signUp(server);
  const brought = projectEdit({ character: 'Moon Archer', series: 'Night Tide', budget: '90' });
  const [scrapped, atHome, notTheirs] = [projectEdit(), projectEdit(), projectEdit()];
  await pushEdits(stranger, notTheirs, goingEdit(event));
  const projectIds = [brought, scrapped, notTheirs].map(({ record }) => record.id);
  await pushEdits(guest, brought, scrapped, atHome, goingEdit(event, { projectIds }));
  await pushEdits(guest, deletion(scrapped));

  const { id, username, displayName } = guest.user;
  const costumes = [{ character: 'Moon Archer', series: 'Night Tide' }];
  assert.deepEqual(await company(host), [
    { id, username, displayName, avatarKey: null, status: 'going', costumes },
  ]);
  assert.deepEqual(await company(stranger), []);
  await guest.put(`/blocks/${host.id}`);
  assert.deepEqual(await company(host), []);
});

test('invitations end with the friendship or the account, and the event stays', async () => {
  const { host, guest, event, path, invite } = await outing();
  const rowsIn = (table) =>
    server.db.selectFrom(table).selectAll().where('eventId', '=', event.id).execute();
  await invite(host, guest);
  await guest.delete(`/friends/${host.id}`);
  assert.deepEqual(await rowsIn('invitation'), []);

  await befriend(host, guest);
  await invite(host, guest);
  await host.post(`${path}/flag`);
  assert.equal((await rowsIn('invitation')).length, 1);
  await host.delete('/me');
  assert.deepEqual([await rowsIn('invitation'), await rowsIn('eventFlag')], [[], []]);
  assert.equal((await server.get(path)).body.isMine, false);
});
