import { reportSchema } from '../../core/friends/reports.js';
import { perUser } from '../http/perUser.js';
import { fileReport } from './queries.js';

export default async function reportRoutes(app) {
  app.post(
    '/reports',
    {
      config: perUser(30, '1 hour'),
      schema: { summary: 'Report a comment or a profile to the operator', body: reportSchema },
    },
    async ({ user, body }, reply) => {
      await fileReport(app.db, user.id, body, app.now());
      return reply.code(204).send();
    }
  );
}
