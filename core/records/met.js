import { z } from 'zod';
import { publicProfileSchema } from '../profiles/schemas.js';
import { id, instant, optional, text } from './fields.js';

export const MAX_MET_NOTE = 280;

const { avatarKey, avatarPath } = publicProfileSchema.shape;
const metPersonSchema = z.object({
  id,
  username: text(20),
  displayName: text(200),
  avatarKey: avatarKey.default(null),
  avatarPath: optional(avatarPath.unwrap().max(200)),
});

// A scan is kept before anything is known but the link. The name is copied in once it has been
// looked up, so that the person can still be found after they reset their link.
export const metSchema = z.object({
  id,
  shareSlug: z.string().regex(/^[\w-]{1,64}$/),
  metAt: instant,
  note: text(MAX_MET_NOTE).default(''),
  person: optional(metPersonSchema),
  linkGone: z.boolean().default(false),
  requestWaiting: z.boolean().default(false),
  createdAt: optional(instant),
  updatedAt: instant,
});
