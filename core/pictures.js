export const MAX_PICTURE_SIDE = 2048;
export const THUMB_SIDE = 480;

/** The size at which a picture's long side is at most `longSide`. Nothing is ever enlarged. */
export function fitWithin({ width, height }, longSide) {
  const scale = Math.min(1, longSide / Math.max(width, height));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
