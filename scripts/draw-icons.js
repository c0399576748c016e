// Redraws the app's icons and splash from the mascot. Run it after changing the drawing.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { mascotSvg } from '../core/theme/mascot.js';
import { palettes } from '../core/theme/palette.js';

// Android crops an adaptive icon to its middle two thirds, and iOS refuses transparency.
const PICTURES = [
  { name: 'icon', size: 1024, share: 0.78, background: palettes.cream.soft },
  { name: 'adaptive-icon', size: 1024, share: 0.52 },
  { name: 'splash', size: 1024, share: 0.66 },
  { name: 'favicon', size: 64, share: 1 },
];

for (const { name, size, share, background } of PICTURES) {
  const mascot = await sharp(Buffer.from(mascotSvg()), { density: 720 })
    .resize(Math.round(size * share))
    .toBuffer();
  const canvas = { width: size, height: size, channels: 4, background: background ?? '#0000' };
  const picture = sharp({ create: canvas }).composite([{ input: mascot }]);
  if (background) picture.removeAlpha();
  await picture.toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
}
