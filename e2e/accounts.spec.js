import { startMailbox } from '../server/auth/testing/mailbox.js';
import {
  allowFailedRequests,
  costume,
  createAccount,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  openAsGuest,
  screenshot,
  seedAccount,
  signInByEmail,
  test as base,
} from './support/index.js';

const test = base.extend({
  async mailbox({}, use) {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.close();
  },
  serverEnv: ({ mailbox }, use) => use({ SMTP_URL: mailbox.url }),
});

const button = (page, name) => page.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name });
const homeTab = (page) => page.getByRole('tab', { name: 'Home' });

async function plugInAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function proveAddress(page, mailbox, email) {
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(mailbox.codeFor(email));
}

test('a mailed code signs in, through typos and a mail outage', async ({ page, mailbox }) => {
  allowFailedRequests(page, /(400|503).*\/auth\//);
  await page.clock.install();
  await page.goto('/');
  await expect(button(page, 'Continue as guest')).toBeVisible();
  await screenshot(page, 'welcome');
  await expectAccessible(page);

  await button(page, 'Create account').click();
  await field(page, 'Email').fill('mika@example');
  await screenshot(page, 'sign-in');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('whole email address');
  await expectAccessible(page);

  mailbox.down = true;
  await field(page, 'Email').fill(' Mika@Example.com');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('could not be sent');
  mailbox.down = false;
  await button(page, 'Send code').click();

  await expect(button(page, 'Send again in')).toBeDisabled();
  await page.clock.fastForward(31_000);
  await button(page, /^Send again$/).click();
  await expect(button(page, 'Send again in')).toBeDisabled();
  expect(mailbox.mails).toHaveLength(2);

  const code = mailbox.codeFor('mika@example.com');
  await expect(field(page, 'Code')).toBeFocused();
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('not right');
  await expect(field(page, 'Code')).toHaveValue('');
  await page.keyboard.type(code.slice(0, 3));
  await screenshot(page, 'code');
  await expectAccessible(page);
  await page.keyboard.type(` ${code.slice(3)}`);
  await expect(homeTab(page)).toBeVisible();
});

test('a passkey makes an account, which keeps a way in until it is deleted', async ({
  page,
  server,
  mailbox,
}) => {
  allowFailedRequests(page, /40[01].*\/(auth\/passkey|sync)/);
  await plugInAuthenticator(page);
  await page.goto('/');
  await button(page, 'Create account').click();
  await button(page, 'Join with a passkey').click();
  await expect(homeTab(page)).toBeVisible();

  await page.goto('/app/settings');
  await expect(page.getByText('Passkey', { exact: true })).toBeVisible();
  await expect(button(page, 'Remove')).toHaveCount(0);
  await button(page, 'Add a passkey').click();
  await expect(page.getByRole('alert')).toContainText('already has a passkey');

  await button(page, 'Sign out').click();
  await button(page, 'Sign in').click();
  await expect.poll(() => server.db.selectFrom('session').selectAll().execute()).toEqual([]);
  await button(page, 'Sign in with a passkey').click();
  await expect(homeTab(page)).toBeVisible();

  await page.goto('/app/settings');
  await button(page, 'Add an email address').click();
  await proveAddress(page, mailbox, 'rin@example.com');
  await expect(button(page, 'Remove')).toHaveCount(2);
  await screenshot(page, 'settings');
  await expectAccessible(page);
  await button(page, 'Remove the passkey').click();
  await screenshot(page, 'settings-remove');
  await button(page, /^Remove$/).click();
  await expect(button(page, 'Remove')).toHaveCount(0);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue as guest')).toBeVisible();

  await page.goto('/app/delete-account');
  await button(page, 'Sign in').click();
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('alert')).toContainText('No account here has that passkey');
  await proveAddress(page, mailbox, 'rin@example.com');
  await expect(page.getByText('the store keeps billing you')).toBeVisible();
  await screenshot(page, 'delete-account');
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Continue as guest')).toBeVisible();
  expect(await server.db.selectFrom('user').selectAll().execute()).toEqual([]);
});

base(
  'a guest keeps their plans on joining, and is asked before losing unsent ones',
  async ({ page, server }) => {
    const costumes = (count, name) =>
      Array.from({ length: count }, (_, index) =>
        costume({ character: `${name} ${index}` })
      ).flat();
    const account = await createAccount(server, { email: 'yuki@example.com' });
    await seedAccount(server, account, costumes(9, 'Knight'));
    await openAsGuest(page, costumes(3, 'Witch'), '/app/settings');
    await expect(page.getByText('only on this device')).toBeVisible();
    await screenshot(page, 'settings-guest');

    await button(page, 'Create account').click();
    await screenshot(page, 'sign-in-either');
    await signInByEmail(page, server, 'yuki@example.com');
    await expect(button(page, 'Sign out')).toBeVisible();
    const stored = () => server.db.selectFrom('record').select('id').where('kind', '=', 'project');
    await expect.poll(() => stored().execute()).toHaveLength(12);

    await goOffline(page);
    await button(page, /^Back$/).click();
    await page.getByRole('tab', { name: 'Projects' }).click();
    await button(page, /Knight 0/).click();
    await field(page, 'Add a task').fill('Pauldrons');
    await field(page, 'Add a task').press('Enter');
    await button(page, /^Back$/).click();
    await button(page, /^Profile$/).click();
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await expect(page.getByText('Some changes are not synced yet')).toBeVisible();
    await button(page, 'Stay signed in').click();

    allowFailedRequests(page, /401/);
    await server.db.deleteFrom('session').execute();
    await goOnline(page);
    await expect(page.getByText('You were signed out')).toBeVisible();
    await screenshot(page, 'welcome-expired');
  }
);
