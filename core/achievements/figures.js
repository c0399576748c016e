import { assigneeIdOf } from '../collaborators.js';
import { dayOf, daysBetween } from '../days.js';
import { toMils } from '../money/mils.js';
import { ownsProject } from '../records/owner.js';
import { isDone, isPaid, TASK_TYPES } from '../tasks.js';

const NIGHT_ENDS = 4;
const DAWN_ENDS = 7;

const dayNumber = (day) => daysBetween('1970-01-01', day);
const count = (items, test) => items.filter(test).length;
const sum = (items, pick) => items.reduce((total, item) => total + pick(item), 0);
const most = (numbers) => numbers.reduce((best, number) => Math.max(best, number), 0);
const distinctNames = (names) =>
  new Set(names.filter(Boolean).map((name) => name.toLowerCase())).size;

function toFinish({ completedAt, dueDate }) {
  const date = new Date(completedAt);
  const day = dayNumber(dayOf(date));
  return { day, hour: date.getHours(), daysEarly: dueDate ? dayNumber(dueDate) - day : 0 };
}

function taskCounts(tasks, finishes) {
  const done = tasks.filter(isDone);
  const doneOfType = (type) => [`${type}Done`, count(done, (task) => task.type === type)];
  return {
    ...Object.fromEntries(TASK_TYPES.map(doneOfType)),
    tasksDone: done.length,
    doneAtNight: count(finishes, ({ hour }) => hour < NIGHT_ENDS),
    doneAtDawn: count(finishes, ({ hour }) => hour >= NIGHT_ENDS && hour < DAWN_ENDS),
    doneEarly: count(finishes, ({ daysEarly }) => daysEarly > 0),
    doneLate: count(finishes, ({ daysEarly }) => daysEarly < 0),
    tasksWithNotes: count(tasks, (task) => task.notes),
    tasksWithPhotos: count(tasks, (task) => task.imageKeys.length > 0),
  };
}

function ownerCounts(project, tasks, finishDays) {
  const finished = tasks.length > 0 && tasks.every(isDone);
  const daysToSpare =
    finished && project.deadline && finishDays.length > 0
      ? dayNumber(project.deadline) - most(finishDays)
      : -1;
  const spent = sum(tasks.filter(isPaid), (task) => toMils(task.cost));
  const withinBudget = project.budget !== null && spent > 0 && spent <= toMils(project.budget);
  return {
    projects: 1,
    activeProjects: Number(!project.archived),
    budgets: Number(project.budget !== null),
    finishedProjects: Number(finished),
    finishedEarly: Number(daysToSpare >= 7),
    finishedLastMinute: Number(daysToSpare === 0 || daysToSpare === 1),
    finishedAndArchived: Number(finished && project.archived),
    finishedWithinBudget: Number(finished && withinBudget),
  };
}

/**
 * What one project adds to a user's figures. A task is theirs if it is assigned to them, or is
 * unassigned in a project that they own.
 */
export function tallyProject(project, tasks, userId) {
  const owned = ownsProject(project, userId);
  const mine = tasks.filter((task) => {
    const assigneeId = assigneeIdOf(task, project);
    return assigneeId ? assigneeId === userId : owned;
  });
  const finishesOf = (some) =>
    some.filter((task) => isDone(task) && task.completedAt).map(toFinish);
  const finishes = finishesOf(mine);
  const allFinishes = mine.length === tasks.length ? finishes : finishesOf(tasks);
  const daysOf = (some) => some.map(({ day }) => day);
  return {
    counts: {
      ...taskCounts(mine, finishes),
      ...(owned && ownerCounts(project, tasks, daysOf(allFinishes))),
      sharedProjects: Number(!owned || project.collaboratorIds.length > 0),
    },
    finishDays: daysOf(finishes),
    series: owned ? project.series : null,
    tasks: mine.length,
    pieces: distinctNames(mine.map((task) => task.piece)),
    ordered: count(mine, (task) => task.status === 'ordered'),
  };
}

function paceFigures(days) {
  const doneOn = new Map();
  for (const day of days) doneOn.set(day, (doneOn.get(day) ?? 0) + 1);
  const streakTo = new Map();
  for (const day of [...doneOn.keys()].sort((a, b) => a - b)) {
    streakTo.set(day, (streakTo.get(day - 1) ?? 0) + 1);
  }
  return {
    mostDoneInADay: most([...doneOn.values()]),
    longestStreak: most([...streakTo.values()]),
  };
}

/** The numbers that achievements are measured by. One that is missing is 0. */
export function figuresFrom({ tallies, references, eventPlans, met }) {
  const totals = {};
  for (const { counts } of tallies) {
    for (const name in counts) totals[name] = (totals[name] ?? 0) + counts[name];
  }
  const going = eventPlans.filter((plan) => plan.going);
  return {
    ...totals,
    ...paceFigures(tallies.flatMap((tally) => tally.finishDays)),
    typesDone: count(TASK_TYPES, (type) => totals[`${type}Done`] > 0),
    series: distinctNames(tallies.map((tally) => tally.series)),
    mostTasksInAProject: most(tallies.map((tally) => tally.tasks)),
    mostPiecesInAProject: most(tallies.map((tally) => tally.pieces)),
    mostOrderedInAProject: most(tallies.map((tally) => tally.ordered)),
    references: references.length,
    referenceCategories: distinctNames(references.map((reference) => reference.category)),
    eventsGoing: going.length,
    mostCostumesAtAnEvent: most(going.map((plan) => plan.projectIds.length)),
    peopleMet: new Set(met.map((one) => one.shareSlug)).size,
  };
}
