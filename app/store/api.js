import { createHttp } from '../data/http.js';

// A phone build is given its server's address. The browser build is served by its server.
export const serverUrl = process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin;

export const api = createHttp({ baseUrl: serverUrl });
