import { act, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { useKeepAwake } from 'expo-keep-awake';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Platform, Share } from 'react-native';
import { navigationRef } from '../navigation/navigationRef';
import { serverUrl } from '../store/api';
import { createAccount } from '../testing/accounts';
import { renderApp } from '../testing/renderApp';

const USUAL_BRIGHTNESS = 0.3;

jest.mock('expo-brightness', () => {
  const display = { level: 0.3 };
  return {
    getBrightnessAsync: async () => display.level,
    setBrightnessAsync: async (level) => void (display.level = level),
    restoreSystemBrightnessAsync: jest.fn(async () => void (display.level = 0.3)),
  };
});
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => '/tmp/card.png',
  releaseCapture() {},
}));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: class {
    constructor(...parts) {
      this.uri = `file:///${parts.at(-1).replace('file:///', '')}`;
    }
    create() {}
    write() {}
    bytes = async () => Uint8Array.of(1, 2, 3);
  },
}));

const button = (name) => screen.findByRole('button', { name });
const expectBrightness = (level) =>
  waitFor(async () => expect(await Brightness.getBrightnessAsync()).toBe(level));

async function openMyCode() {
  const account = await createAccount();
  const user = await renderApp({ as: account });
  act(() => navigationRef.navigate('MyCode'));
  return { user, account };
}

function moveAppTo(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  act(() => listeners.at(-1)[1](state));
}

test('full screen raises the brightness, and puts it back on leaving the app or closing', async () => {
  AppState.currentState = 'active';
  const { user } = await openMyCode();
  expect(useKeepAwake).not.toHaveBeenCalled();
  await user.press(await button('Full screen'));
  await expectBrightness(1);
  expect(useKeepAwake).toHaveBeenCalled();

  moveAppTo('inactive');
  await expectBrightness(USUAL_BRIGHTNESS);
  moveAppTo('active');
  await expectBrightness(1);

  await user.press(await button('Close full screen'));
  await expectBrightness(USUAL_BRIGHTNESS);
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 2 : 0
  );
});

test('the link, the card and the sheet go to the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { user, account } = await openMyCode();
  await user.press(await button('Share link'));
  expect(share).toHaveBeenCalledWith({ message: account.user.shareUrl });

  await user.press(await button('Save card'));
  await user.press(await button('Save image'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      `file:///${account.user.username}-card.png`,
      expect.objectContaining({ mimeType: 'image/png' })
    )
  );
  expect(screen.queryByText('Save image')).toBeNull();

  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await user.press(await button('Print'));
  await user.press(screen.getByRole('tab', { name: 'A4' }));
  await user.press(await button('Print sheet'));
  await screen.findByText(/did not work/);
  expect(printAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('base64,AQID'),
    width: 595,
    height: 842,
  });
});

test('a profile is edited and saved', async () => {
  const { user, account } = await openMyCode();
  act(() => navigationRef.navigate('Profile'));
  await user.press(await button('Edit profile'));
  await user.press(await button('Add Instagram'));
  await user.paste(screen.getByLabelText('Instagram'), 'https://instagram.com/moth.thimble/');
  await user.press(await button('Save'));
  await screen.findByRole('link', { name: 'Instagram: @moth.thimble' });
  expect((await account.http.get('/me')).socials).toEqual([
    { network: 'instagram', handle: 'moth.thimble' },
  ]);
});

test('a profile link opens its profile, from cold and from warm', async () => {
  const [{ user: first }, { user: second }] = [await createAccount(), await createAccount()];
  Linking.getInitialURL.mockResolvedValueOnce(`${serverUrl}/u/${first.shareSlug}`);
  await renderApp({ as: await createAccount() });
  await screen.findByText(`@${first.username}`);

  const [, openLink] = Linking.addEventListener.mock.calls.at(-1);
  act(() => openLink({ url: `cosplayplanner://u/${second.shareSlug}` }));
  await screen.findByText(`@${second.username}`);
  expect(await button('Add friend')).toBeOnTheScreen();
});
