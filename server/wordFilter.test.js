import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { anEvent } from './events/testing/seedEvents.js';
import { signUpWithProfile } from './testing/profiles.js';
import { startTestServer } from './testing/startTestServer.js';
import { maskOffensive } from './wordFilter.js';

const server = await startTestServer();
after(() => server.close());

test('names and craft words that only look rude are left alone', () => {
  const harmless = `Dick Grayson, Boa Hancock, Fu Xuan, Fuuka, Fuko, Kinoshita, Annalise, Fagin,
    sailor fuku, kung fu, Fukuoka, Scunthorpe, Penistone, Hall 455, cummerbund, fagoting, draped,
    rapier, cockade, fire retardant, assorted, shiitake, vestido negro, Montenegro, Nigeria`;
  assert.equal(maskOffensive(harmless), harmless);
});

test('other case, endings, stretching and lookalike letters are caught', () => {
  for (const word of ['SHIT', 'shitty', 'bitches', 'fuuuck', 'fück', 'motherfucker', 'faggot']) {
    assert.match(maskOffensive(`🧵 You ${word}!`), /^🧵 You \p{L}+\*+\p{L}*!$/u);
  }
});

test('what is written for others is refused by field, and a private name is masked', async () => {
  const account = await signUpWithProfile(server, { builds: [{ character: 'Fucking armour' }] });
  const [update] = (await account.get('/feed')).body.items;
  assert.equal(update.text, 'Started F***ing armour');
  assert.match((await server.get(account.path)).body.toString(), /F\*\*\*ing armour/);

  const answers = {
    username: await account.patch('/me', { username: 'big_shit_99' }),
    bio: await account.patch('/me', { bio: 'I make shit' }),
    body: await account.post(`/activity/${update.id}/comments`, { body: 'Looks shit' }),
    venue: await account.post('/events', anEvent({ venue: 'The shit hall' })),
  };
  for (const [field, { status, body }] of Object.entries(answers)) {
    assert.deepEqual([status, body.field], [422, field]);
    assert.match(body.message, /^“shit”/);
  }
});
