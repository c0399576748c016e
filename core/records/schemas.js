import { z } from 'zod';
import { TASK_STATUSES, TASK_TYPES } from '../tasks.js';
import {
  amount,
  day,
  id,
  imageKey,
  instant,
  optional,
  requiredText,
  text,
  webLink,
} from './fields.js';

export const MAX_LENGTH = { character: 80, series: 80, title: 200, piece: 40, notes: 2000 };
export const MAX_TASK_IMAGES = 6;
export const MAX_BROUGHT = 100;
export const REFERENCE_CATEGORIES = ['costume', 'prop', 'makeup'];

const MINUTES_IN_A_YEAR = 366 * 24 * 60;
const stamps = { createdAt: optional(instant), updatedAt: instant };

export const projectSchema = z.object({
  id,
  ownerId: optional(id),
  character: requiredText(MAX_LENGTH.character),
  series: optional(text(MAX_LENGTH.series)),
  budget: optional(amount),
  currency: z.string().regex(/^[A-Z]{3}$/),
  deadline: optional(day),
  coverKey: optional(imageKey),
  archived: z.boolean().default(false),
  collaboratorIds: z.array(id).default([]),
  // Its place in the order that the server received its owner's projects.
  arrival: optional(z.int()),
  ...stamps,
});

export const taskSchema = z.object({
  id,
  projectId: id,
  title: requiredText(MAX_LENGTH.title),
  type: z.enum(TASK_TYPES).default('other'),
  status: z.enum(TASK_STATUSES).default('to_make'),
  cost: amount.default('0'),
  dueDate: optional(day),
  reminderMinutesBefore: optional(z.int().min(0).max(MINUTES_IN_A_YEAR)),
  notes: text(MAX_LENGTH.notes).default(''),
  imageKeys: z.array(imageKey).max(MAX_TASK_IMAGES).default([]),
  assigneeId: optional(id),
  piece: optional(text(MAX_LENGTH.piece)),
  link: optional(webLink),
  completedAt: optional(instant),
  ...stamps,
});

export const referenceSchema = z.object({
  id,
  ownerId: optional(id),
  projectId: optional(id),
  category: z.enum(REFERENCE_CATEGORIES),
  storageKey: imageKey,
  bytes: z.int().min(0),
  ...stamps,
});

// Its id is the event's, so two devices never make two plans for one event. It carries the
// event's headline, so that the calendar needs no signal.
export const eventPlanSchema = z.object({
  id,
  eventId: optional(id),
  userId: optional(id),
  going: z.boolean().default(false),
  projectIds: z.array(id).max(MAX_BROUGHT).default([]),
  event: z.object({
    name: requiredText(120),
    startDate: day,
    endDate: day,
    venue: text(120),
    city: text(80),
  }),
  ...stamps,
});

// Its id is the achievement's code.
export const achievementSchema = z.object({
  id: z.string().regex(/^[a-z0-9_]{1,40}$/),
  unlockedAt: instant,
  ...stamps,
});
