import { httpClient } from './httpClient.js';
import { until } from './until.js';

/** Signs in as a user does, with the code that the server prints: the calls, and `token`. */
export async function signInByEmail(server, email) {
  await server.post('/auth/email-code', { email });
  const line = await until(() => server.lines.findLast((printed) => printed.includes(email)));
  const { token } = (await server.post('/auth/verify', { email, code: line.slice(-6) })).body;
  return { token, ...httpClient(server.url, token) };
}
