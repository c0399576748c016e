import { getLocales } from 'expo-localization';
import { locale, longDay } from '../../utils/format';
import { t } from '../../utils/i18n';

const KM_PER_MILE = 1.609344;
const usesMiles = ['US', 'GB'].includes(getLocales()[0].regionCode);
const months = new Intl.DateTimeFormat(locale, { month: 'short', timeZone: 'UTC' });
const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });

export const monthOf = (day) => months.format(new Date(day));

export const daysOf = ({ startDate, endDate }, write = longDay) =>
  startDate === endDate
    ? write(startDate)
    : t('events.days', { first: write(startDate), last: write(endDate) });

export function distanceOf(km) {
  const value = numbers.format(Math.max(usesMiles ? km / KM_PER_MILE : km, 1));
  return t(usesMiles ? 'events.miles' : 'events.km', { value });
}

export const costumeName = ({ character, series }) =>
  series ? t('events.costumes.from', { character, series }) : character;
