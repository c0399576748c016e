import { act, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { dateOf, dayOf, shiftDay } from '../../core/days';
import { addToDeviceCalendar } from '../device/deviceCalendar';
import { newId } from '../device/ids';
import { navigationRef } from '../navigation/navigationRef';
import { stash } from '../store/stash';
import { createAccount } from '../testing/accounts';
import { renderApp } from '../testing/renderApp';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
}));

const startDate = shiftDay(dayOf(new Date()), 10);
const endDate = shiftDay(startDate, 1);
const EVENT = { name: `Con ${newId()}`, startDate, endDate, venue: 'Hall', city: 'Leeds' };
const ALL_DAY = {
  ios: { startDate: dateOf(startDate), endDate: dateOf(endDate) },
  android: { startDate: new Date(startDate), endDate: new Date(shiftDay(endDate, 1)) },
};

const runOnVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

test('a guest finds an event nearby, goes, and opens the calendar’s dialog', async () => {
  const { http } = await createAccount();
  const { id } = await http.post('/events', { ...EVENT, country: 'UK', lat: 53.8, lng: -1.55 });
  const user = await renderApp({ as: 'guest' });
  const press = async (role, name) => user.press(await screen.findByRole(role, { name }));
  await press('tab', 'Events');

  requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  await press('checkbox', 'Near me');
  await screen.findByText(/location is not allowed/);
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location is switched off'));
  await press('checkbox', 'Near me');
  await screen.findByText(/position could not be found/);
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 54, longitude: -1 } });
  await press('checkbox', 'Near me');
  await screen.findAllByText(/^\d+ (mi|km) · Leeds/);

  await user.press(screen.getByText(EVENT.name));
  await press('checkbox', 'Going');
  expect(stash.get('eventPlan', id)).toMatchObject({ going: true, event: EVENT });

  runOnVersion('17.0');
  await press('button', 'Add to device calendar');
  expect(createEventInCalendarAsync.mock.lastCall[0]).toMatchObject({
    title: EVENT.name,
    location: 'Hall, Leeds, UK',
    allDay: true,
    ...ALL_DAY[Platform.OS],
  });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();

  await http.delete(`/events/${id}`);
  act(() => navigationRef.goBack());
  act(() => navigationRef.navigate('EventDetail', { eventId: id }));
  await screen.findByText(/Your plan is kept/);
});

test('only iOS before 17 needs permission for the dialog', async () => {
  runOnVersion('16.4');
  expect(await addToDeviceCalendar(EVENT)).toBe(Platform.OS === 'ios' ? 'denied' : null);
});
