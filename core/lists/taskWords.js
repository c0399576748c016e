/** Lower case, without accents, punctuation or emoji: the form in which words are looked up. */
export const plainWords = (text) =>
  text
    .slice(0, 100)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^\p{L}\d#]+/gu, ' ')
    .trim();

/** Turns `{meaning: 'word, other word'}` into a function from typed text to its meaning. */
export function vocabulary(wordsByMeaning) {
  const squeezed = (text) => plainWords(text).replace(/ /g, '');
  const meanings = new Map(
    Object.entries(wordsByMeaning).flatMap(([meaning, words]) =>
      words.split(', ').map((word) => [squeezed(word), meaning])
    )
  );
  return (text) => meanings.get(squeezed(text));
}

// 'open' is whichever of To Buy and To Make suits the task's type.
const statusOf = vocabulary({
  to_buy:
    'to buy, buy, need to buy, still to buy, to order, need to order, to get, not bought, not ordered, not purchased, shopping, shopping list, wishlist',
  to_make: 'to make, make, need to make, still to make, to sew, to craft, to build',
  open: 'to do, not started, not done, open, need, needed, still need, planned, no, n, false, 0',
  ordered: 'ordered, on order, shipped, in transit, on the way, in the mail, awaiting delivery',
  in_progress: 'in progress, wip, started, doing, working on, working on it, ongoing, making',
  done: 'done, complete, completed, finished, bought, purchased, arrived, received, delivered, have, have it, got it, owned, already have, already own, already owned, already bought, made, yes, y, x, true, 1',
});

export function statusOfWords(text) {
  if (/^(?:[☑☒✅✓✔]\ufe0f?|100 ?%)$/.test(text)) return 'done';
  if (/^(?:[☐❌✗-]|0 ?%)$/.test(text)) return 'open';
  return /^\d\d? ?%$/.test(text) ? 'in_progress' : statusOf(text);
}

export const typeOfWords = vocabulary({
  buy: 'buy, purchase, bought, shopping, order, commission',
  craft: 'craft, crafting, make, build, diy, handmade',
  sew: 'sew, sewing, sewn',
  wig: 'wig, wigs, hair, wig styling',
  makeup: 'makeup, sfx',
  prop: 'prop, props',
  other: 'other, misc, miscellaneous',
});
