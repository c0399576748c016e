import { MILS_PER_UNIT, decimalsFor, toAmount, toMils } from './mils.js';

// Making a formatter costs far more than using one, above all on a phone.
const formatters = new Map();

function formatterFor(locale, currency, decimals) {
  const key = `${locale} ${currency} ${decimals}`;
  if (!formatters.has(key)) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    const style = currency ? { style: 'currency', currency } : {};
    formatters.set(key, new Intl.NumberFormat(locale, { ...style, ...digits }));
  }
  return formatters.get(key);
}

/** `trimZeros` shows a whole amount without decimals: $120 instead of $120.00. */
export function formatMoney(mils, currency, locale, { trimZeros = false } = {}) {
  const decimals = trimZeros && mils % MILS_PER_UNIT === 0 ? 0 : decimalsFor(mils, currency);
  return formatterFor(locale, currency, decimals).format(mils / MILS_PER_UNIT || 0);
}

const decimalMarks = new Map();

export function decimalMarkOf(locale) {
  if (!decimalMarks.has(locale)) {
    decimalMarks.set(locale, formatterFor(locale, null, 1).format(1.5).includes(',') ? ',' : '.');
  }
  return decimalMarks.get(locale);
}

/** A stored amount as the text of a field, which `readAmount` reads back the same. */
export function amountForTyping(amount, currency, locale) {
  if (amount === null || amount === undefined) return '';
  return toAmount(toMils(amount), currency).replace('.', decimalMarkOf(locale));
}
