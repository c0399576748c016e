// A browser has no store. A subscription bought on a phone applies here too.
export const STORE = null;
export const createStoreBilling = null;
