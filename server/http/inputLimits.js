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

/** Looks before parsing, since a few megabytes of brackets parse into hundreds of megabytes. */
function checkOutline(json) {
  let depth = 0;
  let values = 0;
  let inText = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') inText = !inText;
    else if (inText) at += Number(character === '\\');
    else if (character === ']' || character === '}') depth -= 1;
    else if (character === '[' || character === '{' || character === ',') {
      if (character !== ',' && ++depth > MAX_DEPTH) throw refuse('tooDeep');
      if (++values > MAX_VALUES) throw refuse('tooMany');
    }
  }
}

/** PostgreSQL cannot store a NUL, and zod would report on every item of a list that is too long. */
function checkValues(value) {
  if (typeof value === 'string' && value.includes('\0')) throw refuse('nul');
  if (!value || typeof value !== 'object' || Buffer.isBuffer(value)) return;
  const inner = Object.values(value);
  if (inner.length > MAX_LIST_LENGTH) throw refuse('tooMany');
  inner.forEach(checkValues);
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
  app.addHook('preValidation', async ({ body, query, params }) =>
    checkValues([body, query, params])
  );
}
