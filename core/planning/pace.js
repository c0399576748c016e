import { dayOf, daysBetween, dateOf, shiftDay } from '../days.js';
import { summarize } from '../progress.js';

const RECENT_DAYS = 14;
const WEEK = 7;

// A task that arrived already done, from a list or the stash, says nothing about speed.
function wasWorkedOnSince(task, since) {
  const finished = Date.parse(task.completedAt);
  return finished >= since && !(finished <= Date.parse(task.createdAt));
}

/**
 * What the deadline asks for, and whether the recent rate is enough: `verdict` is `onTrack`,
 * `behind`, or `tooEarly` for a new project with nothing finished. Null when there is no race.
 */
export function paceOf({ project, tasks }, today) {
  const { total, done } = summarize(tasks);
  const open = total - done;
  if (!project.deadline || project.deadline < today || open === 0) return null;

  const daysLeft = Math.max(daysBetween(today, project.deadline), 1);
  const age = project.createdAt ? daysBetween(dayOf(new Date(project.createdAt)), today) : Infinity;
  const window = Math.min(Math.max(age + 1, WEEK), RECENT_DAYS);
  const since = dateOf(shiftDay(today, 1 - window)).getTime();
  const recent = tasks.filter((task) => wasWorkedOnSince(task, since)).length;

  const isEnough = recent * daysLeft >= open * window;
  const shortfall = recent === 0 && age < WEEK ? 'tooEarly' : 'behind';
  return {
    open,
    isLastWeek: daysLeft < WEEK,
    neededPerWeek: Math.ceil((open * WEEK) / daysLeft),
    recentPerWeek: Math.round((recent * WEEK * 10) / window) / 10,
    verdict: isEnough ? 'onTrack' : shortfall,
  };
}

export const isDueAfterDeadline = (task, project) =>
  Boolean(task.dueDate && project.deadline) && task.dueDate > project.deadline;
