import { defineMessages } from '../messages.js';
import { webLink } from '../records/fields.js';
import { MAX_LENGTH } from '../records/schemas.js';

// A reader gives one row for each line that holds anything:
// `{key, line, text, kind, task, problems, amount?}`. `kind` is 'task', 'heading', 'total',
// 'budget' or 'aside'. Every row has a `task`, so that the user can overrule its kind.

const say = defineMessages('rows', {
  no_title: 'This needs a name, such as “Silver wig”.',
  long_title: 'The name is too long. Keep it to {{max}} characters.',
  long_piece: 'The piece’s name is too long. Keep it to {{max}} characters.',
  long_notes: 'The notes are too long. Keep them to {{max}} characters.',
  bad_link: '“{{text}}” is not a web address.',
});

export const BLANK_TASK = {
  title: '',
  type: 'other',
  status: 'to_make',
  cost: '0',
  dueDate: null,
  piece: null,
  link: null,
  notes: '',
};

/** `typed` is the text that was not understood, and `currency` the one that a price was in. */
export function problemAt(field, { code, message, typed, currency }) {
  return { field, code, message, typed, currency };
}

/** What would stop the texts of this task from being saved. */
export function textProblems(task) {
  const problem = (field, code, values) => problemAt(field, { code, message: say(code, values) });
  const problems = ['title', 'piece', 'notes']
    .filter((field) => task[field]?.length > MAX_LENGTH[field])
    .map((field) => problem(field, `long_${field}`, { max: MAX_LENGTH[field] }));
  if (!task.title) problems.push(problem('title', 'no_title'));
  if (task.link && !webLink.safeParse(task.link).success) {
    problems.push(problem('link', 'bad_link', { text: task.link.slice(0, 40) }));
  }
  return problems;
}
