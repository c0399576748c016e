import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitWithin } from '../../core/pictures.js';

/** The picture at `uri` as the bytes of an upright JPEG with no metadata. */
export async function toJpeg(uri, { longSide, quality }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // Measured after decoding, because the picker's size can be the one before rotation.
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > longSide) {
      const fullSize = image;
      image = await context.resize(fitWithin(fullSize, longSide)).renderAsync();
      fullSize.release();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const file = new File(saved.uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  } finally {
    image?.release();
    context.release();
  }
}
