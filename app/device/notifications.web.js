// A page cannot schedule anything with the system, so reminders fire only while a tab is open.

// Timers stop while a computer sleeps, and overflow after 24 days.
const LONGEST_WAIT_MS = 60_000;

const pending = new Map();
const shown = new Map();
let watcher = null;
let timer;

function showWhatIsDue() {
  clearTimeout(timer);
  for (const [id, notification] of pending) {
    if (notification.at > Date.now()) continue;
    pending.delete(id);
    showNotification(notification);
  }
  if (pending.size === 0) return;
  const soonest = Math.min(...[...pending.values()].map(({ at }) => at));
  timer = setTimeout(showWhatIsDue, Math.min(soonest - Date.now(), LONGEST_WAIT_MS));
}

// Browsers on phones have no Notification constructor that a page may call.
function openPopup({ id, title, body }) {
  if (window.Notification?.permission !== 'granted') return null;
  try {
    return new Notification(title, { body, tag: id });
  } catch {
    return null;
  }
}

export const askToNotify = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

// Without permission, a reminder is still shown inside the page.
export const canSchedule = async () => true;

export async function showNotification(notification) {
  const popup = openPopup(notification);
  if (!popup) return watcher?.onShowInApp(notification);
  shown.set(notification.id, { ...notification, popup });
  popup.onclick = () => {
    window.focus();
    dismissNotification(notification.id);
    watcher?.onTap(notification.target);
  };
}

export async function scheduleNotification(notification, at) {
  pending.set(notification.id, { ...notification, at });
  showWhatIsDue();
}

export const pendingNotifications = async () => [...pending.values()];

export const shownNotifications = async () => [...shown.values()];

export async function cancelNotification(id) {
  pending.delete(id);
}

export async function dismissNotification(id) {
  shown.get(id)?.popup.close();
  shown.delete(id);
}

export function watchNotifications(handlers) {
  watcher = handlers;
  return () => {
    watcher = null;
  };
}
