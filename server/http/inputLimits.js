import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

const MAX_DEPTH = 16;
const MAX_VALUES = 150_000;
const MAX_LIST_LENGTH = 5000;

const say = defineMessages('inputLimits', {
  tooDeep: `This request is nested more than ${MAX_DEPTH} levels deep.`,
  tooMany: 'This request holds too many items. Send fewer at a time.',
  nul: 'Text cannot contain a NUL character.',
});

const refuse = (reason) => new Refusal(400, 'invalid', say(reason));

/** Where the text that opens at `start` ends. PostgreSQL cannot store a NUL in it. */
function endOfText(json, start) {
  let at = start + 1;
  for (; at < json.length && json[at] !== '"'; at++) {
    if (json[at] === '\\' && json.startsWith('u0000', ++at)) throw refuse('nul');
  }
  return at;
}

/**
 * Looks before parsing, since a few megabytes of brackets parse into hundreds of megabytes, and zod
 * would report on every item of a list that is too long.
 */
function checkOutline(json) {
  const openLists = [];
  let items = 0;
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') at = endOfText(json, at);
    else if (character === ']' || character === '}') items = openLists.pop() ?? 0;
    else if (character === '[' || character === '{' || character === ',') {
      if (character !== ',') {
        if (openLists.push(items) > MAX_DEPTH) throw refuse('tooDeep');
        items = 0;
      }
      if (++items > MAX_LIST_LENGTH || ++values > MAX_VALUES) throw refuse('tooMany');
    }
  }
}

async function checkAddress({ query, params }) {
  if ([Object.values(query), Object.values(params)].join().includes('\0')) throw refuse('nul');
}

/** The limits that hold for every route's input, ahead of its own schema. */
export function limitInput(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, json, done) => {
    // Some clients name a type on calls that have no body.
    if (json === '') return done(null, undefined);
    try {
      checkOutline(json);
    } catch (error) {
      return done(error);
    }
    return parseJson(request, json, done);
  });
  app.addHook('preValidation', checkAddress);
}
