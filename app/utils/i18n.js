import { createInstance } from 'i18next';
import account from './locales/en/account.json';
import achievements from './locales/en/achievements.json';
import billing from './locales/en/billing.json';
import calendar from './locales/en/calendar.json';
import collaborators from './locales/en/collaborators.json';
import common from './locales/en/common.json';
import events from './locales/en/events.json';
import feed from './locales/en/feed.json';
import home from './locales/en/home.json';
import people from './locales/en/people.json';
import pictures from './locales/en/pictures.json';
import profile from './locales/en/profile.json';
import project from './locales/en/project.json';
import push from './locales/en/push.json';
import references from './locales/en/references.json';
import reminders from './locales/en/reminders.json';
import scan from './locales/en/scan.json';
import search from './locales/en/search.json';
import shopping from './locales/en/shopping.json';
import spending from './locales/en/spending.json';
import starters from './locales/en/starters.json';
import sync from './locales/en/sync.json';
import task from './locales/en/task.json';
import transfer from './locales/en/transfer.json';

const english = {
  account,
  achievements,
  billing,
  calendar,
  collaborators,
  common,
  events,
  feed,
  home,
  people,
  pictures,
  profile,
  project,
  push,
  references,
  reminders,
  scan,
  search,
  shopping,
  spending,
  starters,
  sync,
  task,
  transfer,
};

const translator = createInstance();
translator.init({
  lng: 'en',
  resources: { en: { translation: english } },
  // React draws text as text, so escaping here would show "&amp;".
  interpolation: { escapeValue: false },
});

// i18next takes as long to find a text as to fill one in, and most texts need no filling.
const plainText = (key) => key.split('.').reduce((texts, name) => texts?.[name], english);

export function t(key, values) {
  const text = !values && !Array.isArray(key) && plainText(key);
  return typeof text === 'string' ? text : translator.t(key, values);
}
