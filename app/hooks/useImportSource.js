import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { MAX_IMPORT_BYTES, refusal } from '../../core/lists/limits';
import { readImport } from '../../core/sheets/importer';
import { pickFile } from '../device/files';
import { t } from '../utils/i18n';

async function textOfFile() {
  const file = await pickFile();
  if (!file) return null;
  try {
    if (file.size > MAX_IMPORT_BYTES) return refusal('too_big');
    await import('../device/textEncodings');
    const { decodeFile } = await import('../../core/sheets/decodeFile');
    return { ...decodeFile(await file.read(0, file.size)), fileName: file.name };
  } finally {
    file.close();
  }
}

/**
 * Getting the text to import: typed, pasted or from a file. `source` is null until there is one,
 * and then `{text, fileName?, first}`, where `first` is its reading under `options`.
 */
export function useImportSource(options) {
  const [typed, setTyped] = useState('');
  const [source, setSource] = useState(null);
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(null);

  const readFrom = (way, getText) => async () => {
    setError(null);
    setBusy(way);
    try {
      const got = await getText();
      if (got) {
        const first = got.code ? got : readImport(got.text, options);
        if (first.code) setError(first.message);
        else setSource({ ...got, first });
      }
    } catch {
      setError(t(`transfer.import.failed.${way}`));
    }
    setBusy(null);
  };

  async function textOfClipboard() {
    const text = await getStringAsync();
    if (text.length <= MAX_IMPORT_BYTES) setTyped(text);
    return { text };
  }

  return {
    typed,
    source,
    error,
    busy,
    type(text) {
      setTyped(text);
      setError(null);
    },
    readTyped: readFrom('typed', () => ({ text: typed })),
    readClipboard: readFrom('clipboard', textOfClipboard),
    readFile: readFrom('file', textOfFile),
    startAgain: () => setSource(null),
  };
}
