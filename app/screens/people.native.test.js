import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, scanFromURLAsync } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { FriendPickerSheet } from '../components/People/FriendPickerSheet';
import { openDialog } from '../components/ui/dialogs';
import { navigationRef } from '../navigation/navigationRef';
import { signOut } from '../store/session';
import { stash } from '../store/stash';
import { createAccount } from '../testing/accounts';
import { renderApp } from '../testing/renderApp';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  scanFromURLAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

afterEach(() => act(signOut));

const accounts = (count) => Promise.all(Array.from({ length: count }, () => createAccount()));
const press = (user, name) => user.press(screen.getByRole('button', { name }));

async function openScanner(account, permission = { granted: true }) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
  const user = await renderApp({ as: account });
  act(() => navigationRef.navigate('Scan'));
  return user;
}

async function holdUp(data) {
  const camera = await screen.findByTestId('camera');
  for (let frame = 0; frame < 3; frame += 1) fireEvent(camera, 'barcodeScanned', { data });
}

test('a link opens its profile from cold, before Welcome, and another opens from warm', async () => {
  const [first, second] = await accounts(2);
  Linking.getInitialURL.mockResolvedValueOnce(first.user.shareUrl);
  await renderApp();
  await screen.findByText(`@${first.user.username}`);
  expect(screen.getByRole('button', { name: 'Add friend' })).toBeOnTheScreen();

  const url = `cosplayplanner://u/${second.user.shareSlug}`;
  const listeners = Linking.addEventListener.mock.calls.filter(([type]) => type === 'url');
  act(() => listeners.forEach(([, listener]) => listener({ url })));
  await screen.findByText(`@${second.user.username}`);
});

test('twenty people in a row are each kept and asked once, with no taps between them', async () => {
  const [me, ...crowd] = await accounts(21);
  const user = await openScanner(me);
  await user.press(await screen.findByRole('checkbox', { name: 'Add everyone I scan' }));
  notificationAsync.mockClear();
  for (const person of crowd) await holdUp(person.user.shareUrl);

  expect(notificationAsync).toHaveBeenCalledTimes(20);
  await waitFor(() => expect(stash.list('met').filter((met) => met.requestWaiting)).toEqual([]));
  expect(stash.list('met')).toHaveLength(20);
  expect((await me.http.get('/friends')).outgoing).toHaveLength(20);
  await screen.findByText(/Request sent/);
});

test('a foreign code is shown but not opened, and never pushes a person off the screen', async () => {
  const [me, other] = await accounts(2);
  await other.http.post('/friends/requests', { userId: me.user.id });
  const user = await openScanner(me);
  await holdUp('https://tickets.example/gate');
  expect(screen.getByText('Not a profile code')).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();

  await holdUp(other.user.shareUrl);
  await holdUp('WIFI:S:Hall;;');
  await screen.findByText('They have asked to be your friend.');
  await press(user, 'Accept');
  await screen.findByText('You are friends.');
});

test('with the camera locked, Settings and a saved picture are offered', async () => {
  const user = await openScanner('guest', { granted: false, canAskAgain: false });
  await user.press(await screen.findByRole('button', { name: 'Open Settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();

  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  scanFromURLAsync.mockResolvedValue([]);
  await press(user, 'Scan a saved picture');
  await screen.findByText('No QR code in that picture');
});

test('the friend picker keeps the choice when confirming fails', async () => {
  const [me, friend] = await accounts(2);
  await me.http.post('/friends/requests', { userId: friend.user.id });
  await friend.http.post('/friends/requests', { userId: me.user.id });
  const user = await renderApp({ as: me });
  const onConfirm = jest.fn().mockRejectedValueOnce(new Error('No signal'));
  act(() => openDialog(FriendPickerSheet, { title: 'Pick', confirmTitle: 'Invite', onConfirm }));

  await user.press(await screen.findByRole('checkbox', { name: new RegExp(friend.user.username) }));
  await press(user, 'Invite');
  await screen.findByText('No signal');
  await press(user, 'Invite');
  expect(onConfirm.mock.calls).toEqual([[[friend.user.id]], [[friend.user.id]]]);
  await waitFor(() => expect(screen.queryByText('Pick')).toBeNull());
});
