import { z } from 'zod';
import { profileLink, tidySlug } from '../../core/profiles/links.js';
import { publicProfileSchema } from '../../core/profiles/schemas.js';
import { Refusal } from '../Refusal.js';
import { contactCardOf } from './contactCard.js';
import { say } from './messages.js';
import { renderGonePage, renderProfilePage } from './page/render.js';
import { contentSecurityPolicy, fonts } from './page/style.js';
import { drawPreview } from './preview/picture.js';
import { findShowcased, findUserBySlug, publicProfileOf } from './queries.js';

// For each IP address, which a whole convention hall may share.
const LOOK_UPS_PER_MINUTE = 6000;
const PREVIEWS_PER_MINUTE = 120;

// Any text passes as a slug, so that a malformed link is answered like any other dead one.
const params = z.object({ shareSlug: z.string().overwrite(tidySlug), key: z.string().optional() });

const options = (summary, { max = LOOK_UPS_PER_MINUTE, response } = {}) => ({
  config: { public: true, rateLimit: { max, timeWindow: '1 minute' } },
  schema: { summary, params, ...(response && { response }) },
  // Nothing is kept on the way, so a reset takes effect at once.
  onRequest: async (request, reply) =>
    void reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' }),
});

const deadLink = () => new Refusal(404, 'link_not_found', say('linkNotFound'));

/** Everything that a profile link leads to. None of it needs an account. */
export async function linkRoutes(app) {
  async function ownerOf(request) {
    const user = await findUserBySlug(app.db, request.params.shareSlug);
    if (!user) throw deadLink();
    return user;
  }

  const avatarOf = async ({ id, avatarKey }) =>
    avatarKey && (await app.media.readHeld(id, avatarKey, 'thumb'))?.bytes;

  async function sendPage(request, reply) {
    const { shareSlug } = request.params;
    const user = await findUserBySlug(app.db, shareSlug);
    reply.type('text/html; charset=utf-8').header('content-security-policy', contentSecurityPolicy);
    if (!user) return reply.code(404).send(renderGonePage());
    const profile = await publicProfileOf(app.db, user);
    return reply.send(renderProfilePage(profile, { publicUrl: app.config.publicUrl, shareSlug }));
  }
  app.get('/u/:shareSlug', options('The public profile page'), sendPage);
  app.get('/u/:shareSlug/', options('The same page, for a link with a closing slash'), sendPage);

  app.get(
    '/u/:shareSlug/profile.json',
    options('The public profile', { response: { 200: publicProfileSchema } }),
    async (request) => publicProfileOf(app.db, await ownerOf(request))
  );

  app.get(
    '/u/:shareSlug/contact.vcf',
    options('The profile as a vCard'),
    async (request, reply) => {
      const user = await ownerOf(request);
      const card = contactCardOf(await publicProfileOf(app.db, user), {
        link: profileLink(app.config.publicUrl, user.shareSlug),
        photo: await avatarOf(user),
      });
      reply.header('content-disposition', `attachment; filename="${user.username}.vcf"`);
      return reply.type('text/vcard; charset=utf-8').send(card);
    }
  );

  app.get(
    '/u/:shareSlug/preview.jpg',
    options('The picture that chat apps show', { max: PREVIEWS_PER_MINUTE }),
    async (request, reply) => {
      const user = await ownerOf(request);
      const picture = await drawPreview(await publicProfileOf(app.db, user), {
        site: app.config.publicUrl,
        photo: await avatarOf(user),
      });
      reply.header('cross-origin-resource-policy', 'cross-origin');
      return reply.type('image/jpeg').send(picture);
    }
  );

  app.get(
    '/u/:shareSlug/pictures/:key',
    options('The avatar, or a showcased cover'),
    async (request, reply) => {
      const { key } = request.params;
      const user = await ownerOf(request);
      const holder =
        key === user.avatarKey
          ? user
          : (await findShowcased(app.db, user)).find(({ coverKey }) => coverKey === key);
      const picture = holder && (await app.media.readHeld(holder.id, key, 'thumb'));
      if (!picture) throw deadLink();
      return reply.type(picture.type).send(picture.bytes);
    }
  );

  for (const { path, bytes } of fonts) {
    app.get(path, { config: { public: true }, schema: { hide: true } }, (request, reply) =>
      reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(bytes)
    );
  }
}
