/** Has the browser keep the app's files, so that it opens with no connection. */
export function enableOfflineStart() {
  // Browsers offer service workers only on HTTPS and localhost.
  if (__DEV__ || !navigator.serviceWorker) return;

  window.addEventListener('load', () =>
    navigator.serviceWorker
      .register('/service-worker.js')
      .catch((error) => console.warn('The app will need a connection to open.', error))
  );
}
