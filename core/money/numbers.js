const ZEROS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;
const WIDE_FORMS = /[\uff01-\uff5e\uffe1\uffe5\uffe6\u00a0\u2000-\u200a\u202f\u3000]/g;

function latinDigit(digit) {
  const code = digit.charCodeAt(0);
  return code - ZEROS.find((zero) => code >= zero && code <= zero + 9);
}

/** Spells digits, spaces and signs one way. The length is kept, so positions stay valid. */
export const withPlainDigits = (text) =>
  text
    .replace(WIDE_FORMS, (form) => form.normalize('NFKC'))
    .replace(OTHER_DIGITS, latinDigit)
    .replace(/[’ʼ\u066c]/g, "'")
    .replace(/\u066b/g, '.')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200e\u200f\u061c]/g, ' ');

// 1,299,000 or India's 1,20,000, with one separator throughout.
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{2}\1)*|(?:\d{3}\1)*)\d{3}$/;

/**
 * Splits "1.299,50" into `{whole: '1299', fraction: '50'}`, or gives null. Only a lone separator
 * before exactly three digits is in doubt, and there the locale's `decimalMark` decides.
 */
export function splitNumber(text, decimalMark) {
  const [, head, mark, tail] = /^(.*)([.,])(\d*)$/.exec(text) ?? [null, text, '', ''];
  const isLone = /^\d*$/.test(head);
  if (GROUPED.test(text) && !(isLone && mark === decimalMark)) {
    return { whole: text.replace(/\D/g, ''), fraction: '' };
  }
  if (!(head || tail)) return null;
  if (!isLone && (!GROUPED.test(head) || head.includes(mark))) return null;
  return { whole: head.replace(/\D/g, '') || '0', fraction: tail };
}
