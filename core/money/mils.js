import { digitsOf } from './currencies.js';

// Arithmetic runs on whole thousandths ("mils"), the finest unit of any currency in use.
export const MILS_PER_UNIT = 1000;
export const MAX_MILS = 999_999_999 * MILS_PER_UNIT;

/** "19.15" → 19150. Exact, since stored amounts have at most twelve digits. */
export const toMils = (amount) => Math.round(Number(amount) * MILS_PER_UNIT);

/** The currency's decimals, or more for an amount that was typed in another currency. */
export function decimalsFor(mils, currency) {
  const needed = [1000, 100, 10, 1].findIndex((step) => mils % step === 0);
  return Math.max(needed, digitsOf(currency));
}

/** 19150 → "19.15". */
export function toAmount(mils, currency) {
  const digits = String(Math.abs(mils)).padStart(4, '0');
  const fraction = digits.slice(-3).slice(0, decimalsFor(mils, currency));
  return `${mils < 0 ? '-' : ''}${digits.slice(0, -3)}${fraction && '.'}${fraction}`;
}
