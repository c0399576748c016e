import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import Fastify from 'fastify';
import { createHttp } from './http.js';

const server = Fastify({ forceCloseConnections: true });
server.all('/echo', async ({ headers, query, body }) => ({
  auth: headers.authorization,
  query,
  body,
}));
server.get('/refuse/:status', (request, reply) =>
  reply.code(Number(request.params.status)).send({ code: 'no', message: 'Not today.' })
);
server.get('/proxy-page', (request, reply) => reply.code(502).type('text/html').send('<h1>502'));
server.get('/silence', () => new Promise(() => {}));
const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
after(() => server.close());

test('the token, the query and the body are sent, and a body is optional', async () => {
  const http = createHttp({ baseUrl, token: 'abc' });
  assert.deepEqual(await http.post('/echo', { a: 1 }, { params: { q: 'x&y' } }), {
    auth: 'Bearer abc',
    query: { q: 'x&y' },
    body: { a: 1 },
  });
  assert.deepEqual(await http.post('/echo'), { auth: 'Bearer abc', query: {} });
});

test('every failure has a status, a code and a message fit to show', async () => {
  const http = createHttp({ baseUrl });
  const get = (path, options) => http.get(path, undefined, options);
  await assert.rejects(get('/refuse/409'), { status: 409, code: 'no', message: 'Not today.' });
  await assert.rejects(get('/refuse/409', { responseType: 'text' }), { message: 'Not today.' });
  await assert.rejects(get('/proxy-page'), { status: 502, message: /had a problem/ });
  await assert.rejects(get('/silence', { timeout: 20 }), { status: 0, code: 'timeout' });
  await assert.rejects(get('/silence', { signal: AbortSignal.abort() }), { code: 'cancelled' });
});

test('a 401 ends the session that sent it, and never a later one', async () => {
  const http = createHttp({ baseUrl });
  const [endFirst, endSecond] = [mock.fn(), mock.fn()];
  http.authorize('first', endFirst);
  const late = http.get('/refuse/401');
  http.authorize('second', endSecond);
  await assert.rejects(late, { status: 401 });
  assert.deepEqual([endFirst.mock.callCount(), endSecond.mock.callCount()], [0, 0]);

  await assert.rejects(http.get('/refuse/401'), { status: 401 });
  assert.equal(endSecond.mock.callCount(), 1);
});
