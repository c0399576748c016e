import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';

/** A view as PNG bytes, at the screen's own density. */
export async function snapshot(view) {
  const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
  try {
    // iOS gives a bare path.
    return await new File(uri.replace(/^\//, 'file:///')).bytes();
  } finally {
    releaseCapture(uri);
  }
}
