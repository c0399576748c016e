import { randomUUID } from 'node:crypto';
import { request as httpRequest } from 'node:http';
import { crc32, gzipSync } from 'node:zlib';
import { projectEdit } from '../edits.js';
import { noisyJpeg, plainPicture } from '../pictures.js';

const JSON_TYPE = { 'content-type': 'application/json' };
const GZIP = { ...JSON_TYPE, 'content-encoding': 'gzip' };

/** A valid PNG whose header claims 60,000 × 60,000 pixels. */
async function pngClaimingToBeHuge() {
  const png = await plainPicture().png().toBuffer();
  png.writeUInt32BE(60_000, 16);
  png.writeUInt32BE(60_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

function badBodies(size) {
  const fill = (piece) => piece.repeat(size / piece.length);
  const edits = [projectEdit({ character: 'Frie\0ren' })];
  return {
    'cut-off JSON': { body: '{"edits": [{"kind": "ta' },
    'bytes that are not text': { body: Buffer.from([0xff, 0xfe, 0x00, 0x80]) },
    'a NUL character': { body: JSON.stringify({ edits, email: 'a\0@example.com', bio: '\0' }) },
    'a __proto__ key': { body: '{"__proto__": {"plan": "pro"}}' },
    'deep nesting': { body: `{"edits":${'['.repeat(size / 2)}${']'.repeat(size / 2)}}` },
    'a very long list': { body: `{"edits":[${fill('{},')}{}]}` },
    'a list of the wrong things': { body: `{"edits":[${'1,'.repeat(40_000)}1]}` },
    'a declared size of 5 GB': { body: '{', headers: { ...JSON_TYPE, 'content-length': 5e9 } },
    'gzip that unpacks to 20 MB': { body: gzipSync(Buffer.alloc(20_000_000, ' ')), headers: GZIP },
    'broken gzip': { body: 'not gzip', headers: GZIP },
    'an unknown content type': { body: '<a/>', headers: { 'content-type': 'application/xml' } },
  };
}

async function badImages() {
  return {
    'a PNG that claims 3.6 gigapixels': { body: await pngClaimingToBeHuge() },
    'a 25-megapixel JPEG': { body: await plainPicture(5000, 5000).jpeg().toBuffer() },
    'a progressive 6-megapixel JPEG': {
      body: await plainPicture(3000, 2000).jpeg({ progressive: true }).toBuffer(),
    },
    'half of a JPEG': { body: (await noisyJpeg(200)).subarray(0, 9000) },
  };
}

// node:http, because fetch will not declare a false size, or read an answer that comes early.
function send(url, token, method, { body, headers = JSON_TYPE }) {
  const size = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
  const options = {
    method,
    agent: false,
    headers: { authorization: `Bearer ${token}`, ...size, ...headers },
  };
  return new Promise((resolve, reject) => {
    const request = httpRequest(url, options, async (response) => {
      const text = Buffer.concat(await response.toArray()).toString();
      request.destroy();
      resolve({ status: response.statusCode, text });
    });
    request.on('error', reject).end(body);
  });
}

async function listAttempts(server, bodySize) {
  const { paths } = (await server.get('/openapi.json')).body;
  const [small, large, images] = [badBodies(60_000), badBodies(bodySize), await badImages()];
  const bodiesFor = { '/sync': large, '/media': { ...small, ...images } };
  return Object.entries(paths).flatMap(([pattern, operations]) =>
    Object.entries(operations).flatMap(([verb, { requestBody }]) => {
      const method = verb.toUpperCase();
      const withId = (id) => pattern.replaceAll(/\{\w+\}/g, id);
      const takesBody = requestBody || pattern === '/media';
      const bodies = Object.entries(takesBody ? (bodiesFor[pattern] ?? small) : {});
      return [
        { name: 'a NUL in the address', method, path: `${withId('%00')}?q=%00`, input: {} },
        ...bodies.map(([name, input]) => ({ name, method, path: withId(randomUUID()), input })),
      ];
    })
  );
}

/**
 * Sends each kind of bad input to each route in the API's description. Returns how many were sent,
 * the slowest answer, and every one that was not a 4xx with a message.
 */
export async function sendBadInput(server, token, { bodySize }) {
  const attempts = await listAttempts(server, bodySize);
  const mishandled = [];
  let slowestMs = 0;
  for (const { name, method, path, input } of attempts) {
    const started = performance.now();
    const { status, text } = await send(server.url + path, token, method, input);
    slowestMs = Math.max(slowestMs, performance.now() - started);
    const isRefusal =
      status >= 400 && status < 500 && status !== 401 && /"message":|<html/.test(text);
    if (!isRefusal)
      mishandled.push(`${method} ${path} with ${name}: ${status} ${text.slice(0, 200)}`);
  }
  return { sent: attempts.length, slowestMs, mishandled };
}
