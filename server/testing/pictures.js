import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A plain picture as a sharp pipeline, for a test to finish as it needs. */
export const plainPicture = (width = 64, height = 48, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const smallJpeg = () => plainPicture().jpeg().toBuffer();

/** Noise does not compress, so this stays large when the server re-encodes it. */
export const noisyJpeg = (side) =>
  sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } })
    .jpeg({ quality: 97 })
    .toBuffer();
