// Browsers and Node accept all of this, so only lint can catch it before a phone does.

const lacking = (name) => `Hermes, the phones' JavaScript engine, lacks ${name}.`;
const methods = (...names) => names.map((property) => ({ property, message: lacking(property) }));
const statics = (object, ...names) =>
  names.map((property) => ({ object, property, message: lacking(`${object}.${property}`) }));

export const hermesProperties = [
  ...methods('toSorted', 'toBase64', 'toHex', 'formatRange', 'transferToFixedLength'),
  ...methods('getOrInsert', 'getOrInsertComputed'),
  { property: 'throwIfAborted', message: "React Native's AbortSignal lacks throwIfAborted." },
  { property: 'formatToParts', message: lacking('NumberFormat.formatToParts on iOS') },
  ...statics('Intl', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'DisplayNames'),
  ...statics('Intl', 'ListFormat', 'Locale', 'DurationFormat', 'supportedValuesOf'),
  ...statics('Object', 'groupBy'),
  ...statics('Map', 'groupBy'),
  ...statics('Array', 'fromAsync'),
  ...statics('RegExp', 'escape'),
  ...statics('Math', 'sumPrecise'),
  ...statics('Uint8Array', 'fromBase64', 'fromHex'),
];

// Object.keys() and its like give arrays. The same names with no argument give iterators.
const ITERATOR =
  'CallExpression:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], ' +
  '[callee.property.name="matchAll"])';
const HELPER = '/^(map|flatMap|filter|find|some|every|reduce|forEach|take|drop|toArray)$/';

export const hermesSyntax = [
  {
    selector: `MemberExpression[property.name=${HELPER}] > ${ITERATOR}`,
    message: `${lacking('iterator helpers')} Spread it into an array first.`,
  },
  {
    selector:
      'Property[key.name=/^(signDisplay|compactDisplay|dayPeriod|fractionalSecondDigits)$/]',
    message: lacking('this Intl option on iOS or on Android'),
  },
  {
    selector: 'Property[key.name="notation"][value.value="compact"]',
    message: lacking('compact notation on iOS'),
  },
  { selector: 'Literal[regex.flags=/v/]', message: lacking('the v flag of regular expressions') },
];

const BROWSER_ONLY = ['window', 'document', 'location', 'history', 'navigator', 'crypto'];
const BROWSER_STORAGE = ['localStorage', 'sessionStorage', 'indexedDB'];
const BROWSER_DIALOGS = ['alert', 'confirm', 'prompt', 'open', 'close', 'name', 'event', 'status'];
const NOT_IN_HERMES = ['Iterator', 'Temporal', 'WebAssembly', 'SharedArrayBuffer', 'Atomics'];
const NOT_IN_EXPO = ['Buffer', 'Worker', 'CompressionStream', 'DecompressionStream'];

export const browserGlobals = [
  BROWSER_ONLY,
  BROWSER_STORAGE,
  BROWSER_DIALOGS,
  NOT_IN_HERMES,
  NOT_IN_EXPO,
]
  .flat()
  .map((name) => ({ name, message: 'A phone has no such global. Use it only in a .web.js twin.' }));
