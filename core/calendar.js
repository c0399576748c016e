import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfWeek } from 'date-fns/startOfWeek';
import { dateOf, dayOf } from './days.js';
import { TASK_TYPES, isDone } from './tasks.js';

// A month is written "2027-02".

export const firstDayOf = (month) => `${month}-01`;

export const monthOf = (day) => day.slice(0, 7);

export const shiftMonth = (month, by) => monthOf(dayOf(addMonths(dateOf(firstDayOf(month)), by)));

/** The month as rows of seven days, filled out from its neighbours. Sunday is 0. */
export function weeksOf(month, weekStartsOn) {
  const first = dateOf(firstDayOf(month));
  const days = eachDayOfInterval({
    start: startOfWeek(first, { weekStartsOn }),
    end: endOfWeek(endOfMonth(first), { weekStartsOn }),
  }).map(dayOf);
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}

/** What falls on each of `days`: a Map from the day to its `{ events, deadlines, tasks }`. */
export function agendaFor(days, { projects, tasks, eventPlans }) {
  const agenda = new Map(days.map((day) => [day, { events: [], deadlines: [], tasks: [] }]));
  const active = projects.filter(({ archived }) => !archived);
  const activeIds = new Set(active.map(({ id }) => id));
  for (const project of active) agenda.get(project.deadline)?.deadlines.push(project);
  for (const task of tasks) {
    if (activeIds.has(task.projectId)) agenda.get(task.dueDate)?.tasks.push(task);
  }
  for (const plan of eventPlans.filter(({ going }) => going)) {
    const { startDate, endDate } = plan.event;
    for (const day of days) {
      if (startDate <= day && day <= endDate) agenda.get(day).events.push(plan);
    }
  }
  return agenda;
}

/** One dot for each type among a day's tasks, in the legend's order. */
export function dotsFor(tasks) {
  const allDone = new Map();
  for (const task of tasks)
    allDone.set(task.type, isDone(task) && (allDone.get(task.type) ?? true));
  return TASK_TYPES.filter((type) => allDone.has(type)).map((type) => ({
    type,
    done: allDone.get(type),
  }));
}
