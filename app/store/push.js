import { Platform } from 'react-native';
import { createAnnouncer } from '../data/push/announcer.js';
import { createInbox } from '../data/push/inbox.js';
import { createServerPush } from '../data/push/pushService.js';
import { showNotification } from '../device/notifications';
import { pushToken } from '../device/push';
import { t } from '../utils/i18n';
import { api } from './api';
import { openPreferences } from './preferences';
import { forgetReminderTimes, refreshReminders } from './reminders';
import { openStash, stash } from './stash';
import { onNotice, syncNow } from './sync';

const describe = ({ title, senderName: name, change, more }, { character }) => ({
  title: more > 0 ? t('push.andMore', { title, count: more }) : title,
  body: t(`push.body.${more > 0 ? 'changed' : change}`, { name, character }),
});

const push = createServerPush(api, Platform.OS);
const announcer = createAnnouncer({ stash, push });
const hear = createInbox({ stash, show: showNotification, describe });
let isStarted = false;

/** From now on, sends pushes for edits made here and shows those that arrive. */
export function startPush() {
  if (isStarted) return;
  isStarted = true;
  onNotice(hear);
  announcer.start();
}

export const registerDevice = async () => push.register(await pushToken());

/** What a closed app does when the system wakes it. Resolves to whether it reached the server. */
export async function checkInBackground() {
  await Promise.all([openStash(), openPreferences()]);
  // With the session unreadable, the guest's empty shelf would cancel the account's reminders.
  if (!stash.ownerId()) return true;
  startPush();
  const synced = await syncNow();
  forgetReminderTimes();
  await Promise.all([refreshReminders(), announcer.flush()]);
  return synced;
}
