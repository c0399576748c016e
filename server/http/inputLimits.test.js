import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { signUp } from '../testing/signUp.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());
const account = await signUp(server);

const answerTo = async (extra) => (await account.post('/sync', { edits: [], extra })).body;
const listOf = (length, item = 0) => Array(length).fill(item);
const nested = (depth) => (depth === 0 ? 0 : [nested(depth - 1)]);

test('a body is taken up to each limit, and refused just past it', async () => {
  for (const [fits, past, message] of [
    [nested(15), nested(16), /nested more than 16/],
    [listOf(5000), listOf(5001), /too many items/],
    [listOf(5000, [1, { a: 2 }]), listOf(5001, [1, { a: 2 }]), /too many items/],
    [listOf(29, listOf(5000)), listOf(30, listOf(5000)), /too many items/],
  ]) {
    assert.deepEqual(await answerTo(fits), { results: [] });
    assert.match((await answerTo(past)).message, message);
  }
});

test('a text is refused for a NUL, and never for looking like JSON', async () => {
  const piece = fc.constantFrom('\0', '\\', 'u0000', '"', '['.repeat(20), ','.repeat(6000), 'é');
  const text = fc.array(piece, { maxLength: 5 }).map((pieces) => pieces.join(''));
  const property = fc.asyncProperty(text, text, async (one, other) => {
    const expected = `${one}${other}`.includes('\0')
      ? 'Text cannot contain a NUL character.'
      : null;
    assert.equal((await answerTo([one, other])).message ?? null, expected);
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

test('a NUL in an address is refused', async () => {
  for (const url of ['/people?q=a%00', '/people?q=a&q=%00', '/media/abcdefgh%00']) {
    assert.match((await account.get(url)).body.message, /NUL/, url);
  }
});
