import { setStringAsync } from 'expo-clipboard';

const DOWNLOAD_START_MS = 60_000;

export const copyText = (text) => setStringAsync(text);

/** Gives 'shared', or 'copied' where there is no share sheet and the user must be told. */
export async function shareText(text) {
  if (!navigator.share) {
    await copyText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    const closedTheSheet = error.name === 'AbortError';
    if (!closedTheSheet) throw error;
  }
  return 'shared';
}

export async function shareFile({ name, bytes, mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
