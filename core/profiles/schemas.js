import { z } from 'zod';
import { defineMessages } from '../messages.js';
import { id, imageKey, requiredText, text } from '../records/fields.js';
import { plainLine, plainLines } from './plainText.js';
import { HANDLE_PATTERN, HTTPS_LINK_PATTERN, MAX_SOCIAL_LINK_LENGTH, NETWORKS } from './socials.js';

const say = defineMessages('profiles', {
  usernameLength: 'A username has 3 to 20 characters.',
  usernameCharacters: 'A username has only the letters a to z, digits and underscores.',
  usernameTaken: '@{{username}} is taken. Try another username.',
  social: 'A social is a network with a handle, or an https link.',
  tooManySocials: 'A profile holds up to {{max}} socials.',
  tooManyShowcased: 'A profile shows up to {{max}} projects.',
});

export const MAX_PROFILE = { displayName: 50, bio: 160, socials: 6, showcase: 6 };

/** Takes `@Name` as `name`. */
export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((typed) => typed.replace(/^@/, ''))
  .regex(/^[a-z0-9_]*$/, say('usernameCharacters'))
  .min(3, say('usernameLength'))
  .max(20, say('usernameLength'));

export const socialSchema = z.union(
  [
    z.object({
      network: z.enum(Object.keys(NETWORKS)),
      handle: z.string().regex(HANDLE_PATTERN, say('social')),
    }),
    z.object({
      url: z
        .string()
        .max(MAX_SOCIAL_LINK_LENGTH, say('social'))
        .regex(HTTPS_LINK_PATTERN, say('social')),
    }),
  ],
  say('social')
);

/** Everything that a user can edit about their profile. */
export const profileFieldsSchema = z.object({
  username: usernameSchema,
  displayName: z.string().overwrite(plainLine).pipe(requiredText(MAX_PROFILE.displayName)),
  avatarKey: imageKey.nullable(),
  bio: z.string().overwrite(plainLines).pipe(text(MAX_PROFILE.bio)),
  socials: z
    .array(socialSchema)
    .max(MAX_PROFILE.socials, say('tooManySocials', { max: MAX_PROFILE.socials })),
  showcaseProjectIds: z
    .array(id)
    .max(MAX_PROFILE.showcase, say('tooManyShowcased', { max: MAX_PROFILE.showcase })),
});

/** The body of `PATCH /me`. Any other field, such as the plan or the slug, is dropped. */
export const profileChangesSchema = profileFieldsSchema.partial();

export const personSchema = z.object({
  id,
  username: z.string(),
  displayName: z.string(),
  avatarKey: imageKey.nullable(),
});

// Pictures are paths on our server that need no sign-in, and that die with the link.
const picturePath = z.string().startsWith('/').nullable();

/** All that a profile link gives away. The page, its picture and the vCard read nothing else. */
export const publicProfileSchema = personSchema.extend({
  avatarPath: picturePath,
  bio: z.string(),
  socials: z.array(socialSchema),
  showcase: z.array(
    z.object({
      character: z.string(),
      series: z.string().nullable(),
      percent: z.int(),
      coverPath: picturePath,
    })
  ),
});

export const usernameCheckSchema = z.object({ free: z.boolean() });
export const usernameTakenMessage = (username) => say('usernameTaken', { username });
