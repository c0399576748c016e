import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import * as passkeys from 'react-native-passkeys';
import { createHttp } from '../data/http';
import { navigationRef } from '../navigation/navigationRef';
import { serverUrl } from '../store/api';
import { codeFor, newEmail } from '../testing/accounts';
import { renderApp } from '../testing/renderApp';

jest.mock('../device/passkeyModule', () => ({
  loadPasskeyModule: () => require('react-native-passkeys'),
}));

const button = (name) => screen.findByRole('button', { name });
const storedToken = () => SecureStore.getItemAsync('session-token');

test('from a reinstall through sign-in and a trial to signing out', async () => {
  await SecureStore.setItemAsync('session-token', 'left-by-an-earlier-install');
  passkeys.isSupported.mockReturnValue(true);
  const user = await renderApp();
  expect(await storedToken()).toBeNull();

  await user.press(await button('Sign in'));
  passkeys.get.mockRejectedValueOnce(new Error('NoCredentials'));
  await user.press(await button('Sign in with a passkey'));
  await screen.findByText(/This device has no passkey/);

  const email = newEmail();
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(await button('Send code'));
  const codeField = await screen.findByLabelText('Code');
  fireEvent.changeText(codeField, await codeFor(email));
  await screen.findByRole('tab', { name: 'Home' });
  const token = await storedToken();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(token).toHaveLength(43);
  expect(JSON.stringify(stored)).not.toContain(token);

  act(() => navigationRef.navigate('Settings'));
  await user.press(await button(/Subscription/));
  await user.press(await button('Subscribe'));
  await button(/Free trial, until/);

  await user.press(await button(/Sign out/));
  await button('Continue as guest');
  await waitFor(async () => expect(await storedToken()).toBeNull());
  const sameToken = createHttp({ baseUrl: serverUrl, token });
  await waitFor(() => expect(sameToken.get('/me')).rejects.toMatchObject({ status: 401 }));
});
