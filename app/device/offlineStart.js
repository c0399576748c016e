/** A phone already holds the whole app, so only the browser's twin has work to do. */
export function enableOfflineStart() {}
