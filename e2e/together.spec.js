import { aCrew } from '../server/testing/crew.js';
import { befriend } from '../server/testing/befriend.js';
import {
  controls,
  costume,
  createAccount,
  expect,
  goOffline,
  goOnline,
  look,
  openAs,
  openAsGuest,
  seedAccount,
  signInByEmail,
  test,
} from './support/index.js';

async function openRegistered(page, account, path) {
  const registered = page.waitForResponse('**/push/register');
  await openAs(page, account, path);
  await registered;
}

test('a friend joins a project, hears of their task, and loses access while offline', async ({
  page,
  newDevice,
  server,
}) => {
  const wren = await createAccount(server, { plan: 'pro', username: 'wren', displayName: 'Wren' });
  const moth = await createAccount(server, { username: 'moth', displayName: 'Moth' });
  await befriend(wren, moth);
  const build = costume({ character: 'Moon Archer', tasks: ['Crescent bow', 'Bracers'] });
  await seedAccount(server, wren, build);
  const phone = await newDevice();
  const [owner, friend] = [controls(page), controls(phone)];
  await openRegistered(phone, moth, '/app/projects');
  await openRegistered(page, wren, `/app/projects/${build[0].record.id}`);

  await owner.button('Collaborators').click();
  await owner.button('Add collaborators').click();
  await page.getByRole('checkbox', { name: /Moth/ }).click();
  await owner.button('Add to project').click();
  await expect(owner.text('Collaborator · @moth')).toBeVisible();
  await look(page, 'collaborators');
  await owner.button('Back').click();
  await friend.card('Moon Archer').click();

  await owner.card('Crescent bow').click();
  await owner.button('Notes, images and more').click();
  await owner.choice('Moth').click();
  await look(page, 'assignee');
  await owner.button('Save').click();
  await expect(owner.card('Crescent bow')).toContainText('Moth');
  await expect(friend.text('assigned to you, updated by Wren')).toBeVisible();
  await friend.button('Open').click();
  await expect(friend.field('Title')).toHaveValue('Crescent bow');
  await expect(friend.button('Delete')).toBeHidden();
  await friend.button('Duplicate').click();
  await expect(phone.getByRole('status').filter({ hasText: 'Crescent bow' })).toBeVisible();
  await expect(friend.button('Undo')).toBeHidden();
  await expect(friend.button('Archive')).toBeHidden();
  await expect(friend.text('Assigned to you')).toBeVisible();
  await look(phone, 'shared-project');

  await goOffline(phone);
  await friend.tick('Bracers').click();
  await goOnline(phone);
  await expect(owner.text('finished by Moth')).toBeVisible();

  await goOffline(phone);
  await friend.field('Add a task').fill('Silver quiver');
  await friend.field('Add a task').press('Enter');
  await friend.button('Collaborators').click();
  await expect(friend.text('Owner · @wren')).toBeVisible();
  await look(phone, 'collaborators-offline');
  await wren.delete(`/friends/${moth.id}`);
  await goOnline(phone);
  await friend.button('Review').click();
  await expect(friend.heading('Not saved')).toBeVisible();
  await expect(friend.text('Silver quiver').first()).toBeVisible();
  await phone.goto('/app/projects');
  await expect(friend.button('Create your first project')).toBeVisible();
  await expect(owner.card('Crescent bow').filter({ hasText: 'Moth' })).toBeHidden();
});

test('the owner removes one collaborator, and another leaves', async ({
  page,
  newDevice,
  server,
}) => {
  const crew = await aCrew(server);
  const path = `/app/projects/${crew.project.record.id}/collaborators`;
  const phone = await newDevice();
  const [owner, moth] = [controls(page), controls(phone)];
  await openAs(page, crew.owner, path);
  await openAs(phone, crew.moth, path);
  await expect(moth.text('Fern')).toBeVisible();

  await owner.button('Remove Fern').click();
  await owner.button('Remove').click();
  await expect(moth.text('Fern')).toBeHidden();
  await moth.button('Leave project').click();
  await moth.button('Leave').click();
  await expect(moth.text('You left Frieren')).toBeVisible();
  await expect(moth.button('Create your first project')).toBeVisible();
  await expect(owner.heading('Build it together')).toBeVisible();
});

test('a guest is asked for an account, and then for a subscription', async ({ page, server }) => {
  const build = costume();
  const { button, text } = controls(page);
  await openAsGuest(page, build, `/app/projects/${build[0].record.id}/collaborators`);
  await expect(button('Add collaborators')).toBeVisible();
  await look(page, 'collaborators-empty');
  await button('Add collaborators').click();
  await signInByEmail(page, server, 'wren@example.com');
  await expect(text('Make it a group build')).toBeVisible();
  await button('Subscribe').click();
  await button('Add collaborators').click();
  await expect(button('Add to project')).toBeDisabled();
});
