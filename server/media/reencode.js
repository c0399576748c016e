import pLimit from 'p-limit';
import { MAX_PICTURE_SIDE, THUMB_SIDE } from '../../core/pictures.js';
import { refusal } from './messages.js';

// Room for a 12-megapixel photo that was not shrunk first.
const MAX_PIXELS = 4096 * 3200;
// A progressive or interlaced file is decoded whole, and not a few lines at a time.
const MAX_PROGRESSIVE_PIXELS = MAX_PICTURE_SIDE ** 2;
// JPEG, PNG and WebP. Nothing else reaches a decoder: libvips would also try SVG, TIFF and more.
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

// Decoding takes far more memory than the file does.
const twoAtATime = pLimit(2);

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

const toJpeg = (image, side, quality) =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .timeout({ seconds: 20 })
    .toBuffer();

function refuseUnreadable() {
  throw refusal(415, 'not_an_image');
}

/** An upload as `{full, thumb}` JPEGs: upright, within the size limit, and with no metadata. */
export async function reencode(bytes) {
  if (!SIGNATURES.test(bytes.toString('hex', 0, 12))) refuseUnreadable();
  const sharp = await loadSharp();
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height, isProgressive } = await image.metadata().catch(refuseUnreadable);
  if (width * height > (isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PIXELS))
    throw refusal(422, 'too_many_pixels', { side: MAX_PICTURE_SIDE });
  return twoAtATime(async () => {
    const full = await toJpeg(image, MAX_PICTURE_SIDE, 85).catch(refuseUnreadable);
    return { full, thumb: await toJpeg(sharp(full), THUMB_SIDE, 75) };
  });
}
