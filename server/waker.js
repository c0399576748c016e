import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import { isPostgres, postgresOptions, usesPostgres } from './db/openDatabase.js';

const CHANNEL = 'wake';
const RECONNECT_MS = 1000;

const wakeUps = new EventEmitter().setMaxListeners(0);

/**
 * Wakes these users' waiting requests, in every process, so that they see what `trx` wrote.
 * PostgreSQL delivers on commit. SQLite has one connection, so a woken reader queues behind `trx`.
 */
export async function wakeUsers(trx, userIds) {
  if (isPostgres(trx)) {
    await sql`select pg_notify(${CHANNEL}, id) from unnest(${[...userIds]}::text[]) id`.execute(
      trx
    );
  } else {
    for (const userId of userIds) wakeUps.emit(userId);
  }
}

async function listenToPostgres(config, log) {
  const { default: pg } = await import('pg');
  let client;
  let retry;
  let stopped = false;

  async function connect() {
    client = new pg.Client(postgresOptions(config));
    client.on('notification', ({ payload }) => wakeUps.emit(payload));
    client.on('error', (err) => log.warn({ err }, 'Lost the connection that listens for changes'));
    client.once('end', () => {
      if (!stopped) retry = setTimeout(() => connect().catch(() => client.end()), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // Anything announced while nobody listened is lost, so everyone looks again.
    for (const userId of wakeUps.eventNames()) wakeUps.emit(userId);
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

export async function openWaker(config, log) {
  const stopListening = usesPostgres(config) ? await listenToPostgres(config, log) : () => {};
  const watchers = new Set();
  let closing = false;

  /**
   * Watch before reading, so that a write between the read and the wait is not missed.
   * `woken` resolves to true on a wake-up, and to false after `ms`, `stop()` or shutdown.
   */
  function watch(userId, ms) {
    let settle;
    const woken = new Promise((resolve) => (settle = resolve));
    const finish = (result) => {
      clearTimeout(timer);
      wakeUps.off(userId, wake);
      watchers.delete(stop);
      settle(result);
    };
    const wake = () => finish(true);
    const stop = () => finish(false);
    const timer = setTimeout(stop, closing ? 0 : ms);
    wakeUps.on(userId, wake);
    watchers.add(stop);
    return { woken, stop };
  }

  async function close() {
    closing = true;
    for (const stop of watchers) stop();
    await stopListening();
  }

  return { watch, wake: wakeUsers, close, countWaiting: () => watchers.size };
}
