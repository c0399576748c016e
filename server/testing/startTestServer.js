import { buildServer } from '../buildServer.js';
import { loadConfig } from '../config.js';
import { listen } from '../listen.js';
import { freshStorage } from './freshStorage.js';
import { httpClient } from './httpClient.js';

/** Runs with real time, from wherever a test has moved it to. */
function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (ms) => void (offset += ms),
    set: (instant) => void (offset = new Date(instant).getTime() - Date.now()),
  };
}

/**
 * The real server on a free loopback port, with empty storage. `env` adds settings, `lines` holds
 * what it printed, and the calls are httpClient's. Pass another server's `env` to share its storage.
 */
export async function startTestServer({ env: overrides, onRoute } = {}) {
  const storage = await freshStorage();
  const env = { PORT: '0', TEST_BILLING: '1', ...storage.env, ...overrides };
  const clock = movableClock();
  const lines = [];
  const print = (line) => void lines.push(line);
  let app;

  async function close() {
    await app?.close();
    await storage.remove();
  }

  try {
    const config = await loadConfig(env);
    app = await buildServer(config, { now: clock.now, print, onRoute });
    const url = await listen(app);
    return { app, db: app.db, url, env, clock, lines, close, ...httpClient(url) };
  } catch (error) {
    await close();
    throw error;
  }
}
