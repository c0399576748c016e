import { z } from 'zod';
import { defineMessages } from '../messages.js';
import { socialSchema } from '../profiles/schemas.js';
import { id, instant } from '../records/fields.js';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

const say = defineMessages('accounts', {
  email: 'Type a whole email address, such as name@example.com.',
  code: 'The code is the {{length}} digits in the email.',
});
const codeProblem = say('code', { length: CODE_LENGTH });

/** Keeps the digits of a typed or pasted code, so "123 456" and full-width digits work. */
export const digitsIn = (text) => text.normalize('NFKC').replace(/\D/g, '');

const email = z
  .string(say('email'))
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: say('email'), abort: true })
  .regex(z.regexes.html5Email, { error: say('email'), abort: true })
  .regex(/@.+\./, say('email'));
const code = z.string(codeProblem).overwrite(digitsIn).length(CODE_LENGTH, codeProblem);

export const emailSchema = z.object({ email });
export const emailAndCodeSchema = z.object({ email, code });

/** `printed` is true on a development server, which prints codes instead of mailing them. */
export const codeSentSchema = z.object({ printed: z.boolean() });

export const userSchema = z.object({
  id,
  username: z.string(),
  displayName: z.string(),
  avatarKey: z.string().nullable(),
  bio: z.string(),
  socials: z.array(socialSchema),
  showcaseProjectIds: z.array(id),
  shareSlug: z.string().nullable(),
  shareUrl: z.string().nullable(),
  shareUrlIsLocal: z.boolean(),
  email: z.string().nullable(),
  plan: z.enum(['free', 'trial', 'pro']),
  planExpiresAt: instant.nullable(),
  trialUsed: z.boolean(),
  storageUsedBytes: z.int(),
  createdAt: instant,
});

export const signedInSchema = z.object({ token: z.string(), user: userSchema });

export const passkeyListSchema = z.object({
  passkeys: z.array(z.object({ id, createdAt: instant, lastUsedAt: instant.nullable() })),
});

export const guestStashSchema = z.object({
  activeProjectIds: z.array(id).max(1000).default([]),
  imageBytes: z.int().min(0).default(0),
});
export const guestOverflowSchema = z.object({ projectsOver: z.int(), bytesOver: z.int() });
