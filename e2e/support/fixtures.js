import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { watchForProblems } from './problems.js';

const expectNoProblems = (problems) =>
  expect(problems, 'console errors and outside requests').toEqual([]);

export const test = base.extend({
  serverEnv: [{}, { option: true }],

  /** The real server, with empty storage of its own for each test. */
  async server({ serverEnv }, use) {
    const server = await startTestServer({ env: serverEnv });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  async context({ context, server }, use) {
    const problems = watchForProblems(context, server.url);
    await use(context);
    expectNoProblems(problems);
  },

  /** `await newDevice()` is a page with storage of its own. It takes context options, and a `browser`. */
  async newDevice({ browser: usualBrowser, server }, use) {
    const devices = [];
    await use(async ({ browser = usualBrowser, ...options } = {}) => {
      const context = await browser.newContext(options);
      devices.push({ context, problems: watchForProblems(context, server.url) });
      return context.newPage();
    });
    const problems = devices.flatMap((device) => device.problems);
    await Promise.all(devices.map(({ context }) => context.close()));
    expectNoProblems(problems);
  },
});
