import sharp from 'sharp';
import { shortLink } from '../../../core/profiles/links.js';
import { monogramOfPerson } from '../../../core/profiles/monogram.js';
import { plainLine } from '../../../core/profiles/plainText.js';
import { fixedColors, gradients, palettes } from '../../../core/theme/palette.js';
import { letter } from './lettering.js';

export const PREVIEW_SIZE = { width: 1200, height: 630 };

const INK = palettes.cream['on-accent'];
const AVATAR = { left: 96, top: 155, side: 320, radius: 104, rim: 10 };
const COLUMN = { left: 476, width: 640 };

function gradient(id, colours) {
  const stop = (colour, index) =>
    `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`;
  return `<linearGradient id="${id}" x2="1" y2="1">${colours.map(stop).join('')}</linearGradient>`;
}

const svg = ({ width, height }, content) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`
  );

function drawBackdrop(tint) {
  const { left, top, side, radius, rim } = AVATAR;
  return svg(
    PREVIEW_SIZE,
    `${gradient('card', gradients.sunset)}${gradient('tint', gradients[tint])}
    <rect width="100%" height="100%" fill="url(#card)"/>
    <rect x="28" y="28" width="1144" height="574" rx="48" fill="none" stroke="${fixedColors.paper}"
      stroke-opacity=".7" stroke-width="5" stroke-dasharray="20 16" stroke-linecap="round"/>
    <rect x="${left}" y="${top}" width="${side}" height="${side}" rx="${radius}" fill="url(#tint)"
      stroke="${fixedColors.paper}" stroke-width="${rim * 2}" paint-order="stroke"/>`
  );
}

async function photoLayers(photo) {
  const { left, top, side, radius } = AVATAR;
  const size = { width: side, height: side };
  const corners = svg(size, `<rect width="100%" height="100%" rx="${radius}"/>`);
  const input = await sharp(photo)
    .resize(size)
    .ensureAlpha()
    .composite([{ input: corners, blend: 'dest-in' }])
    .raw()
    .toBuffer();
  return [{ input, raw: { ...size, channels: 4 }, left, top }];
}

async function monogramLayers(monogram) {
  const { left, top, side } = AVATAR;
  const style = { sizes: [150], weight: 'Bold', colour: INK };
  const layer = await letter(monogram.letter, { ...style, width: side, height: side });
  if (!layer) return [];
  const centre = (length) => Math.round((side - length) / 2);
  return [{ ...layer, left: left + centre(layer.raw.width), top: top + centre(layer.raw.height) }];
}

async function textLayers({ displayName, username, bio, showcase }, site) {
  const about = bio || showcase.map(({ character }) => character).join(' · ');
  const lines = [
    { text: displayName, sizes: [76, 60, 46, 34], weight: 'Bold', height: 150, gap: 0 },
    { text: `@${username}`, sizes: [38, 30], weight: 'Medium', height: 50, gap: 22 },
    { text: about, sizes: [30, 25, 20], weight: 'Medium', height: 165, gap: 34 },
    { text: shortLink(site), sizes: [24], weight: 'Bold', height: 34, gap: 34 },
  ];
  const layers = [];
  let bottom = 0;
  for (const { text, gap, ...style } of lines) {
    const layer = await letter(plainLine(text), { ...style, width: COLUMN.width, colour: INK });
    if (!layer) continue;
    layers.push({ ...layer, left: COLUMN.left, top: bottom + gap });
    bottom += gap + layer.raw.height;
  }
  const margin = Math.round((PREVIEW_SIZE.height - bottom) / 2);
  return layers.map((layer) => ({ ...layer, top: layer.top + margin }));
}

/** The JPEG that chat apps show for a profile link. Users' text never enters the SVG. */
export async function drawPreview(profile, { site, photo }) {
  const monogram = monogramOfPerson(profile);
  const layers = await Promise.all([
    photo ? photoLayers(photo) : monogramLayers(monogram),
    textLayers(profile, site),
  ]);
  return sharp(drawBackdrop(monogram.tint))
    .composite(layers.flat())
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
