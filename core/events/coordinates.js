const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const DEGREES = String.raw`([+-]?)(${NUMBER})(?: ?\u00b0(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const half = (sides) => `(?:([${sides}]) ?)?${DEGREES}(?: ?([${sides}]))?`;
const PAIR = new RegExp(`^${half('NS')}(?: ?[,;/] ?| |(?<=[NS]))${half('EW')}$`);

const tidy = (typed) =>
  typed
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim();

const toNumber = (digits = '0') => Number(digits.replace(',', '.'));

function toDegrees([before, sign, degrees, minutes, seconds, after], limit) {
  const side = before ?? after;
  const parts = [minutes, seconds].map(toNumber);
  const size = toNumber(degrees) + parts[0] / 60 + parts[1] / 3600;
  const isSound = size <= limit && parts.every((part) => part < 60) && !(sign && side);
  if (!isSound) return null;
  return Number((sign === '-' || side === 'S' || side === 'W' ? -size : size).toFixed(6));
}

/** Reads latitude then longitude, in the forms that maps copy them in. Null when it cannot. */
export function readCoordinates(typed) {
  const text = tidy(typed);
  // "48,85" is one number with a decimal comma, and "48,85,2" could be split in two ways.
  const match = /^[\d,+-]*$/.test(text) ? null : PAIR.exec(text);
  if (!match) return null;
  const [lat, lng] = [toDegrees(match.slice(1, 7), 90), toDegrees(match.slice(7), 180)];
  return lat === null || lng === null ? null : { lat, lng };
}

export const writeCoordinates = ({ lat, lng }) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
