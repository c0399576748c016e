const allowances = new WeakMap();

/** Collects a browser context's console errors, uncaught errors and requests to other servers. */
export function watchForProblems(context, serverUrl) {
  const problems = [];
  const allowed = [];
  allowances.set(context, allowed);

  context.on('weberror', (webError) => problems.push(`Uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    const line = `${message.text()} ${message.location().url}`;
    const isFailedRequest = line.startsWith('Failed to load resource');
    if (!(isFailedRequest && allowed.some((pattern) => pattern.test(line)))) problems.push(line);
  });
  context.on('request', (request) => {
    const { protocol, origin, href } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== serverUrl) problems.push(`Outside: ${href}`);
  });
  return problems;
}

/** Lets requests fail whose reason and address match, such as `/413.*\/media/`. */
export function allowFailedRequests(page, pattern) {
  allowances.get(page.context()).push(pattern);
}

/** Waits for the app's last script, which brings background work and the toasts' region. */
export const fullyLoaded = (page) =>
  page
    .locator('body:not(:has(#root)), #root [role="status"]')
    .first()
    .waitFor({ state: 'attached' });

export async function goOffline(page) {
  await fullyLoaded(page);
  allowFailedRequests(page, /ERR_INTERNET_DISCONNECTED/);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);
