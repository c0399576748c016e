import { getDocumentAsync } from 'expo-document-picker';
import { shareFile } from './share';

export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled || assets.length === 0) return null;
  const [{ file, uri }] = assets;
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
}

export function startFile({ name, mimeType }) {
  // A browser keeps blobs outside the page's memory, on disk when they are large.
  const parts = [];
  return {
    write: (bytes) => parts.push(new Blob([bytes])),
    share: () => shareFile({ name, bytes: new Blob(parts), mimeType }),
    discard: () => parts.splice(0),
  };
}
