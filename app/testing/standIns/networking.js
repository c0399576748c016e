import { gzipSync } from 'node:zlib';
import { Platform } from 'react-native';

/** An axios `transformRequest` that treats a body as React Native's native networking does. */
export function sendAsPhone(body, headers) {
  if (headers.get('Content-Encoding') !== 'gzip') return body;
  if (typeof body === 'string') return gzipSync(body);
  if (Platform.OS === 'android') headers.delete('Content-Encoding');
  return body;
}
