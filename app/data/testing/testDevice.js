import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import axios from 'axios';
import { signUp } from '../../../server/testing/signUp.js';
import { createHttp, HttpError } from '../http.js';
import { createStash } from '../stash/createStash.js';
import { createSync } from '../sync/createSync.js';
import { createMemoryStorage } from './memoryStorage.js';

const direct = (send) => send();

// A phone's own networking gzips a text that is sent with this header.
const gzipIfAsked = (body, headers) => (headers.has('Content-Encoding') ? gzipSync(body) : body);
const AS_A_PHONE = {
  gzipsText: true,
  transformRequest: [...axios.defaults.transformRequest, gzipIfAsked],
  maxRedirects: 0,
};

/**
 * The app's stash and sync engine on storage in memory, talking to a real server. Every request
 * goes through `device.link(send, { method, body })`, which a test can replace to break it.
 */
export async function createTestDevice(server, account, options = {}) {
  const {
    storage = createMemoryStorage(),
    newId = randomUUID,
    clockError = 0,
    networking = AS_A_PHONE,
  } = options;
  const images = new Map();
  const imageFiles = { read: async (key) => images.get(key) ?? null };
  const now = () => new Date(server.clock.now().getTime() + device.clockError);

  function linked(client, method) {
    return (path, body, { signal, ...rest }) =>
      device.link((changes) => client[method](path, body, { signal, ...rest, ...changes }), {
        method,
        body,
      });
  }

  const device = {
    storage,
    images,
    clockError,
    link: direct,
    notices: [],
    mend: () => (device.link = direct),
    syncNow: () => device.engine.syncNow(),
    /** Saves one record, and returns it as stored. */
    save(kind, fields, deleted) {
      const record = { id: newId(), ...fields };
      device.stash.save([{ kind, record, deleted }]);
      return device.stash.get(kind, record.id);
    },
    edit: (kind, id, changes) => device.save(kind, { ...device.stash.get(kind, id), ...changes }),
    /** With no account, the device is a guest's. */
    async signIn(next) {
      device.engine?.stop();
      device.account = next;
      await device.stash.open(next?.id);
      if (!next) return;
      const client = createHttp({ baseUrl: server.url, token: next.token, ...networking });
      const http = { ...client, get: linked(client, 'get'), post: linked(client, 'post') };
      const onNotice = (notice) => device.notices.push(notice);
      const onStatus = (status) => device.onStatus?.(status);
      device.engine = createSync({
        stash: device.stash,
        http,
        imageFiles,
        newId,
        onNotice,
        onStatus,
        uptime: () => server.clock.now().getTime(),
      });
    },
    async restart() {
      device.engine?.stop();
      await device.stash?.shelf().flush();
      device.stash = createStash({ storage, now });
      await device.signIn(device.account);
    },
    account,
  };
  await device.restart();
  return device;
}

/** Resolves when `isTrue()` holds, checked on every change to the device's stash or status. */
export const until = (device, isTrue) =>
  new Promise((resolve) => {
    const check = () => isTrue() && resolve();
    device.stash.subscribe(check);
    device.onStatus = check;
    check();
  });

/** A link on which the server gets what is sent, and the device never hears back. */
export async function loseAnswers(send, { method }) {
  const answer = await send();
  if (method === 'post') throw new HttpError(0, 'timeout');
  return answer;
}

export async function syncAll(...devices) {
  for (const device of devices) assert.ok(await device.syncNow(), 'The sync was cut short.');
}

/** Two devices of a new account, both holding one project with one task. */
export async function twoDevices(server) {
  const account = await signUp(server);
  const [a, b] = [await createTestDevice(server, account), await createTestDevice(server, account)];
  const project = a.save('project', { character: 'Frieren', currency: 'USD' });
  const task = a.save('task', { projectId: project.id, title: 'Wig' });
  await syncAll(a, b);
  return { a, b, project, task };
}
