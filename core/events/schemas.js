import { z } from 'zod';
import { daysBetween } from '../days.js';
import { defineMessages } from '../messages.js';
import { personSchema } from '../profiles/schemas.js';
import { day, id, optional, requiredText, text } from '../records/fields.js';
import { readCoordinates } from './coordinates.js';

export const FLAGS_TO_HIDE = 3;
export const MAX_EVENT_DAYS = 31;
export const MAX_CITY_LENGTH = 80;
const MAX_INVITED_AT_ONCE = 100;
const MAX_YEARS_AHEAD = 5;

const say = defineMessages('eventRules', {
  firstDay: 'Pick the day that it starts.',
  backwards: 'The last day comes before the first.',
  tooLong: `An event can last up to ${MAX_EVENT_DAYS} days.`,
  over: 'This event is already over. Check the year.',
  tooFar: `This is more than ${MAX_YEARS_AHEAD} years away. Check the year.`,
  halfPosition: 'Give both lat and lng, or neither.',
  coordinates: 'Type latitude (up to 90), then longitude (up to 180), such as 51.508, -0.128.',
  tooManyInvited: `Invite up to ${MAX_INVITED_AT_ONCE} friends at a time.`,
});

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const wholePosition = z.refine(({ lat, lng }) => (lat === null) === (lng === null), {
  path: ['lng'],
  error: say('halfPosition'),
});

const details = z.object({
  name: requiredText(120),
  startDate: z.string(say('firstDay')).pipe(day),
  endDate: optional(day),
  venue: requiredText(120),
  city: requiredText(MAX_CITY_LENGTH),
  country: requiredText(80),
  description: text(2000).default(''),
});

function dayProblem(startDate, endDate, today) {
  if (endDate < startDate) return ['endDate', 'backwards'];
  if (daysBetween(startDate, endDate) >= MAX_EVENT_DAYS) return ['endDate', 'tooLong'];
  if (endDate < today) return ['startDate', 'over'];
  return daysBetween(today, startDate) > MAX_YEARS_AHEAD * 366 ? ['startDate', 'tooFar'] : null;
}

const upcoming = (today) =>
  z.superRefine(({ startDate, endDate }, context) => {
    const [field, code] = dayProblem(startDate, endDate ?? startDate, today()) ?? [];
    if (field) context.addIssue({ code: 'custom', path: [field], message: say(code) });
  });

/** The body of `POST /events`. `today()` gives the earliest day on which an event may end. */
export const newEventSchema = (today) =>
  details
    .extend({ lat: optional(latitude), lng: optional(longitude) })
    .check(wholePosition, upcoming(today));

/** The same rules for the form, where the position is one typed field. */
export const eventForm = (today) =>
  details
    .extend({
      coordinates: text(80).refine((typed) => !typed || readCoordinates(typed), say('coordinates')),
    })
    .check(upcoming(() => today))
    .transform(({ coordinates, ...event }) => ({ ...event, ...readCoordinates(coordinates) }));

export const eventSchema = z.object({
  id,
  name: z.string(),
  startDate: day,
  endDate: day,
  venue: z.string(),
  city: z.string(),
  country: z.string(),
  description: z.string(),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  isMine: z.boolean(),
  distanceKm: z.number().optional(),
});

export const eventPageSchema = z.object({
  items: z.array(eventSchema),
  cursor: z.string().nullable(),
});

export const inviteesSchema = z.object({
  userIds: z.array(id).min(1).max(MAX_INVITED_AT_ONCE, say('tooManyInvited')),
});

export const invitationsSchema = z.object({
  invitations: z.array(z.object({ event: eventSchema, from: z.array(personSchema) })),
});

const costumeSchema = z.object({ character: z.string(), series: z.string().nullable() });

/** The friends who are going to an event, then those whom the caller has invited. */
export const companySchema = z.object({
  friends: z.array(
    personSchema.extend({
      status: z.enum(['going', 'invited', 'declined']),
      costumes: z.array(costumeSchema),
    })
  ),
});
