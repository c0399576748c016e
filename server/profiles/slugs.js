import { randomInt } from 'node:crypto';
import { SLUG_ALPHABET, SLUG_LENGTH } from '../../core/profiles/links.js';

export const newShareSlug = () =>
  Array.from({ length: SLUG_LENGTH }, () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)]).join(
    ''
  );
