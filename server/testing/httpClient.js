/**
 * Real HTTP calls to one server: `get(path, options)`, `post(path, body, options)` and so on, with
 * `{token, headers, signal}` as options. Each resolves to `{status, headers, body}` and never throws
 * on a status. Bytes are sent as they are, and the answer is JSON, text or a Buffer by its type.
 */
export function httpClient(baseUrl, usualToken) {
  async function call(method, path, { body, token = usualToken, headers, signal } = {}) {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(baseUrl + path, {
      method,
      signal,
      redirect: 'manual',
      body: isBytes ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': isBytes ? 'image/jpeg' : 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const type = response.headers.get('content-type') ?? 'text/plain';
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = type.startsWith('text/') ? bytes.toString() : bytes;
    const answer = type.includes('json') && bytes.length > 0 ? JSON.parse(bytes) : text;
    return { status: response.status, headers: response.headers, body: answer };
  }
  const withBody = (method) => (path, body, options) => call(method, path, { ...options, body });
  return {
    call,
    get: (path, options) => call('GET', path, options),
    delete: (path, options) => call('DELETE', path, options),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
  };
}
