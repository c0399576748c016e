import { askToNotify } from './notifications';
import { keyValue } from './storage';

const ASKED = 'asked-to-notify';

const listeners = new Set();

/** Shows the system's prompt if it has not been answered yet. Resolves to whether we may notify. */
export async function askReminderPermission() {
  // On a full device the only harm is one more prompt.
  keyValue.setItem(ASKED, 'yes').catch(() => {});
  const granted = await askToNotify();
  listeners.forEach((listener) => listener());
  return granted;
}

/** For reminders that were set on another device or by a friend, where no form here has asked. */
export async function askUnlessAsked() {
  if (!(await keyValue.getItem(ASKED))) await askReminderPermission();
}

export function onPermissionAnswer(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
