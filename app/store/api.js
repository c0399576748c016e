import { Platform } from 'react-native';
import { createHttp } from '../data/http.js';
import { serverUrl } from '../device/serverUrl';

export { serverUrl };

// A phone gzips a text that is sent with Content-Encoding. Android drops that header from bytes.
export const api = createHttp({ baseUrl: serverUrl, gzipsText: Platform.OS !== 'web' });
