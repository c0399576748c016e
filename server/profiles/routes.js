import { z } from 'zod';
import { userSchema } from '../../core/accounts/schemas.js';
import {
  profileChangesSchema,
  usernameCheckSchema,
  usernameSchema,
} from '../../core/profiles/schemas.js';
import { perUser } from '../http/perUser.js';
import { presentUser } from '../me/users.js';
import { associationRoutes } from './associationRoutes.js';
import { changeProfile, setShareSlug } from './changeProfile.js';
import { linkRoutes } from './linkRoutes.js';
import { isUsernameFree } from './queries.js';
import { newShareSlug } from './slugs.js';

export default async function profileRoutes(app) {
  await app.register(linkRoutes).register(associationRoutes);

  app.get(
    '/usernames/:username',
    {
      config: perUser(120),
      schema: {
        summary: 'Whether the signed-in user could take a username',
        params: z.object({ username: usernameSchema }),
        response: { 200: usernameCheckSchema },
      },
    },
    async ({ params, user }) => ({ free: await isUsernameFree(app.db, params.username, user.id) })
  );

  app.patch(
    '/me',
    {
      config: perUser(120),
      schema: {
        summary: 'Change the profile',
        body: profileChangesSchema,
        response: { 200: userSchema },
      },
    },
    async ({ user, body }) => presentUser(app, await changeProfile(app, user.id, body))
  );

  const linkOptions = (summary) => ({
    config: perUser(20),
    schema: { summary, response: { 200: userSchema } },
  });
  app.post(
    '/me/share-link',
    linkOptions('Make a new profile link, ending the old one'),
    async ({ user }) => presentUser(app, await setShareSlug(app.db, user.id, newShareSlug()))
  );
  app.delete('/me/share-link', linkOptions('Turn the profile link off'), async ({ user }) =>
    presentUser(app, await setShareSlug(app.db, user.id, null))
  );
}
