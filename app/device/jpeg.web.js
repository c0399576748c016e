import { fitWithin } from '../../core/pictures.js';

// expo-image-manipulator's browser build resamples in JavaScript, which freezes the page for
// seconds on a camera photo.
export async function toJpeg(uri, { longSide, quality }) {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const { width, height } = fitWithin(image, longSide);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // Character art often has a clear background, which a JPEG would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}
