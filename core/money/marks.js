import { isCurrency } from './currencies.js';

const DOLLARS = 'USD CAD AUD NZD SGD HKD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD TTD XCD';
const PESOS = 'MXN ARS CLP COP CUP DOP UYU PHP';

// Signs and words that mean money whatever the project's currency, with the currencies they fit.
const PLAIN_MARKS = {
  $: `${DOLLARS} ${PESOS} BRL`,
  'dollar dollars bucks': DOLLARS,
  'peso pesos': PESOS,
  'us$ u$s': 'USD',
  'c$ ca$ can$ cad$': 'CAD',
  'a$ au$ aud$': 'AUD',
  nz$: 'NZD',
  's$ sg$': 'SGD',
  hk$: 'HKD',
  nt$: 'TWD',
  mx$: 'MXN',
  'r$ reais': 'BRL',
  '€ euro euros': 'EUR',
  '£': 'GBP EGP GIP FKP SHP',
  quid: 'GBP',
  '¥': 'JPY CNY',
  '円 yen jp¥': 'JPY',
  '元 yuan rmb cn¥': 'CNY TWD',
  '₩ 원': 'KRW',
  '₹': 'INR',
  'rupee rupees': 'INR PKR LKR NPR MUR',
  '₱': 'PHP',
  '฿ baht บาท': 'THB',
  '₫': 'VND',
  '₽ руб': 'RUB',
  '₴ грн': 'UAH',
  '₺': 'TRY',
  '₪': 'ILS',
  '₦': 'NGN',
  zł: 'PLN',
  kč: 'CZK',
};

// Inside a sentence these are money only in a project of that currency: "2 pounds" of wool is not.
const LOCAL_MARKS = {
  'pound pounds': 'GBP EGP',
  'kr kronor kroner': 'SEK NOK DKK ISK',
  'fr sfr franken francs': 'CHF',
  rs: 'INR PKR LKR NPR MUR',
  'r rand': 'ZAR',
  rm: 'MYR',
  rp: 'IDR',
  ft: 'HUF',
  zl: 'PLN',
  lei: 'RON',
  tl: 'TRY',
  won: 'KRW',
  đ: 'VND',
  kd: 'KWD',
};

// Other codes are also words (TOP, PEN, GEL, ALL), so in a sentence only the project's own counts.
const COMMON_CODES = 'usd eur gbp jpy cad aud nzd chf cny sek nok dkk pln mxn brl inr php sgd krw';

const entriesOf = (table) =>
  Object.entries(table).flatMap(([marks, codes]) =>
    marks.split(' ').map((mark) => [mark, codes.split(' ')])
  );
const CURRENCIES_BY_MARK = new Map([...entriesOf(PLAIN_MARKS), ...entriesOf(LOCAL_MARKS)]);

/** The currencies that a sign, word or code can stand for; none if it is not one. */
export function currenciesOfMark(mark) {
  const code = mark.toUpperCase();
  if (isCurrency(code)) return [code];
  return CURRENCIES_BY_MARK.get(mark.toLowerCase().replace(/\.$/, '')) ?? [];
}

/** The marks that make a number a price in running text, longest first. */
export function marksInText(currency) {
  const local = entriesOf(LOCAL_MARKS).filter(([, codes]) => codes.includes(currency));
  const marks = [...entriesOf(PLAIN_MARKS), ...local].map(([mark]) => mark);
  return [...marks, ...COMMON_CODES.split(' '), currency.toLowerCase()].sort(
    (a, b) => b.length - a.length
  );
}
