import { z } from 'zod';
import { defineMessages } from '../messages.js';
import { personSchema, usernameSchema } from '../profiles/schemas.js';
import { id, instant } from '../records/fields.js';

const say = defineMessages('whom', {
  needed: 'Say who you mean, with one of username, shareSlug and userId.',
});

export const MAX_FRIENDS = 2000;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 60;

/** The ways to point at a person. */
export const whomSchema = z
  .object({ username: usernameSchema, shareSlug: z.string().min(1).max(64), userId: id })
  .partial()
  .refine((whom) => Object.keys(whom).length === 1, say('needed'));

export const friendshipSchema = z.object({
  id,
  requesterId: id,
  addresseeId: id,
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: instant,
});

const tieSchema = personSchema.extend({ friendshipId: id });

/** Everyone whom a user is tied to. */
export const circleSchema = z.object({
  friends: z.array(tieSchema),
  incoming: z.array(tieSchema),
  outgoing: z.array(tieSchema),
  blocked: z.array(personSchema),
});

export const peopleSchema = z.object({ people: z.array(personSchema) });
