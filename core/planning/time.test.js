import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dateOf, dayOf, daysBetween, shiftDay } from '../days.js';
import { withStatus } from '../tasks.js';
import { dueNext, isOverdue, reminderAfterDueChange } from './due.js';
import { encouragementFor } from './encouragement.js';
import { sorted, TASK_ORDERS } from './order.js';
import { paceOf } from './pace.js';
import { aBuild, anyBuilds, doneOn, SEEDED, TODAY } from './testing/builds.js';

const inDays = (days) => shiftDay(TODAY, days);

for (const zone of ['America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago']) {
  test(`a day is the same day in ${zone}, across clock changes`, () => {
    process.env.TZ = zone;
    const holds = fc.property(fc.integer({ min: -800, max: 800 }), (days) => {
      assert.equal(daysBetween(TODAY, inDays(days)), days);
      assert.equal(dayOf(dateOf(inDays(days))), inDays(days));
    });
    fc.assert(holds, SEEDED);
  });
}

test('finishing a task stamps it once, and reopening it clears the stamp', () => {
  const done = withStatus({}, 'done', new Date('2027-01-06T10:00:00Z'));
  assert.equal(done.completedAt, '2027-01-06T10:00:00.000Z');
  assert.equal(withStatus(done, 'done', new Date()).completedAt, done.completedAt);
  assert.equal(withStatus(done, 'ordered', new Date()).completedAt, null);
});

test('a project is overdue from the day after its deadline, unless archived', () => {
  const overdue = (fields) => isOverdue(aBuild(fields).project, TODAY);
  assert.equal(overdue({ deadline: TODAY }), false);
  assert.equal(overdue({ deadline: inDays(-1) }), true);
  assert.equal(overdue({ deadline: inDays(-1), archived: true }), false);
});

test('a first due date turns the reminder on, and moving it keeps the choice', () => {
  const after = (dueDate, reminderMinutesBefore, next) =>
    reminderAfterDueChange({ dueDate, reminderMinutesBefore }, next);
  assert.equal(after(null, null, TODAY), 0);
  assert.equal(after(TODAY, 1440, inDays(1)), 1440);
  assert.equal(after(TODAY, null, inDays(1)), null);
  assert.equal(after(TODAY, 60, null), null);
});

test('due next is the five soonest open tasks of all the builds', () => {
  const soonest = fc.property(anyBuilds, (builds) => {
    const open = builds
      .flatMap(({ tasks }) => tasks)
      .filter((t) => t.dueDate && t.status !== 'done');
    assert.deepEqual(dueNext(builds), sorted(open, TASK_ORDERS.due).slice(0, 5));
  });
  fc.assert(soonest, SEEDED);
});

test('pace compares what the deadline needs with the last two weeks', () => {
  const pace = (fields, ...done) => paceOf(aBuild(fields, [{}, {}, {}, {}, ...done]), TODAY);
  const deadline = inDays(28);
  const lately = [doneOn(inDays(-1)), doneOn(inDays(-13))];
  assert.deepEqual(pace({ deadline }, ...lately), {
    open: 4,
    isLastWeek: false,
    neededPerWeek: 1,
    recentPerWeek: 1,
    verdict: 'onTrack',
  });
  assert.equal(pace({ deadline }, lately[0], doneOn(inDays(-14))).verdict, 'behind');
  assert.equal(pace({ deadline: inDays(27) }, ...lately).neededPerWeek, 2);
  assert.equal(pace({ deadline: TODAY }).isLastWeek, true);
  assert.equal(pace({ deadline: inDays(-1) }), null);
  assert.equal(pace({}), null);
});

test('tasks that arrive already done do not count as speed', () => {
  const { completedAt } = doneOn(TODAY);
  const imported = doneOn(TODAY, { createdAt: completedAt });
  const build = aBuild({ deadline: inDays(28), createdAt: completedAt }, [{}, imported]);
  assert.equal(paceOf(build, TODAY).verdict, 'tooEarly');
});

test('the mascot speaks to the state of the builds', () => {
  const old = doneOn(inDays(-30));
  const cases = {
    justFinished: [aBuild({}, [{ dueDate: inDays(-1) }]), aBuild({}, [doneOn(TODAY)])],
    taskLate: [aBuild({}, [{ dueDate: inDays(-1) }])],
    taskToday: [aBuild({}, [{ dueDate: TODAY }])],
    noTasks: [aBuild()],
    finalWeek: [aBuild({ deadline: inDays(7) }, [{}])],
    pastDeadline: [aBuild({ deadline: inDays(-1) }, [{}])],
    movedToday: [aBuild({}, [{}, doneOn(TODAY)])],
    overBudget: [aBuild({ budget: '1' }, [{ status: 'ordered', cost: '2' }])],
    halfway: [aBuild({}, [{}, old])],
    keepGoing: [aBuild({}, [{}])],
    allFinished: [aBuild({}, [old])],
  };
  for (const [line, builds] of Object.entries(cases)) {
    assert.equal(encouragementFor(builds, TODAY).line, line);
  }
});
