import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { printedCode } from '../../e2e/support/printedCode.js';
import { createHttp } from '../data/http.js';

const baseUrl = process.env.TEST_SERVER_URL;

/** Every test file shares one server, so each account needs an address of its own. */
export const newEmail = () => `${randomUUID()}@example.com`;

export async function codeFor(email) {
  const { data: lines } = await axios.get(process.env.TEST_CONSOLE_URL, { proxy: false });
  return printedCode(lines, email);
}

/** A new account on the real server. Its `http` acts as another of its devices. */
export async function createAccount(email = newEmail()) {
  const http = createHttp({ baseUrl });
  await http.post('/auth/email-code', { email });
  const { token, user } = await http.post('/auth/verify', { email, code: await codeFor(email) });
  http.authorize(token);
  return { token, user, http };
}
