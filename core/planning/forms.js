import { z } from 'zod';
import { amountForTyping } from '../money/format.js';
import { toAmount, toMils } from '../money/mils.js';
import { readAmount } from '../money/readAmount.js';
import { webLink } from '../records/fields.js';
import { projectSchema, taskSchema } from '../records/schemas.js';

const blankAsNull = (text) => text.trim() || null;
const typed = (field) => z.string().transform(blankAsNull).pipe(field.unwrap());

/** Precision is checked only on typing, so an untouched amount survives a change of currency. */
export function readAmountField(text, { stored, storedCurrency, currency, locale }) {
  const isUntouched = stored && text === amountForTyping(stored, storedCurrency, locale);
  return isUntouched
    ? { amount: toAmount(toMils(stored), currency) }
    : readAmount(text, { currency, locale });
}

const typedAmount = (options) =>
  z.string().transform((text, context) => {
    const { amount, message } = readAmountField(text, options);
    if (message) context.issues.push({ code: 'custom', message, input: text });
    return amount;
  });

const BARE_ADDRESS = /^[\w-]+(\.[\w-]+)*\.[a-z]{2,}([/?#]\S*)?$/i;
// A shop's Share button puts the product's name before its address.
const addressIn = (text) =>
  text.match(/https?:\/\/\S+/i)?.[0] ?? (BARE_ADDRESS.test(text) ? `https://${text}` : text);
const typedLink = z
  .string()
  .transform((text) => blankAsNull(addressIn(text.trim())))
  .pipe(webLink.nullable());

export const projectAsTyped = (project, locale) => ({
  character: project.character,
  series: project.series ?? '',
  budget: amountForTyping(project.budget, project.currency, locale),
  currency: project.currency,
  deadline: project.deadline,
  coverKey: project.coverKey,
});

/** Turns what was typed into a project's fields. `money` is as for `readAmountField`. */
export const projectForm = (money) =>
  projectSchema.pick({ character: true, currency: true, deadline: true, coverKey: true }).extend({
    series: typed(projectSchema.shape.series),
    budget: typedAmount(money),
  });

export const costAsTyped = (task, currency, locale) =>
  toMils(task.cost) === 0 ? '' : amountForTyping(task.cost, currency, locale);

const CHOSEN_TASK_FIELDS = [
  'projectId',
  'title',
  'type',
  'status',
  'dueDate',
  'reminderMinutesBefore',
  'notes',
  'imageKeys',
  'assigneeId',
];

export const taskAsTyped = (task, currency, locale) => ({
  ...Object.fromEntries(CHOSEN_TASK_FIELDS.map((name) => [name, task[name]])),
  cost: costAsTyped(task, currency, locale),
  piece: task.piece ?? '',
  link: task.link ?? '',
});

export const priceForm = (money) =>
  z.object({ cost: typedAmount(money).transform((amount) => amount ?? '0') });

export const pieceForm = z.object({ piece: typed(taskSchema.shape.piece) });

export const taskForm = (money) =>
  taskSchema
    .pick(Object.fromEntries(CHOSEN_TASK_FIELDS.map((name) => [name, true])))
    .extend({ ...priceForm(money).shape, ...pieceForm.shape, link: typedLink });
