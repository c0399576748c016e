import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changesBetween, draftProfileOf, formValuesOf, profileFormSchema } from './form.js';

const USER = {
  username: 'moth',
  displayName: 'Moth',
  avatarKey: null,
  bio: '',
  socials: [{ network: 'x', handle: 'moth' }, { url: 'https://moth.example/shop' }],
  showcaseProjectIds: [],
};
const formWith = (changes) => ({ ...formValuesOf(USER), ...changes });
const changesFrom = (typed) => changesBetween(USER, profileFormSchema.parse(formWith(typed)));

test('only what was really changed is sent', () => {
  const socials = [...formValuesOf(USER).socials, { network: 'twitch', text: ' ' }];
  assert.deepEqual(changesFrom({ username: '@Moth', socials }), {});
  assert.deepEqual(changesFrom({ bio: 'Wigs ' }), { bio: 'Wigs' });
});

test('a social that cannot be read is reported on its own row, and left out of the preview', () => {
  const socials = [
    { network: 'x', text: 'moth' },
    { network: 'x', text: 'two words' },
  ];
  const { error } = profileFormSchema.safeParse(formWith({ socials }));
  assert.deepEqual(
    error.issues.map(({ path }) => path),
    [['socials', 1, 'text']]
  );
  assert.deepEqual(draftProfileOf(formWith({ socials })).socials, [USER.socials[0]]);
});
