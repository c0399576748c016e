import { create, isAxiosError, isCancel } from 'axios';
import { defineMessages } from '../../core/messages.js';

const DEFAULT_TIMEOUT_MS = 20_000;

const say = defineMessages('connection', {
  offline: 'The server can’t be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  cancelled: 'The request was cancelled.',
  server_error: 'The server had a problem. Try again in a moment.',
});

/** `status` is 0 when no answer came. `message` is fit to show, and `body` is the whole answer. */
export class HttpError extends Error {
  constructor(status, code, message = say(code), body = null) {
    super(message);
    this.name = 'HttpError';
    Object.assign(this, { status, code, body });
  }
}

// An answer that was asked for as text still has JSON for its errors.
function errorBody({ data }) {
  try {
    return typeof data === 'string' ? JSON.parse(data) : data;
  } catch {
    return null;
  }
}

function toHttpError(error) {
  if (isCancel(error)) return new HttpError(0, 'cancelled');
  if (!isAxiosError(error)) return error;
  if (!error.response) return new HttpError(0, error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');

  const { status } = error.response;
  const data = errorBody(error.response);
  // A proxy's or a hotel network's own error page has no message of ours.
  const isOurs = typeof data?.code === 'string' && typeof data.message === 'string';
  return isOurs
    ? new HttpError(status, data.code, data.message, data)
    : new HttpError(status, 'server_error');
}

/** `options` are axios's: `params`, `signal`, `timeout`, `headers`, `responseType`, … */
export function createHttp({ baseUrl, token = null, gzipsText = false, ...axiosDefaults }) {
  const defaults = {
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...axiosDefaults,
  };
  // Made for the first request, so that start-up does not wait for axios to load.
  let client;
  let bearer = { token };

  const authHeaders = () => (bearer.token ? { Authorization: `Bearer ${bearer.token}` } : {});

  async function send(method, url, data, options = {}) {
    const sentAs = bearer;
    const headers = { ...authHeaders(), ...options.headers };
    // Without a body, axios would still announce a form, which the server does not take.
    if (data === undefined) headers['Content-Type'] = false;
    client ??= create(defaults);
    try {
      return (await client.request({ ...options, method, url, data, headers })).data;
    } catch (error) {
      // A late 401 for an earlier token must not end the session that replaced it.
      if (error.response?.status === 401 && sentAs === bearer) bearer.onRefused?.();
      throw toHttpError(error);
    }
  }

  return {
    get: (path, body, options) => send('get', path, body, options),
    delete: (path, body, options) => send('delete', path, body, options),
    post: (path, body, options) => send('post', path, body, options),
    put: (path, body, options) => send('put', path, body, options),
    patch: (path, body, options) => send('patch', path, body, options),
    authHeaders,
    gzipsText,
    authorize(nextToken, onRefused) {
      bearer = { token: nextToken, onRefused };
    },
  };
}
