import { z } from 'zod';

// A cursor is `epoch.changes.notices`: how far a device has read each in one user's numbering.
export const cursorSchema = z
  .string()
  .regex(/^(0?|[0-9a-f]{12}\.\d{1,15}\.\d{1,15})$/, 'This is not a cursor from this server.');

export const writeCursor = ({ epoch, changes, notices }) => `${epoch}.${changes}.${notices}`;

/** Null for the start, which is no cursor or "0". */
export function readCursor(text) {
  if (!text || text === '0') return null;
  const [epoch, changes, notices] = text.split('.');
  return { epoch, changes: Number(changes), notices: Number(notices) };
}
