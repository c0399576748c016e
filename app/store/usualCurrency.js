import currencyByCountry from 'country-to-currency';
import { getLocales } from 'expo-localization';
import { isCurrency } from '../../core/money/currencies';
import { BUILD_ORDERS, firstFew } from '../../core/planning/order';
import { allBuilds, isOwn } from './builds';

/** The currency for a new project: that of the user's newest one, or of the device's region. */
export function usualCurrency() {
  const own = allBuilds().filter(({ project }) => isOwn(project));
  const [newest] = firstFew(own, BUILD_ORDERS.newest, 1);
  const local = currencyByCountry[getLocales()[0].regionCode];
  return [newest?.project.currency, local].find(isCurrency) ?? 'USD';
}
