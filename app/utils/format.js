import { daysBetween } from '../../core/days';
import { decimalMarkOf, formatMoney } from '../../core/money/format';
import { locale } from '../device/locale';
import { t } from './i18n';

export { locale };

const DAY_STYLES = {
  weekday: { weekday: 'short' },
  short: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
};
const dayFormats = {};

// Formatting in UTC keeps a day the same day after the device changes time zone.
function formatDay(day, style) {
  dayFormats[style] ??= new Intl.DateTimeFormat(locale, { ...DAY_STYLES[style], timeZone: 'UTC' });
  return dayFormats[style].format(new Date(day));
}

export const money = (mils, currency) => formatMoney(mils, currency, locale);
/** Leaves ".00" off whole amounts, for tight places. */
export const shortMoney = (mils, currency) =>
  formatMoney(mils, currency, locale, { trimZeros: true });
export const percent = (value) => t('common.percent', { value });
export const decimal = (value) => String(value).replace('.', decimalMarkOf(locale));

let collator;
export const compareNames = (a, b) => (collator ??= new Intl.Collator(locale)).compare(a, b);

export const longDay = (day) => formatDay(day, 'long');
export const shortDay = (day, today) =>
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');

/** "Today", "Tomorrow", "Sat", "18 Jan". */
export function nearDay(day, today) {
  const days = daysBetween(today, day);
  if (days === 0) return t('common.today');
  if (days === 1) return t('common.tomorrow');
  return days > 1 && days < 7 ? formatDay(day, 'weekday') : shortDay(day, today);
}

/** A moment, such as "6 Jan, 14:05". */
export const moment = (instant) =>
  new Date(instant).toLocaleString(locale, {
    ...DAY_STYLES.short,
    hour: 'numeric',
    minute: '2-digit',
  });
