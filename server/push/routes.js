import { z } from 'zod';
import { id } from '../../core/records/fields.js';
import { perUser } from '../http/perUser.js';
import { withChangeLog } from '../sync/changeLog.js';
import { announceTask } from './announceTask.js';
import { registerDevice } from './devices.js';

export const SENDS_PER_MINUTE = 30;

export default async function pushRoutes(app) {
  app.post(
    '/push/register',
    {
      config: perUser(60),
      schema: {
        summary: 'Register a device for notices from collaborators',
        body: z.object({
          token: z.string().min(1).max(256),
          platform: z.enum(['ios', 'android', 'web']),
        }),
      },
    },
    async ({ user, body }, reply) => {
      await registerDevice(app.db, user.id, body, app.now());
      return reply.code(204).send();
    }
  );

  app.post(
    '/push/send',
    {
      config: perUser(SENDS_PER_MINUTE),
      schema: {
        summary: 'Tell the others on a project about a task that the caller has changed',
        body: z.object({ taskId: id, more: z.int().min(0).max(1_000_000).default(0) }),
        response: { 200: z.object({ notified: z.int() }) },
      },
    },
    async ({ user, body }) => ({
      notified: await app.db
        .transaction()
        .execute((trx) => withChangeLog(trx, () => announceTask(trx, user, body))),
    })
  );
}
