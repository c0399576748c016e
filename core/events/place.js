import { fold } from '../planning/fold.js';

export const placeOf = ({ venue, city, country }) =>
  [venue, city, country].filter(Boolean).join(', ');

/** A name without case, accents or punctuation: "Saint-Étienne" and "saint etienne" are alike. */
export const nameKey = (name) =>
  fold(name)
    .replace(/[\s.,'-]+/g, ' ')
    .trim();
