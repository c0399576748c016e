import { createMetBook } from '../data/people/metBook.js';
import { newId } from '../device/ids';
import { stash } from './stash';

export const metBook = createMetBook({ stash, newId });
