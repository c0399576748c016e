import { isExists } from 'date-fns/isExists';
import { daysBetween, shiftDay } from '../days.js';
import { defineMessages } from '../messages.js';
import { withPlainDigits } from '../money/numbers.js';
import { plainWords, vocabulary } from './taskWords.js';

const say = defineMessages('day', {
  not_a_day: '“{{text}}” is not a date. Write it as 2027-02-14.',
  day_order: '“{{text}}” can be day/month or month/day. Say which, or write it as 2027-02-14.',
});

// English, German, French, Spanish and Italian, whole and as spreadsheets shorten them.
const monthOf = vocabulary({
  1: 'jan, january, januar, janv, janvier, ene, enero, gen, gennaio',
  2: 'feb, february, februar, fev, fevr, fevrier, febrero, febbraio',
  3: 'mar, march, mrz, marz, mars, marzo',
  4: 'apr, april, avr, avril, abr, abril, aprile',
  5: 'may, mai, mayo, mag, maggio',
  6: 'jun, june, juni, juin, junio, giu, giugno',
  7: 'jul, july, juli, juil, juillet, julio, lug, luglio',
  8: 'aug, august, aout, ago, agosto',
  9: 'sep, sept, september, septembre, septiembre, set, settembre',
  10: 'oct, october, okt, oktober, octobre, octubre, ott, ottobre',
  11: 'nov, november, novembre, noviembre',
  12: 'dec, december, dez, dezember, decembre, dic, diciembre, dicembre',
});

const TIME =
  /(?:T|,? (?:at )?)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.?m\.?)? ?(?:Z|UTC|GMT|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_FIRST = /^(\d{4})(?:[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[日.]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})(?:\2 ?(\d{4}|\d\d)|\.)?$/;
// What Excel shows for a date in a cell that lost its format: days since its epoch.
const SERIAL = /^[45]\d{4}(?:\.\d+)?$/;
const EXCEL_EPOCH = '1899-12-30';

const bare = (text) =>
  withPlainDigits(text.slice(0, 60)).trim().replace(TIME, '').replace(WEEKDAY, '');

function toDay(year, month, date) {
  const fullYear = Number(year) < 100 ? 2000 + Number(year) : Number(year);
  if (fullYear < 1900 || !isExists(fullYear, month - 1, Number(date))) return null;
  return [fullYear, month, date].map((part) => String(part).padStart(2, '0')).join('-');
}

/** A date with no year is the one nearest to today. */
function toNearestDay(year, month, date, today) {
  if (year) return toDay(year, month, date);
  const distance = (day) => Math.abs(daysBetween(today, day) - 60);
  const days = [-1, 0, 1].map((step) => toDay(Number(today.slice(0, 4)) + step, month, date));
  return days.filter(Boolean).sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

function namedMonthDay(text, today) {
  const spaced = text.replace(/(\d)(?:st|nd|rd|th|er)\b/i, '$1').replace(/\d+/g, ' $& ');
  const words = plainWords(spaced).split(' ');
  const names = words.filter((word) => !/^(?:\d+|of|de)$/.test(word));
  const numbers = words.filter((word) => /^\d+$/.test(word));
  const month = names.length === 1 && monthOf(names[0]);
  if (!month || numbers.length === 0 || numbers.length > 2) return null;
  const [date, year] = numbers[0].length === 4 ? [numbers[1], numbers[0]] : numbers;
  return date ? toNearestDay(year, month, date, today) : null;
}

/** 'dmy' or 'mdy' when some of these dates fit only that order and none only the other. */
export function dayOrderOf(texts) {
  const dates = texts.map((text) => YEAR_LAST.exec(bare(text))).filter(Boolean);
  const dayFirst = dates.some(([, first]) => first > 12);
  const monthFirst = dates.some(([, , , second]) => second > 12);
  if (dayFirst !== monthFirst) return dayFirst ? 'dmy' : 'mdy';
  return null;
}

/** Gives `{day}` (null when blank) or `{code, message}`. */
export function readDay(typed, { dayOrder, today }) {
  const text = bare(typed);
  if (!text) return { day: null };
  const problem = (code) => ({ code, message: say(code, { text: typed.slice(0, 40) }) });
  const found = (day) => (day ? { day } : problem('not_a_day'));

  const iso = YEAR_FIRST.exec(text);
  if (iso) return found(toDay(iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5]));
  if (SERIAL.test(text)) return found(shiftDay(EXCEL_EPOCH, parseInt(text, 10)));

  const [, first, , second, year] = YEAR_LAST.exec(text) ?? [];
  if (!first) return found(namedMonthDay(text, today));
  const dmy = toNearestDay(year, second, first, today);
  const mdy = toNearestDay(year, first, second, today);
  if (!dmy || !mdy || dmy === mdy) return found(dmy ?? mdy);
  return dayOrder ? found({ dmy, mdy }[dayOrder]) : problem('day_order');
}
