import { z } from 'zod';
import { id } from '../records/fields.js';

export const REPORT_REASONS = ['harassment', 'explicit', 'impersonation', 'spam', 'other'];

/** `subjectId` is a comment's id, or for a profile the user's. */
export const reportSchema = z.object({
  kind: z.enum(['comment', 'profile']),
  subjectId: id,
  reason: z.enum(REPORT_REASONS),
});
