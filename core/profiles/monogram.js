const TINTS = ['blue', 'coral', 'mint'];
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** What stands in for a missing picture: a name's first letter, on a gradient that `seed` fixes. */
function monogramOf(name, seed) {
  const sum = [...seed].reduce((total, character) => total + character.codePointAt(0), 0);
  const [letter = ''] = LETTER_OR_DIGIT.exec(name) ?? [];
  return { letter: letter.toUpperCase(), tint: TINTS[sum % TINTS.length] };
}

export const monogramOfPerson = ({ id, displayName, username }) =>
  monogramOf(`${displayName} ${username}`, id ?? username);

export const monogramOfBuild = ({ character }) => monogramOf(character, character);
