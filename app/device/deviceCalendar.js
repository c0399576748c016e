import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { dateOf, shiftDay } from '../../core/days';
import { placeOf } from '../../core/events/place';

// iOS takes local midnights and includes the last day. Android takes UTC midnights and does not.
const allDaySpan = ({ startDate, endDate }) =>
  Platform.OS === 'ios'
    ? { startDate: dateOf(startDate), endDate: dateOf(endDate) }
    : { startDate: new Date(startDate), endDate: new Date(shiftDay(endDate, 1)), timeZone: 'UTC' };

const needsPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

/** Opens the calendar's own dialog. Gives 'saved' or 'denied', or null when it is not known. */
export async function addToDeviceCalendar(event) {
  if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
  const { action } = await createEventInCalendarAsync({
    title: event.name,
    location: placeOf(event),
    notes: event.description ?? '',
    allDay: true,
    ...allDaySpan(event),
  });
  // Android answers "done" whatever the user chose.
  return action === 'saved' ? 'saved' : null;
}
