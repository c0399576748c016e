import { constants, createGunzip } from 'node:zlib';
import compress from '@fastify/compress';
import Emittery from 'emittery';
import Fastify from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { checkpointBetweenRequests } from './db/checkpoint.js';
import { migrate } from './db/migrate.js';
import { openDatabase } from './db/openDatabase.js';
import { validatorCompiler } from './http/checkInput.js';
import { drainOnClose } from './http/drain.js';
import { answerError, answerNotFound } from './http/errors.js';
import { loggerOptions } from './http/logger.js';
import { protect } from './http/protect.js';
import { importFromSubjects } from './subjects.js';
import { openWaker } from './waker.js';

// Routes that take more (sync, media) state their own `bodyLimit`.
const BODY_LIMIT = 100_000;

// Each chunk is a trip to the thread pool, and a page of sync fits in one of these.
const CHUNK = 256 * 1024;

// Answers are made once and sent once, so time spent packing them tighter is never won back.
const FAST_COMPRESSION = {
  encodings: ['br', 'gzip'],
  syncThreshold: 64 * 1024,
  brotliOptions: { chunkSize: CHUNK, params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
  zlibOptions: { chunkSize: CHUNK, level: 3 },
  zlib: { createGunzip: () => createGunzip({ chunkSize: CHUNK }) },
};

async function connectStorage(app) {
  const db = await openDatabase(app.config);
  app.decorate('db', db).addHook('onClose', () => db.destroy());
  await migrate(db, app.config);
  checkpointBetweenRequests(app);
  const waker = await openWaker(app.config, app.log);
  app.decorate('waker', waker).addHook('preClose', () => waker.close());
}

/**
 * Puts the server together from its subject folders: every plugin.js (shared decorators and
 * hooks), then every routes.js. `print` takes console lines; `onRoute` sees each route added.
 */
export async function buildServer(config, options = {}) {
  const { now = () => new Date(), print = console.log, onRoute = () => {} } = options;
  const app = Fastify({
    logger: loggerOptions(config, print),
    trustProxy: config.trustProxy,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 120_000,
    forceCloseConnections: true,
    frameworkErrors: answerError,
  });
  app.decorate('config', config).decorate('now', now).decorate('print', print);
  app.decorate('lifecycle', new Emittery());
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError).setNotFoundHandler(answerNotFound);
  app.addHook('onRoute', onRoute);

  await connectStorage(app);
  drainOnClose(app);
  await protect(app);
  await app.register(compress, FAST_COMPRESSION);
  for (const [, plugin] of await importFromSubjects('plugin.js')) {
    await app.register(fastifyPlugin(plugin.default));
  }
  for (const [, routes] of await importFromSubjects('routes.js')) {
    await app.register(routes.default);
  }
  return app;
}
