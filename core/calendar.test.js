import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { agendaFor, dotsFor, shiftMonth, weeksOf } from './calendar.js';

const ZONES = ['America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago', 'Asia/Beirut'];

test('a month is whole weeks from the first day of the week', () => {
  assert.equal(weeksOf('2027-02', 1).length, 4);
  const fromSunday = weeksOf('2027-02', 0).flat();
  assert.deepEqual([fromSunday[0], fromSunday.at(-1)], ['2027-01-31', '2027-03-06']);
  assert.equal(shiftMonth('2027-01', -1), '2026-12');
});

test('the grid skips and repeats no day, even where the clocks change at midnight', () => {
  const months = fc.integer({ min: -120, max: 120 });
  const weekStarts = fc.integer({ min: 0, max: 6 });
  const unbroken = fc.property(fc.constantFrom(...ZONES), months, weekStarts, (zone, by, start) => {
    process.env.TZ = zone;
    const month = shiftMonth('2027-01', by);
    const weeks = weeksOf(month, start);
    const days = weeks.flat().map((day) => Date.parse(day) / 86_400_000);
    assert.ok(weeks.every((week) => week.length === 7));
    assert.ok(weeks[0].includes(`${month}-01`) && weeks.flat().includes(`${month}-28`));
    assert.equal(new Date(weeks[0][0]).getUTCDay(), start);
    assert.ok(days.every((day, index) => day === days[0] + index));
  });
  fc.assert(unbroken, { seed: 1, numRuns: 500 });
});

test('a day holds its tasks, its deadlines and every day of an event that one is going to', () => {
  const active = { id: 'active', deadline: '2027-02-14' };
  const archived = { id: 'archived', deadline: '2027-02-14', archived: true };
  const tasks = [
    { projectId: 'active', dueDate: '2027-02-14' },
    { projectId: 'active', dueDate: null },
    { projectId: 'archived', dueDate: '2027-02-14' },
  ];
  const going = { going: true, event: { startDate: '2027-01-20', endDate: '2027-02-14' } };
  const agenda = agendaFor(weeksOf('2027-02', 1).flat(), {
    projects: [active, archived],
    tasks,
    eventPlans: [going, { ...going, going: false }],
  });

  const tasksDue = [tasks[0]];
  assert.deepEqual(agenda.get('2027-02-14'), {
    events: [going],
    deadlines: [active],
    tasks: tasksDue,
  });
  assert.deepEqual(agenda.get('2027-02-01').events, [going]);
  assert.deepEqual(agenda.get('2027-02-15'), { events: [], deadlines: [], tasks: [] });
});

test('each type has one dot, which is done only when all its tasks are', () => {
  const tasks = [
    { type: 'wig', status: 'done' },
    { type: 'sew', status: 'to_make' },
    { type: 'sew', status: 'done' },
  ];
  assert.deepEqual(dotsFor(tasks), [
    { type: 'sew', done: false },
    { type: 'wig', done: true },
  ]);
});
