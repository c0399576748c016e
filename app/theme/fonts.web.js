import ranges from '@fontsource/poppins/unicode.json';
import { iconFont } from './iconFont';

// A browser fetches a script's file only when it has a letter of that script to draw.
const POPPINS = {
  Poppins_400Regular: {
    devanagari: require('@fontsource/poppins/files/poppins-devanagari-400-normal.woff2'),
    'latin-ext': require('@fontsource/poppins/files/poppins-latin-ext-400-normal.woff2'),
    latin: require('@fontsource/poppins/files/poppins-latin-400-normal.woff2'),
  },
  Poppins_600SemiBold: {
    devanagari: require('@fontsource/poppins/files/poppins-devanagari-600-normal.woff2'),
    'latin-ext': require('@fontsource/poppins/files/poppins-latin-ext-600-normal.woff2'),
    latin: require('@fontsource/poppins/files/poppins-latin-600-normal.woff2'),
  },
  Poppins_800ExtraBold: {
    devanagari: require('@fontsource/poppins/files/poppins-devanagari-800-normal.woff2'),
    'latin-ext': require('@fontsource/poppins/files/poppins-latin-ext-800-normal.woff2'),
    latin: require('@fontsource/poppins/files/poppins-latin-800-normal.woff2'),
  },
};

const face = (family, file, range = 'U+0-10FFFF') =>
  `@font-face { font-family: ${family}; src: url(${file}); unicode-range: ${range} }`;

function load() {
  const faces = Object.entries(POPPINS).flatMap(([family, files]) =>
    Object.entries(files).map(([script, file]) => face(family, file, ranges[script]))
  );
  // Rules rather than FontFace objects, since a snapshot finds its fonts in the style sheets.
  const sheet = document.createElement('style');
  sheet.append(...faces, face(iconFont.family, iconFont.file));
  document.head.append(sheet);
  return document.fonts.load(`1em ${[...Object.keys(POPPINS), iconFont.family]}`);
}

let loading;
export const loadFonts = () => (loading ??= load());
