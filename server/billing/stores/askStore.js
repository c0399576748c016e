const TIMEOUT_MS = 6000;

/** The store's JSON answer, or null for one of the `absent` statuses. Any other failure throws. */
export async function askStore(url, { absent = [], ...request }) {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.ok) return response.json();
  await response.body?.cancel();
  if (absent.includes(response.status)) return null;
  // The path holds the receipt, so only the host is named.
  throw new Error(`${new URL(url).host} answered ${response.status}`);
}
