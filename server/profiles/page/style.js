import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fixedColors, gradients, palettes } from '../../../core/theme/palette.js';

const read = (specifier) => readFileSync(new URL(specifier, import.meta.url));

export const fonts = [400, 700].map((weight) => ({
  weight,
  path: `/fonts/poppins-${weight}.woff2`,
  bytes: read(
    import.meta.resolve(`@fontsource/poppins/files/poppins-latin-${weight}-normal.woff2`)
  ),
}));

// `swap` shows the text at once, in the system's font until ours has come.
const fontFace = ({ weight, path }) =>
  `@font-face{font-family:Poppins;font-weight:${weight};font-display:swap;src:url(${path})}`;

const rules = read('page.css').toString().replace(/\s+/g, ' ');

function variables(values) {
  const used = Object.entries(values).filter(([name]) => rules.includes(`var(--${name})`));
  return `:root{${used.map(([name, value]) => `--${name}:${value}`).join(';')}}`;
}

const washes = Object.entries(gradients).map(([name, stops]) => [
  `${name}-wash`,
  `linear-gradient(135deg,${stops})`,
]);

/** Set inside the page, so that one request is enough to read it. */
export const style = [
  ...fonts.map(fontFace),
  variables({ ...palettes.cream, ...fixedColors, ...Object.fromEntries(washes) }),
  `@media (prefers-color-scheme:dark){${variables(palettes.dark)}}`,
  rules,
].join('');

/** Allows that one style sheet and our own pictures and fonts. No script can run. */
export const contentSecurityPolicy = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(style).digest('base64')}'`,
  "img-src 'self'",
  "font-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');
