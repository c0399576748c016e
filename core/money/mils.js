// Arithmetic runs on whole thousandths ("mils"), the finest unit of any currency in use.
export const MILS_PER_UNIT = 1000;
export const MAX_MILS = 999_999_999 * MILS_PER_UNIT;

/** "19.15" → 19150. Exact, since stored amounts have at most twelve digits. */
export const toMils = (amount) => Math.round(Number(amount) * MILS_PER_UNIT);
