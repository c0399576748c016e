import { createStash } from '../data/stash/createStash.js';
import { storage } from '../device/storage';

export const stash = createStash({ storage });

export const openStash = () => stash.open();
