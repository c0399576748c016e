import { act, render, screen, userEvent } from '@testing-library/react-native';
import App from '../App';
import { continueAsGuest, openSession, startSession } from '../store/session';
import { afterPaint } from '../utils/afterPaint';

/**
 * Mounts the whole app and waits for its first screen: Welcome, or Home `as` 'guest' or an account
 * from createAccount(). Stores and storage last as long as the test file.
 */
export async function renderApp({ as } = {}) {
  if (as) {
    await openSession();
    await (as === 'guest' ? continueAsGuest() : startSession(as));
  }
  render(<App />);
  await screen.findAllByRole('button');
  // Toasts and background work start after the first paint.
  await act(() => new Promise(afterPaint));
  return userEvent.setup();
}
