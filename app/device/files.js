import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Lets the user choose a file, and gives `{name, size, read(offset, length), close()}`, or null.
 * Every type is offered, because providers label a CSV in many ways.
 */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const copy = new File(assets[0].uri);
  const handle = copy.open(FileMode.ReadOnly);
  return {
    name: assets[0].name,
    size: copy.size,
    async read(offset, length) {
      if (length === 0) return new Uint8Array(0);
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      if (copy.exists) copy.delete();
    },
  };
}

/** A file too large to hold in memory: `write` its parts, then `share` or `discard` it. */
export function startFile({ name, mimeType }) {
  // Another app may still be reading a shared file, so it is removed only before the next one.
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => handle.writeBytes(bytes),
    share() {
      handle.close();
      return shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    discard() {
      handle.close();
      file.delete();
    },
  };
}
