import { readEntries } from './entries.js';
import { readDay } from './readDay.js';
import { problemOf, readTaskLine } from './readTaskLine.js';

function toTask({ task, price, due }, options) {
  const { day, message } = readDay(due, options);
  const dated = day ? { dueDate: day, reminderMinutesBefore: 0 } : {};
  return { task: { ...task, ...dated }, message: problemOf({ task, price })?.message ?? message };
}

/**
 * What was typed into the add bar: `{ tasks }` or `{ message }`. "Wig 45" may or may not name a
 * price, so it is read without one, and `ifPriced` is the other reading for the user to choose.
 */
export function readTyped(text, options) {
  const read = readEntries({ source: text.trim() }, options).map((entry) => toTask(entry, options));
  const message = read.find((entry) => entry.message)?.message;
  if (message) return { message };

  const tasks = read.map(({ task }) => task);
  const priced = readTaskLine(text, { ...options, bareCosts: true });
  const isDoubtful = tasks.length === 1 && !Number(tasks[0].cost) && Number(priced.cost) > 0;
  return { tasks, ifPriced: isDoubtful && !priced.message ? priced : null };
}
