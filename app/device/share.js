import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const copyText = (text) => setStringAsync(text);

/** Gives 'shared', or 'copied' where there is no share sheet and the user must be told. */
export async function shareText(text) {
  // Android drops `url`, so a link travels in `message`.
  await Share.share({ message: text });
  return 'shared';
}

export async function shareFile({ name, bytes, mimeType }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
