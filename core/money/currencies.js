import iso4217 from 'currency-codes/data.js';

// ISO 4217 also lists metals, funds and units of account, which no shop takes.
const NOT_MONEY = /^(X(?!AF|CD|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES = iso4217
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, digits }));

const DIGITS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code) => DIGITS.has(code);
export const digitsOf = (code) => DIGITS.get(code) ?? 2;
