import jsQR from 'jsqr';
import sharp from 'sharp';

const CORNERS = ['topLeftCorner', 'topRightCorner', 'bottomLeftCorner', 'bottomRightCorner'];

/**
 * Reads a QR code from a picture with jsQR, which shares no code with the encoder. Gives its text,
 * and the width in modules of the pure white margin around it, up to the four that are needed.
 */
export async function readQr(picture) {
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  });
  if (!code) return { text: null };

  const [xs, ys] = ['x', 'y'].map((axis) => CORNERS.map((corner) => code.location[corner][axis]));
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const module = (right - left) / (17 + 4 * code.version);
  const isWhite = (x, y) => {
    const start = (Math.round(y) * info.width + Math.round(x)) * 4;
    return x >= 0 && x < info.width && data.readUIntBE(start, 3) === 0xffffff;
  };
  const isRingWhite = (ring) => {
    const out = (ring + 0.5) * module;
    for (let along = -out; along <= right - left + out; along += module) {
      const sides = [
        [left + along, top - out],
        [left + along, bottom + out],
        [left - out, top + along],
        [right + out, top + along],
      ];
      if (!sides.every(([x, y]) => isWhite(x, y))) return false;
    }
    return true;
  };
  const firstDirtyRing = [0, 1, 2, 3].find((ring) => !isRingWhite(ring));
  return { text: code.data, margin: firstDirtyRing ?? 4 };
}
