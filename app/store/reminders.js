import { dayOf, daysBetween } from '../../core/days';
import { createReminders } from '../data/reminders.js';
import * as notifier from '../device/notifications';
import { t } from '../utils/i18n';
import { usePreferences } from './preferences';
import { stash } from './stash';

function describe({ task, project, at }) {
  const days = daysBetween(dayOf(new Date(at)), task.dueDate);
  const when = ['today', 'tomorrow'][days] ?? 'later';
  return {
    title: task.title,
    body: t(`reminders.body.${when}`, { character: project.character, days }),
  };
}

const reminders = createReminders({ stash, notifier, describe });

/** Brings the phone's reminders in line with the stash. It and the preferences must be open. */
export const refreshReminders = () =>
  reminders.refresh({ on: usePreferences.getState().remindersOn });

export const forgetReminderTimes = reminders.forgetTimes;
