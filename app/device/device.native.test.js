import { act, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { dateOf, dayOf, shiftDay } from '../../core/days';
import { navigationRef } from '../navigation/navigationRef';
import { setPreference } from '../store/preferences';
import { openStash, stash } from '../store/stash';
import { renderApp } from '../testing/renderApp';
import { tapNotification } from '../testing/standIns/notifications';
import { newId } from './ids';
import { imageFiles } from './imageFiles';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ firstWeekday: 2, timeZone: 'America/New_York' }]),
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: 'file:///shot.jpg' }),
    }));
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return null;
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
// jest-expo replaces this with empty functions; the package's own in-memory files are wanted.
jest.unmock('expo-file-system');

// Decodes everything as an upright 3024×4032 photo, and "saves" its size and format as text.
const unreleased = new Set();
function releasable(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}
ImageManipulator.manipulate.mockImplementation(() => {
  let size = { width: 3024, height: 4032 };
  async function saveAsync({ format }) {
    const file = new File(`file:///mock/cache/${newId()}.jpg`);
    file.write(`${format} ${this.width}×${this.height}`);
    return { uri: file.uri };
  }
  const context = releasable({
    resize: (wanted) => (size = wanted) && context,
    renderAsync: async () => releasable({ ...size, saveAsync }),
  });
  return context;
});

const PICKED = { assets: [{ uri: 'file:///mock/cache/IMG_1.heic', width: 4032, height: 3024 }] };
const today = dayOf(new Date());
const project = { id: newId(), character: 'Moon Archer', currency: 'USD' };
const aTask = (title, dueDate) => ({
  id: newId(),
  projectId: project.id,
  title,
  type: 'sew',
  dueDate,
});
const cape = { ...aTask('Hem the cape', shiftDay(today, 2)), reminderMinutesBefore: 24 * 60 };
const boots = aTask('Cover the boots', today);

const button = (name) => screen.findByRole('button', { name });
const pending = () => Notifications.getAllScheduledNotificationsAsync();

beforeAll(async () => {
  await openStash();
  const tasks = [cape, boots].map((record) => ({ kind: 'task', record }));
  await stash.save([{ kind: 'project', record: project }, ...tasks]).written;
});

test('a reminder is scheduled, opens its task from cold, and follows the switch', async () => {
  await renderApp({ as: 'guest' });
  await waitFor(async () => expect(await pending()).toHaveLength(1));
  const [request] = await pending();
  expect(request).toMatchObject({
    content: { title: 'Hem the cape', body: 'Moon Archer · due tomorrow' },
    trigger: { type: 'date', date: dateOf(shiftDay(today, 1)).setHours(9), channelId: 'reminders' },
  });
  const firstCallOf = (call) => call.mock.invocationCallOrder[0];
  expect(firstCallOf(Notifications.setNotificationChannelAsync)).toBeLessThan(
    firstCallOf(Notifications.requestPermissionsAsync)
  );

  screen.unmount();
  tapNotification(request);
  await renderApp();
  expect(await screen.findByDisplayValue('Hem the cape')).toBeOnTheScreen();
  expect(Notifications.getLastNotificationResponse()).toBeNull();

  await act(() => setPreference('remindersOn', false));
  await waitFor(async () => expect(await pending()).toEqual([]));
});

test('the calendar lists today’s task, and finishing it unlocks First Stitch', async () => {
  const user = await renderApp({ as: 'guest' });
  await user.press(screen.getByRole('tab', { name: 'Calendar' }));
  expect(await button(/Today, 1 task \(Sew\)/)).toBeSelected();
  await user.press(screen.getByRole('checkbox', { name: 'Cover the boots' }));
  expect(await screen.findByText('First Stitch')).toBeOnTheScreen();
  expect(await button('Undo')).toBeOnTheScreen();
});

test('a camera photo is shrunk, kept in the documents directory and shown', async () => {
  const user = await renderApp({ as: 'guest' });
  act(() => navigationRef.navigate('References'));
  async function takePhoto({ granted }) {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
    await user.press(await button('Add a reference'));
    await user.press(await button('Take a photo'));
  }

  await takePhoto({ granted: false });
  expect(await screen.findByText(/The camera is off for this app/)).toBeOnTheScreen();

  await takePhoto({ granted: true });
  await user.press(await button('Take it'));
  await user.press(await button('Costume reference 1'));
  await user.press(screen.getByRole('radio', { name: 'Prop' }));
  const [{ storageKey, category }] = stash.list('reference');
  expect(category).toBe('prop');
  const uri = await imageFiles.uri(storageKey);
  expect(uri).toBe(`file:///mock/document/pictures/${storageKey}.jpg`);
  expect(await new File(uri).text()).toBe('jpeg 1536×2048');
  expect(await imageFiles.keys()).toEqual([storageKey]);
  await waitFor(() => expect(unreleased.size).toBe(0));
});

test('a photo that was being picked when Android closed the app is kept', async () => {
  const before = stash.list('reference').length;
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(PICKED);
  await renderApp({ as: 'guest' });
  expect(await screen.findByText(/It is now in References/)).toBeOnTheScreen();
  expect(stash.list('reference')).toHaveLength(before + 1);
});

test('a new time zone reloads the app, but never under an open form', async () => {
  await renderApp({ as: 'guest' });
  act(() => navigationRef.navigate('TaskEdit', { taskId: cape.id }));
  getCalendars.mockReturnValue([{ firstWeekday: 2, timeZone: 'America/Chicago' }]);
  await act(async () => navigationRef.setParams({ seenAgain: 'yes' }));
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await act(async () => navigationRef.goBack());
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
});
