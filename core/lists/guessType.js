const anyOf = (words) => new RegExp(`\\b(?:${words.split(' ').join('|')})(?:e?s)?\\b`, 'i');

// What the line says to do outranks what it is about: "Buy wig" is shopping, "Style wig" is not.
const BUYING = /^(?:buy|order|get|purchase|pick up|shop for|thrift|commission)\b/i;
const SEWING = anyOf('sew sewing hem stitch serge embroider quilt pleat tailor mock-?up');
const WIG = anyOf('wig weft hairline bang ponytail');
const MAKEUP = anyOf('make-?up eyeliner eyebrow lipstick bodypaint prosthetic');
const PROP = anyOf('prop sword staff shield wand blade scythe spear axe katana dagger blaster');
const CRAFTING =
  /^(?:make|build|craft|cut|glue|paint|prime|sand|seal|carve|sculpt|cast|print|3d.print|dye|draft|pattern|weather|assemble|attach|shape|heat)\b/i;

const WORK_TYPES = [
  ['sew', SEWING],
  ['wig', WIG],
  ['makeup', MAKEUP],
  ['prop', PROP],
  ['craft', CRAFTING],
];
// "Sew-on snaps" and "Make-up" are things, not work.
const WORK_VERB =
  /^(?:sew|style|make|build|carve|sculpt|assemble|practi[sc]e)\b(?![- ](?:on|up)\b)/i;

/** A priced line is something to buy, unless it opens with work to do. */
export function guessType(title, hasCost) {
  if (BUYING.test(title) || (hasCost && !WORK_VERB.test(title))) return 'buy';
  return WORK_TYPES.find(([, words]) => words.test(title))?.[0] ?? 'other';
}
