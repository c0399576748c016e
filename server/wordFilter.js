import {
  asteriskCensorStrategy,
  collapseDuplicatesTransformer,
  DataSet,
  englishDataset,
  keepStartCensorStrategy,
  RegExpMatcher,
  resolveConfusablesTransformer,
  TextCensor,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { defineMessages } from '../core/messages.js';
import { Refusal } from './Refusal.js';

const say = defineMessages('wordFilter', {
  offensive: '“{{word}}” can’t be shown to other people here. Put it another way.',
});

// Mild, or innocent among cosplayers: Dick Grayson, boob tape, a bastard sword, "negro" for black.
const ALLOWED =
  /^(abo|arse|ass|bastard|boob|chink|cum|dick|dyke|kike|negro|prick|pussy|scat|sex|tit|turd)$/;
// The list also matches how harmless words begin, such as "fuku", "Shiitake" and "retardant".
const WORD_ENDING = /^(?:e?s|ed?|ers?|ing?|t?y|g?ots?|head|o)?(?!\p{L})/iu;
const HARMLESS = /^(?:fu|fuu?ko|fagin|shiites?|anales)$/i;

const dataset = new DataSet()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => ALLOWED.test(metadata.originalWord));
const matcher = new RegExpMatcher({
  ...dataset.build(),
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    toAsciiLowerCaseTransformer(),
    collapseDuplicatesTransformer({
      customThresholds: new Map([...'beolsg'].map((letter) => [letter, 2])),
    }),
  ],
  whitelistMatcherTransformers: [toAsciiLowerCaseTransformer()],
});
const censor = new TextCensor().setStrategy(keepStartCensorStrategy(asteriskCensorStrategy()));

function offensiveWordsIn(text) {
  // In a username, underscores and digits are what parts the words.
  return matcher.getAllMatches(text.replace(/[_\d]/g, ' '), true).flatMap((match) => {
    const ending = WORD_ENDING.exec(text.slice(match.endIndex + 1));
    const word = ending && text.slice(match.startIndex, match.endIndex + 1) + ending[0];
    return word && !HARMLESS.test(word) ? [{ ...match, word }] : [];
  });
}

/** For text that is written for others to read. The refusal names the field and the word. */
export function refuseOffensive(fields) {
  for (const [field, text] of Object.entries(fields)) {
    const [found] = offensiveWordsIn(text ?? '');
    if (found) {
      throw new Refusal(422, 'offensive_word', say('offensive', found), { details: { field } });
    }
  }
}

/** For private text that others get to see, such as a task's title in the feed. */
export const maskOffensive = (text) => censor.applyTo(text, offensiveWordsIn(text));
