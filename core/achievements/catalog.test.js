import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { projectSchema, REFERENCE_CATEGORIES, taskSchema } from '../records/schemas.js';
import { TASK_TYPES } from '../tasks.js';
import { ACHIEVEMENTS, earnedWith } from './catalog.js';
import { figuresFrom, tallyProject } from './figures.js';

// Far from UTC, so that a rule which forgot local time would fail.
process.env.TZ = 'Pacific/Auckland';

const ME = randomUUID();
const FRIEND = randomUUID();
const updatedAt = '2027-01-01T00:00:00Z';

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const done = (fields, day = 10, hour = 12) => ({
  status: 'done',
  completedAt: new Date(2027, 1, day, hour, 30).toISOString(),
  ...fields,
});
const build = (tasks, fields) => ({ builds: [{ tasks, ...fields }] });
const builds = (length, make = () => ({})) => ({ builds: times(length, make) });

function earnedCodes({ builds = [], references = [], eventPlans = [], met = [] }) {
  const tallies = builds.map(({ tasks = [], ...fields }) => {
    const basics = { id: randomUUID(), ownerId: ME, character: 'Sea Witch', currency: 'USD' };
    const project = projectSchema.parse({ ...basics, updatedAt, ...fields });
    const toTask = (task) =>
      taskSchema.parse({
        id: randomUUID(),
        projectId: project.id,
        title: 'Hem',
        updatedAt,
        ...task,
      });
    return tallyProject(project, tasks.map(toTask), ME);
  });
  return earnedWith(figuresFrom({ tallies, references, eventPlans, met })).map(({ code }) => code);
}

const counting = (goal, make) => [make(goal), make(goal - 1)];
const tasksLike = (goal, make) => counting(goal, (n) => build(times(n, make)));
const finishing = (goal, type) => tasksLike(goal, () => done({ type }));
const finishedBuilds = (goal) => counting(goal, (n) => builds(n, () => ({ tasks: [done()] })));
const streak = (goal) => [
  build(times(goal, (index) => done({}, 27 + index))),
  build(times(goal, (index) => done({}, index === 0 ? 26 : 27 + index))),
];
const either = (make, earning, missing) => [make(earning), make(missing)];
const scans = (goal) =>
  counting(goal, (n) => ({ met: times(n * 2, (i) => ({ shareSlug: `slug${i % n}` })) }));
const finishedAt = (hour) => build([done({}, 10, hour)]);
const finishedFor = (deadline) => build([done({}, 1), done({}, 10)], { deadline });

// For each achievement: what earns it, and the nearest thing that does not.
const CASES = {
  first_stitch: [build([done()]), build([{ status: 'in_progress' }])],
  training_arc: finishing(10),
  power_level: finishing(50),
  final_form: finishing(250),
  montage: either((lastDay) => build([...times(4, () => done()), done({}, lastDay, 23)]), 10, 9),
  three_episodes: streak(3),
  weekly_serial: streak(7),
  late_night_slot: either(finishedAt, 3, 4),
  toast_dash: either(finishedAt, 6, 7),
  foresight: either(
    (dueDate) => build(times(5, () => done({ dueDate }))),
    '2027-02-11',
    '2027-02-10'
  ),
  comeback: either((dueDate) => build([done({ dueDate })]), '2027-02-09', '2027-02-10'),
  shopping_episode: finishing(10, 'buy'),
  foam_alchemist: finishing(10, 'craft'),
  red_thread: finishing(10, 'sew'),
  protagonist_hair: finishing(5, 'wig'),
  shoujo_sparkle: finishing(5, 'makeup'),
  oversized_sword: finishing(5, 'prop'),
  side_quest: finishing(10, 'other'),
  every_element: tasksLike(7, (index) => done({ type: TASK_TYPES[index] })),
  episode_one: either((ownerId) => build([], { ownerId }), ME, FRIEND),
  ensemble_cast: either(
    (archived) => builds(3, (index) => ({ archived: archived && index === 0 })),
    false,
    true
  ),
  crossover: either(
    (last) => builds(3, (index) => ({ series: ['Tidebound', 'Starfall', last][index] })),
    'Paper',
    'STARFALL'
  ),
  master_plan: tasksLike(20, () => ({})),
  combining_mecha: tasksLike(5, (index) => ({ piece: `Part ${index}` })),
  transformation: [build([done()]), build([...times(199, () => done()), {}])],
  second_season: finishedBuilds(2),
  long_runner: finishedBuilds(10),
  no_filler: either(finishedFor, '2027-02-17', '2027-02-16'),
  hotel_room_arc: either(finishedFor, '2027-02-11', '2027-02-09'),
  ending_theme: either((tasks) => build(tasks, { archived: true }), [done()], []),
  guild_treasurer: either((budget) => build([], { budget }), '100', null),
  budget_intact: either((cost) => build([done({ cost })], { budget: '19.15' }), '19.15', '19.16'),
  summoning_circle: tasksLike(3, () => ({ status: 'ordered' })),
  grimoire: tasksLike(5, () => ({ notes: 'Pre-wash it' })),
  recap_episode: tasksLike(3, () => ({ imageKeys: [randomUUID()] })),
  key_visual: counting(1, (n) => ({ references: times(n, () => ({ category: 'prop' })) })),
  character_sheet: counting(3, (n) => ({
    references: times(3, (index) => ({ category: REFERENCE_CATEGORIES[index % n] })),
  })),
  festival_episode: either((going) => ({ eventPlans: [{ going, projectIds: [] }] }), true, false),
  quick_change: counting(3, (n) => ({
    eventPlans: [{ going: true, projectIds: times(n, () => randomUUID()) }],
  })),
  fateful_encounter: scans(1),
  found_family: scans(10),
  power_of_friendship: either((collaboratorIds) => build([], { collaboratorIds }), [FRIEND], []),
};

test('there are 42 achievements, each with its own code, title and icon', () => {
  for (const field of ['code', 'title', 'icon']) {
    assert.equal(new Set(ACHIEVEMENTS.map((one) => one[field])).size, 42);
  }
  assert.deepEqual(earnedCodes({}), []);
});

for (const { code, title, rule } of ACHIEVEMENTS) {
  test(`${title}: ${rule}`, () => {
    const [earning, missing] = CASES[code];
    assert.ok(earnedCodes(earning).includes(code));
    assert.ok(!earnedCodes(missing).includes(code));
  });
}

test('a task counts for its assignee, or else for the owner of its project', () => {
  const earns = (ownerId, assigneeId, collaboratorIds = [ownerId === ME ? FRIEND : ME]) =>
    earnedCodes(build([done({ assigneeId })], { ownerId, collaboratorIds })).includes(
      'first_stitch'
    );
  assert.ok(earns(ME, FRIEND, []), 'An assignee who has left counts as nobody.');
  assert.deepEqual(
    [earns(ME, null), earns(ME, FRIEND), earns(FRIEND, ME), earns(FRIEND, null)],
    [true, false, true, false]
  );
});
