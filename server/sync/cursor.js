import { z } from 'zod';

// A cursor is `epoch.shared.notices.own`: how far a device has read the changes to other people's
// projects, its notices, and its account's own records.
export const cursorSchema = z
  .string()
  .regex(/^(0?|[0-9a-f]{12}(\.\d{1,15}){2,3})$/, 'This is not a cursor from this server.');

export const writeCursor = ({ epoch, shared, notices, own }) =>
  `${epoch}.${shared}.${notices}.${own}`;

/** Null for the start, which is no cursor or "0". In a stored one of three parts, `own` is `shared`. */
export function readCursor(text) {
  if (!text || text === '0') return null;
  const [epoch, shared, notices, own = shared] = text.split('.');
  return { epoch, shared: Number(shared), notices: Number(notices), own: Number(own) };
}
