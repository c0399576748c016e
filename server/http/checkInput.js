import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

const say = defineMessages('input', {
  missing: 'This is needed, and was left out.',
  empty: 'This cannot be empty.',
  wrongForm: 'This is not in the form that the server expects.',
  wrongForm_string: 'This must be text.',
  wrongForm_number: 'This must be a number.',
  wrongForm_int: 'This must be a whole number.',
  wrongForm_boolean: 'This must be true or false.',
  wrongForm_array: 'This must be a list.',
  wrongForm_object: 'This must be a JSON object.',
  wrongForm_guid: 'This must be a UUID.',
  choices: 'This must be one of: {{choices}}.',
  tooBig: 'This can be {{maximum}} at most.',
  tooBig_string: 'This can have {{maximum}} characters at most.',
  tooBig_array: 'This can have {{maximum}} items at most.',
  tooSmall: 'This must be at least {{minimum}}.',
});

/** In place of zod's wording, which is for programmers. A schema's own message comes first. */
function inPlainWords({ code, input, expected, format, origin, values, minimum, maximum }) {
  if (input === undefined) return say('missing');
  if (code === 'invalid_value') return say('choices', { choices: values.join(', ') });
  if (code === 'too_big') return say('tooBig', { context: origin, maximum });
  if (code === 'too_small') return input.length === 0 ? say('empty') : say('tooSmall', { minimum });
  return say('wrongForm', { context: expected ?? format });
}

/**
 * Gives `{ value }`, or the first `{ problem }`: its `field`, a `message` to show beside that field,
 * and a `named` one to show anywhere. `name` is what to call the whole input.
 */
export function checkInput(schema, input, name) {
  const passed = schema.safeParse(input);
  return passed.success ? { value: passed.data } : { problem: firstProblem(schema, input, name) };
}

function firstProblem(schema, input, name) {
  const generic = new Set();
  function error(issue) {
    const message = inPlainWords(issue);
    generic.add(message);
    return message;
  }
  const [{ path, message }] = schema.safeParse(input, { error }).error.issues;
  const field = path.join('.') || undefined;
  // A schema's own message is written to be shown as it is. Ours needs the name of what it means.
  const named = `${field ?? name}: ${message}`;
  return { field, named, message: generic.has(message) ? named : message };
}

/** Fastify's validator for a route's zod schema. A body that is left out counts as `{}`. */
export const validatorCompiler =
  ({ schema, httpPart }) =>
  (input) => {
    const { value, problem } = checkInput(schema, input ?? {}, httpPart);
    if (!problem) return { value };
    const details = { field: problem.field };
    return { error: new Refusal(400, 'invalid', problem.message, { details }) };
  };
