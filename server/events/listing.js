import { sql } from 'kysely';
import { z } from 'zod';
import { shiftDay } from '../../core/days.js';
import { nameKey } from '../../core/events/place.js';
import { MAX_EVENT_DAYS } from '../../core/events/schemas.js';
import { kmOf, pointOf } from './sphere.js';

export const PAGE_SIZE = 30;
const FEW_CITIES = 20;
// In the globe's radii: from about 25 km to its far side.
const REACHES = [0.004, 0.016, 0.064, 0.25, 0.5, 0.75, 1, 1.25, 1.5, 2.1];

/** A cursor names a page's last row: its gap when it was sorted by distance, first day and id. */
export const cursorSchema = z
  .string()
  .regex(/^(\d(\.\d{1,30})?(e-\d\d?)?)?_[\d-]{10}_[\da-f-]{36}$/);

function readCursor(cursor) {
  const [gap, startDate, id] = cursor.split('_');
  return { gap: gap === '' ? null : Number(gap), startDate, id };
}

/** A condition on `cityKey`, or null when no city holds the term. */
async function cityFilter(db, term) {
  // Unlike LIKE, this gives no character a meaning.
  const holdsTerm = sql`replace("cityKey", ${term}, '') <> "cityKey"`;
  const cities = await db
    .selectFrom('eventCity')
    .select('cityKey')
    .where(holdsTerm)
    .limit(FEW_CITIES + 1)
    .execute();
  // With many cities, reading by date soon fills a page. With few, their own index is quicker.
  if (cities.length > FEW_CITIES) return holdsTerm;
  const keys = cities.map(({ cityKey }) => cityKey);
  return keys.length > 0 ? (eb) => eb('cityKey', 'in', keys) : null;
}

const byDate = (events, today, after, limit) =>
  events
    .where(sql`("startDate", "id") > (${after?.startDate ?? ''}, ${after?.id ?? ''})`)
    // Nothing that began earlier can still be on, so the index skips the past.
    .where('startDate', '>', shiftDay(today, -MAX_EVENT_DAYS))
    .orderBy('startDate')
    .orderBy('id')
    .limit(limit)
    .execute();

/** Looks further and further out, until it has a page. */
async function byDistance(events, point, after, limit) {
  const axes = Object.entries(point);
  const squares = axes.map(
    ([axis, at]) => sql`(${sql.ref(axis)} - ${at}) * (${sql.ref(axis)} - ${at})`
  );
  const gap = sql.join(squares, sql` + `);
  const nearestFirst = events
    .select(gap.as('gap'))
    .$if(Boolean(after), (rest) =>
      rest.where(sql`(${gap}, "startDate", "id") > (${after.gap}, ${after.startDate}, ${after.id})`)
    )
    .orderBy('gap')
    .orderBy('startDate')
    .orderBy('id')
    .limit(limit);

  let rows;
  for (const step of REACHES) {
    const reach = Math.sqrt(after?.gap ?? 0) + step;
    rows = await nearestFirst
      .where((eb) => eb.and(axes.map(([axis, at]) => eb.between(axis, at - reach, at + reach))))
      .where(gap, '<=', reach ** 2)
      .execute();
    if (rows.length === limit) break;
  }
  return rows.map((row) => ({ ...row, distanceKm: Math.round(kmOf(row.gap)) }));
}

/** Events with a position come first, by distance. The others follow by date. */
async function nearMe(events, point, today, after, limit) {
  const isPastPlaced = after?.gap === null;
  const placed = isPastPlaced ? [] : await byDistance(events, point, after, limit);
  if (placed.length === limit) return placed;
  const unplaced = events.where('z', 'is', null);
  const rest = await byDate(unplaced, today, isPastPlaced ? after : null, limit - placed.length);
  return [...placed, ...rest];
}

export async function upcomingEvents(db, { today, city, lat, lng, cursor }) {
  let events = db
    .selectFrom('event')
    .selectAll()
    .where('hidden', '=', 0)
    .where('endDate', '>=', today);
  const term = nameKey(city);
  if (term) {
    const inCity = await cityFilter(db, term);
    if (!inCity) return { rows: [], cursor: null };
    events = events.where(inCity);
  }

  const page = [today, cursor ? readCursor(cursor) : null, PAGE_SIZE + 1];
  const rows = await (lat === null
    ? byDate(events, ...page)
    : nearMe(events, pointOf({ lat, lng }), ...page));
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : null;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    cursor: last && [last.gap, last.startDate, last.id].join('_'),
  };
}
