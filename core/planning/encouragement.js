import { dayOf, daysBetween } from '../days.js';
import { summarize } from '../progress.js';
import { remember } from '../remember.js';
import { purseOf } from './budget.js';
import { dueNext } from './due.js';

const CELEBRATION_DAYS = 2;
const FINAL_DAYS = 7;

const lastFinishedAt = remember((tasks) =>
  tasks.reduce((last, { completedAt }) => (completedAt > last ? completedAt : last), '')
);

function daysSinceProgress({ tasks }, today) {
  const last = lastFinishedAt(tasks);
  return last ? daysBetween(dayOf(new Date(last)), today) : Infinity;
}

const daysLeft = ({ project }, today) =>
  project.deadline ? daysBetween(today, project.deadline) : Infinity;
const isFinished = ({ tasks }) => summarize(tasks).finished;

const aboutBuild = (line, mood, applies) => (builds, today) => {
  const build = builds.find((candidate) => applies(candidate, today));
  if (!build) return null;
  const { total, done, percent } = summarize(build.tasks);
  return { line, mood, character: build.project.character, count: total - done, percent };
};

function aboutNextTask(builds, today) {
  const [task] = dueNext(builds);
  if (!task || task.dueDate > today) return null;
  const count = daysBetween(task.dueDate, today);
  return {
    line: count > 0 ? 'taskLate' : 'taskToday',
    mood: 'determined',
    task: task.title,
    count,
  };
}

// The first that applies is said.
const REMARKS = [
  aboutBuild(
    'justFinished',
    'cheering',
    (build, today) => isFinished(build) && daysSinceProgress(build, today) <= CELEBRATION_DAYS
  ),
  aboutNextTask,
  aboutBuild('noTasks', 'curious', ({ tasks }) => tasks.length === 0),
  aboutBuild('finalWeek', 'determined', (build, today) => {
    const days = daysLeft(build, today);
    return !isFinished(build) && days >= 0 && days <= FINAL_DAYS;
  }),
  aboutBuild('pastDeadline', 'curious', (b, today) => !isFinished(b) && daysLeft(b, today) < 0),
  aboutBuild('movedToday', 'cheering', (build, today) => daysSinceProgress(build, today) === 0),
  aboutBuild('overBudget', 'curious', (build) => !isFinished(build) && purseOf([build]).overBy > 0),
  aboutBuild('halfway', 'happy', (b) => !isFinished(b) && summarize(b.tasks).percent >= 50),
  aboutBuild('keepGoing', 'happy', (build) => !isFinished(build)),
];

/** What the mascot says about the active builds: `{ line, mood }` and the facts for that line. */
export function encouragementFor(builds, today) {
  for (const remark of REMARKS) {
    const said = remark(builds, today);
    if (said) return said;
  }
  return { line: 'allFinished', mood: 'cheering' };
}
