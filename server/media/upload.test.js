import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { noisyJpeg, plainPicture, smallJpeg } from '../testing/pictures.js';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';
import { UPLOADS_IN_MEMORY } from './uploadQueue.js';

const MB = 1_000_000;
const server = await startTestServer();
after(() => server.close());

const usedBy = async (account) => (await account.get('/me')).body.storageUsedBytes;

async function storedForm(upload, size = 'full') {
  const account = await signUp(server);
  const { key } = (await account.post('/media', upload)).body;
  const { body } = await account.get(`/media/${key}?size=${size}`);
  return { bytes: body, ...(await sharp(body).metadata()) };
}

test('a 4032×3024 photo with orientation 6 comes back upright at 1536×2048, with a thumbnail', async () => {
  const photo = await plainPicture(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const [full, thumb] = [await storedForm(photo), await storedForm(photo, 'thumb')];
  assert.deepEqual([full.width, full.height, full.orientation], [1536, 2048, undefined]);
  assert.deepEqual([thumb.width, thumb.height], [360, 480]);
});

test('a small image keeps its size and loses its position', async () => {
  const exif = {
    IFD0: { Artist: 'My real name' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
  };
  const photo = await plainPicture().withExif(exif).jpeg().toBuffer();
  assert.ok(photo.includes('My real name'));
  const stored = await storedForm(photo);
  assert.deepEqual(
    [stored.width, stored.exif, stored.bytes.includes('My real name')],
    [64, undefined, false]
  );
});

test('PNG and WebP are stored as JPEG, whatever the upload calls them', async () => {
  for (const format of ['png', 'webp']) {
    assert.equal(
      (await storedForm(await plainPicture().toFormat(format).toBuffer())).format,
      'jpeg'
    );
  }
});

test('what is not an image is refused, and takes no space', async () => {
  const account = await signUp(server);
  const photo = await noisyJpeg(100);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const upload of [
    Buffer.from('a list'),
    Buffer.from(svg),
    Buffer.alloc(0),
    photo.subarray(0, 3000),
  ]) {
    const { status, body } = await account.post('/media', upload);
    assert.deepEqual([status, body.code], [415, 'not_an_image']);
  }
  assert.equal(await usedBy(account), 0);
});

test('an image of too many pixels is refused before it is decoded', async () => {
  const huge = await plainPicture(4000, 4000).png({ compressionLevel: 1 }).toBuffer();
  const { status, body } = await (await signUp(server)).post('/media', huge);
  assert.deepEqual([status, body.code], [422, 'too_many_pixels']);
});

test('a free user at 499 MB cannot upload a 5 MB image, and a subscriber can', async () => {
  const photo = await noisyJpeg(2048);
  assert.ok(photo.length > 4.5 * MB);
  const free = await signUp(server, { storageUsedBytes: 499 * MB });
  const { status, body } = await free.post('/media', photo);
  assert.deepEqual([status, body.code], [413, 'quota']);
  assert.match(body.message, /500 MB of storage.*subscribe/);
  assert.equal(body.paywallUrl, `${server.url}/app/subscription?reason=storage`);
  assert.equal(await usedBy(free), 499 * MB);

  const subscriber = await signUp(server, { plan: 'pro', storageUsedBytes: 499 * MB });
  assert.ok((await subscriber.post('/media', photo)).body.bytes > MB);
});

test('parallel uploads fill the quota exactly and no further', async () => {
  const photo = await smallJpeg();
  const { bytes } = (await (await signUp(server)).post('/media', photo)).body;
  const account = await signUp(server, { storageUsedBytes: 500 * MB - 3 * bytes });
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => account.post('/media', photo))
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [
    ...Array(3).fill(200),
    ...Array(9).fill(413),
  ]);
  assert.equal(await usedBy(account), 500 * MB);
});

test('an upload can be repeated, even at the same moment, and counts once', async () => {
  const account = await signUp(server);
  const [key, photo] = [randomUUID(), await smallJpeg()];
  const answers = await Promise.all([1, 2, 3].map(() => account.post(`/media?key=${key}`, photo)));
  const expected = { key, bytes: await usedBy(account) };
  assert.deepEqual(
    answers.map(({ body }) => body),
    [expected, expected, expected]
  );
});

test('uploads that hang up while they queue do not block later ones', async () => {
  const account = await signUp(server);
  const photo = await noisyJpeg(400);
  const hangUp = new AbortController();
  const uploads = Array.from({ length: 8 }, () =>
    account.post('/media', photo, { signal: hangUp.signal })
  );
  await Promise.any(uploads);
  hangUp.abort();
  await Promise.allSettled(uploads);
  assert.equal((await account.post('/media', photo)).status, 200);
});

test('an empty key is no key', async () => {
  const account = await signUp(server);
  const { key } = (await account.post('/media?key=', await smallJpeg())).body;
  assert.equal((await account.get(`/media/${key}`)).status, 200);
});

function openUpload(account, headers) {
  const authorization = `Bearer ${account.token}`;
  return request(`${server.url}/media`, { method: 'POST', headers: { authorization, ...headers } });
}

test('slow uploads hold up nobody else, and are stored when they finish', async () => {
  const photo = await smallJpeg();
  const slow = [];
  while (slow.length < 3 * UPLOADS_IN_MEMORY) {
    const upload = openUpload(await signUp(server), { expect: '100-continue' });
    await once(upload, 'continue');
    upload.write(photo.subarray(0, 100));
    slow.push(upload);
  }
  assert.equal((await (await signUp(server)).post('/media', photo)).status, 200);
  for (const upload of slow) {
    const [answer] = await once(upload.end(photo.subarray(100)), 'response');
    assert.equal(answer.resume().statusCode, 200);
  }
});

test('an upload that does not state its length is refused once it is too large', async () => {
  const upload = openUpload(await signUp(server));
  upload.write(Buffer.alloc(12 * MB + 1));
  const [answer] = await once(upload, 'response');
  assert.deepEqual([answer.statusCode, (await json(answer)).code], [413, 'too_large']);
  upload.destroy();
});
