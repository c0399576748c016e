import { createHttp } from '../data/http.js';
import { serverUrl } from '../device/serverUrl';

export { serverUrl };

export const api = createHttp({ baseUrl: serverUrl });
