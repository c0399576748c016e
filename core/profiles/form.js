import { z } from 'zod';
import { plainLine, plainLines } from './plainText.js';
import { profileFieldsSchema, usernameSchema } from './schemas.js';
import { readSocial, WEBSITE } from './socials.js';

/** A stored social as a row of the form. */
export const socialRowOf = ({ network = WEBSITE, handle, url }) => ({
  network,
  text: url ?? `@${handle}`,
});

const socialRow = z.object({ network: z.string(), text: z.string() }).transform((row, context) => {
  if (!row.text.trim()) return null;
  const { social, message } = readSocial(row.text, row.network);
  if (!social) context.addIssue({ code: 'custom', path: ['text'], message });
  return social;
});

/** The profile's own rules, with socials as they are typed. A blank row is left out. */
export const profileFormSchema = profileFieldsSchema.extend({
  socials: z.array(socialRow).transform((socials) => socials.filter(Boolean)),
});

const FIELDS = Object.keys(profileFieldsSchema.shape);

export const formValuesOf = (user) => ({
  ...Object.fromEntries(FIELDS.map((name) => [name, user[name]])),
  socials: user.socials.map(socialRowOf),
});

/** Only what differs is sent, so that a change made on another device survives this save. */
export const changesBetween = (before, after) =>
  Object.fromEntries(
    FIELDS.filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name])).map(
      (name) => [name, after[name]]
    )
  );

/** What others would see if the form were saved now. A social that cannot be read is left out. */
export const draftProfileOf = ({ avatarKey, displayName, username, bio, socials }) => ({
  avatarKey,
  displayName: plainLine(displayName),
  username: usernameSchema.safeParse(username).data ?? username,
  bio: plainLines(bio),
  socials: socials.flatMap(({ text, network }) => readSocial(text, network).social ?? []),
});
