import { askToNotify } from './notifications';

const listeners = new Set();

/** Shows the system's prompt if it has not been answered yet. Resolves to whether we may notify. */
export async function askReminderPermission() {
  const granted = await askToNotify();
  listeners.forEach((listener) => listener());
  return granted;
}

export function onPermissionAnswer(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
