import { createEvent } from 'ics';
import { shiftDay } from '../../core/days';
import { placeOf } from '../../core/events/place';
import { shareFile } from './share';

const partsOf = (day) => day.split('-').map(Number);

/** Downloads an .ics file. Its id is the event's, so opening it twice makes one entry. */
export async function addToDeviceCalendar(event) {
  const { error, value } = createEvent({
    uid: event.id,
    productId: 'cosplay-planner',
    title: event.name,
    location: placeOf(event),
    description: event.description,
    start: partsOf(event.startDate),
    end: partsOf(shiftDay(event.endDate, 1)),
  });
  if (error) throw error;
  const bytes = new TextEncoder().encode(value);
  await shareFile({ name: `${event.name}.ics`, bytes, mimeType: 'text/calendar' });
  return 'downloaded';
}
