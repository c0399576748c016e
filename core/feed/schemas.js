import { z } from 'zod';
import { personSchema } from '../profiles/schemas.js';
import { id, instant, requiredText } from '../records/fields.js';

const MAX_COMMENT_LENGTH = 500;

/** With an `id` of its own, a comment can be sent again without being posted twice. */
export const newCommentSchema = z.object({
  id: id.optional(),
  body: requiredText(MAX_COMMENT_LENGTH),
});

/** `author` and `authorId` are null once the author has deleted their account. */
export const commentSchema = z.object({
  id,
  activityId: id,
  authorId: id.nullable(),
  author: personSchema.nullable(),
  body: z.string(),
  createdAt: instant,
});

/** `percent` is set on a project that was shared on purpose. */
export const activitySchema = z.object({
  id,
  actorId: id,
  actor: personSchema,
  kind: z.enum(['project_created', 'task_done', 'project_finished', 'achievement', 'event_going']),
  refId: z.string(),
  text: z.string(),
  percent: z.int().nullable(),
  createdAt: instant,
  commentCount: z.int(),
  latestComment: commentSchema.nullable(),
});

// `cursor` leads to the next, older page.
const cursor = z.string().nullable();
export const feedPageSchema = z.object({ items: z.array(activitySchema), cursor });
export const commentPageSchema = z.object({
  activity: activitySchema,
  items: z.array(commentSchema),
  cursor,
});

export const canDeleteComment = (comment, activity, userId) =>
  userId === comment.authorId || userId === activity.actorId;
