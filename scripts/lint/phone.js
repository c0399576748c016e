// Browsers and Node accept all of this, so only lint can catch it before a phone does.

const lacking = (name) => `Hermes, the phones' JavaScript engine, lacks ${name}.`;
const methods = (...names) => names.map((property) => ({ property, message: lacking(property) }));
const statics = (object, ...names) =>
  names.map((property) => ({ object, property, message: lacking(`${object}.${property}`) }));

export const hermesProperties = [
  ...methods('toSorted', 'isWellFormed', 'toWellFormed', 'toBase64', 'formatRange'),
  ...methods('symmetricDifference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom'),
  { property: 'formatToParts', message: lacking('NumberFormat.formatToParts on iOS') },
  ...statics('Intl', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'DisplayNames'),
  ...statics('Intl', 'ListFormat', 'Locale', 'DurationFormat', 'supportedValuesOf'),
  ...statics('Object', 'groupBy'),
  ...statics('Map', 'groupBy'),
  ...statics('Array', 'fromAsync'),
  ...statics('Uint8Array', 'fromBase64', 'fromHex'),
];

export const hermesSyntax = [
  {
    selector: 'Property[key.name="notation"][value.value="compact"]',
    message: lacking('compact notation on iOS'),
  },
  { selector: 'Literal[regex.flags=/v/]', message: lacking('the v flag of regular expressions') },
];

const BROWSER_ONLY = ['window', 'document', 'location', 'history', 'navigator', 'crypto'];
const BROWSER_STORAGE = ['localStorage', 'sessionStorage', 'indexedDB'];
const BROWSER_DIALOGS = ['alert', 'confirm', 'prompt', 'open', 'close', 'name', 'event', 'status'];

export const browserGlobals = [...BROWSER_ONLY, ...BROWSER_STORAGE, ...BROWSER_DIALOGS].map(
  (name) => ({ name, message: 'A phone has no such global. Use it only in a .web.js twin.' })
);
