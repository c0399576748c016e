import { planFor } from '../../core/events/plans.js';

const eventNamedBy = ({ kind, record }) =>
  kind === 'eventPlan' && typeof record?.eventId === 'string' && record.eventId.toLowerCase();

export const lacksHeadline = (edit) => Boolean(eventNamedBy(edit)) && !edit.record.event;

/**
 * A plan may name its event and leave the rest to the server. Resolves to a function that gives
 * such an edit the event's id and headline, and leaves any other as it is.
 */
export async function findHeadlines(db, edits) {
  const ids = edits.map(eventNamedBy).filter(Boolean);
  const events =
    ids.length === 0
      ? []
      : await db
          .selectFrom('event')
          .selectAll()
          .where('id', 'in', ids)
          .where('hidden', '=', 0)
          .execute();
  const byId = new Map(events.map((event) => [event.id, event]));
  return (edit) => {
    const event = byId.get(eventNamedBy(edit));
    return event ? { ...edit, record: planFor(event, edit.record) } : edit;
  };
}
