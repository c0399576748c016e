import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

// A day is a "YYYY-MM-DD" string: the same day in every time zone, and it sorts as text.
const MS_PER_DAY = 86_400_000;

/** The calendar day that `date` falls on where the device is. */
export const dayOf = (date) => lightFormat(date, 'yyyy-MM-dd');

/** Local midnight at the start of a day. */
export function dateOf(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date);
}

/** Negative when `to` comes first. Both parse as UTC, so no clock change gets in. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;

export const shiftDay = (day, days) => dayOf(addDays(dateOf(day), days));
