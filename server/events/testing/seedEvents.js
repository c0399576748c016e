import { randomUUID } from 'node:crypto';
import { dayOf, shiftDay } from '../../../core/days.js';
import { planFor } from '../../../core/events/plans.js';
import { inChunks } from '../../db/inChunks.js';
import { changed } from '../../testing/edits.js';
import { insertEvents, rowFor } from '../events.js';

export const inDays = (days) => shiftDay(dayOf(new Date()), days);

export const anEvent = (fields) => ({
  name: `Con ${randomUUID()}`,
  startDate: inDays(30),
  endDate: null,
  venue: 'Corn Exchange',
  city: 'Leeds',
  country: 'United Kingdom',
  description: '',
  lat: null,
  lng: null,
  ...fields,
});

/** Lists events at once, past ones too, and returns their rows. */
export async function seedEvents(db, events, submitterId = null) {
  const rows = events.map((fields) => rowFor(submitterId, anEvent(fields)));
  await inChunks(rows, (some) => insertEvents(db, some));
  return rows;
}

export const goingEdit = (event, fields) =>
  changed({ kind: 'eventPlan' }, planFor(event, { going: true }, fields));
