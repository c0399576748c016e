import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { imageKey } from '../../core/records/fields.js';
import { perUser } from '../http/perUser.js';
import { findVisibleImage } from './access.js';
import { SIZES } from './fileStore.js';
import { refusal } from './messages.js';
import { storeUpload } from './upload.js';
import { uploadQueue } from './uploadQueue.js';

const MAX_UPLOAD_BYTES = 12_000_000;

export default async function mediaRoutes(app) {
  // The bytes decide what an upload is, whatever its Content-Type says.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

  app.post(
    '/media',
    {
      bodyLimit: MAX_UPLOAD_BYTES,
      preParsing: uploadQueue(MAX_UPLOAD_BYTES),
      decompress: false,
      config: perUser(3000),
      schema: {
        summary: 'Upload an image: the body is the bytes of a JPEG, PNG or WebP file',
        querystring: z.object({ key: z.literal('').or(imageKey).optional() }),
        response: { 200: z.object({ key: imageKey, bytes: z.int() }) },
      },
    },
    async ({ user, query, body = Buffer.alloc(0) }) => {
      const key = query.key || randomUUID();
      return { key, bytes: await storeUpload(app, user, key, body) };
    }
  );

  app.get(
    '/media/:key',
    {
      schema: {
        summary: 'An image as a JPEG, for those who may see it',
        params: z.object({ key: imageKey }),
        querystring: z.object({ size: z.enum(SIZES).default('full') }),
      },
    },
    async ({ user, params, query }, reply) => {
      const image = await findVisibleImage(app.db, user.id, params.key);
      const file = await app.media.read(image, query.size);
      if (!file) throw refusal(404, 'no_such_image');
      // The app keeps its own copies, and clears them at sign-out. A browser's cache would not.
      return reply.type(file.type).header('cache-control', 'no-store').send(file.bytes);
    }
  );
}
