import { repeat } from '../repeat.js';
import { forgetExpired } from './forgetExpired.js';
import { createMailer } from './mailer.js';
import { refusal } from './messages.js';
import { bearerOf, userOfSession } from './sessions.js';

const SWEEP_MS = 60 * 60_000;

/** Every route needs a bearer token unless it says `config: { public: true }`. */
export default async function authPlugin(app) {
  app.decorate('mailer', createMailer(app));
  app.decorateRequest('user', null);

  app.addHook('onRequest', async (request) => {
    if (request.is404) return;
    const token = bearerOf(request);
    if (token) request.user = await userOfSession(app.db, token, app.now());
    if (!request.user && !request.routeOptions.config.public) throw refusal(401, 'signed_out');
  });

  repeat(app, 'The sweep of expired sign-ins', SWEEP_MS, () => forgetExpired(app.db, app.now()));
}
