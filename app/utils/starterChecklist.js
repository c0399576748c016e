import { t } from './i18n';

/** `{ title, piece, tasks: [[type, title]] }`, in the user's language. */
export const starterChecklist = (id) => t(`starters.lists.${id}`, { returnObjects: true });
