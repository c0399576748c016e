import { z } from 'zod';
import { defineMessages } from '../messages.js';
import { MAX_MILS, toMils } from '../money/mils.js';

const say = defineMessages('fields', {
  required: 'This is needed. Type something here.',
  tooLong: 'This is too long. Keep it to {{max}} characters.',
  amount: 'An amount is a number from 0 to 999,999,999, such as "19.15".',
  day: 'This is not a day on the calendar.',
  instant: 'A time must be in ISO 8601 form.',
  imageKey: 'An image’s key is 8 to 64 letters, digits, hyphens or underscores.',
  link: 'A link must be a web address that starts with http:// or https://.',
});

export const MAX_LINK_LENGTH = 2000;

// A paste can hold NUL, which PostgreSQL cannot store and the server refuses.
const withoutNul = (value) => value.replaceAll('\0', '');

export const text = (max) =>
  z.string().overwrite(withoutNul).trim().max(max, say('tooLong', { max }));
export const requiredText = (max) => text(max).min(1, say('required'));
export const optional = (field) => field.nullable().default(null);

// Some clients write UUIDs in capitals, which must not name a second record.
export const id = z.guid().toLowerCase();
export const day = z.iso.date(say('day'));
export const instant = z.iso.datetime({ offset: true, error: say('instant') });
export const imageKey = z.string().regex(/^[\w-]{8,64}$/, say('imageKey'));
export const webLink = text(MAX_LINK_LENGTH).regex(/^https?:\/\/[^\s/]\S*$/i, say('link'));
export const amount = z
  .string(say('amount'))
  .regex(/^\d{1,9}(\.\d{1,3})?$/, say('amount'))
  .refine((value) => toMils(value) <= MAX_MILS, say('amount'));
