import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { toAmount } from '../../money/mils.js';
import { projectSchema, taskSchema } from '../../records/schemas.js';
import { TASK_STATUSES, TASK_TYPES } from '../../tasks.js';

export const TODAY = '2027-01-06';
export const SEEDED = { seed: 7, numRuns: 150 };

const LONG_AGO = Date.parse('2026-11-01T12:00:00Z');
let made = 0;
const stamps = () => {
  const stamp = new Date(LONG_AGO + (made += 1)).toISOString();
  return { id: randomUUID(), createdAt: stamp, updatedAt: stamp };
};

export function aBuild(fields = {}, tasks = []) {
  const project = projectSchema.parse({
    ...stamps(),
    character: 'Moon Archer',
    currency: 'USD',
    ...fields,
  });
  const toTask = (task) =>
    taskSchema.parse({ ...stamps(), projectId: project.id, title: 'Task', ...task });
  return { project, tasks: tasks.map(toTask) };
}

export const doneOn = (day, fields) => ({
  status: 'done',
  completedAt: new Date(`${day}T12:00:00`).toISOString(),
  ...fields,
});

export const titlesOf = (tasks) => tasks.map(({ title }) => title);

const anyAmount = fc.nat(99_999_999).map((cents) => toAmount(cents * 10, 'USD'));
const anyTask = fc.record({
  type: fc.constantFrom(...TASK_TYPES),
  status: fc.constantFrom(...TASK_STATUSES),
  cost: fc.oneof(fc.constant('0'), anyAmount),
  piece: fc.constantFrom(null, '', 'Wig', 'WIG', 'Épée', 'epee', '__proto__'),
  dueDate: fc.constantFrom(null, '2027-01-01', TODAY, '2027-02-14'),
});

export const anyBuild = fc
  .tuple(fc.option(anyAmount), fc.array(anyTask, { maxLength: 30 }))
  .map(([budget, tasks]) => aBuild({ budget }, tasks));
export const anyBuilds = fc.array(anyBuild, { minLength: 1, maxLength: 4 });
