import { achievementByCode } from '../achievements/catalog.js';
import { withoutPrices } from '../lists/readTaskLine.js';
import { defineMessages } from '../messages.js';
import { isDone } from '../tasks.js';

// Built only from names and titles, less any prices typed into them.
const say = defineMessages('news', {
  project_created: 'Started {{project}}',
  task_done: 'Finished “{{title}}” for {{project}}',
  untitled_done: 'Finished a task for {{project}}',
  project_finished: 'Finished every task for {{project}}!',
  achievement: 'Unlocked {{title}}',
  event_going: 'Is going to {{name}}',
  shared: 'Is working on {{project}}: {{done}} of {{total}} done',
  planning: 'Is planning {{project}}',
  withSeries: '{{character}} ({{series}})',
  unnamed: 'a build',
  someoneElses: 'a friend’s build',
});

// Long enough for a convention weekend with no signal.
const FRESH_MS = 4 * 24 * 60 * 60 * 1000;
export const MAX_OF_A_KIND_AT_ONCE = 3;

// Bare numbers stay in names, as in "Evangelion: 3.0".
const characterOf = ({ character, currency }) =>
  withoutPrices(character, { currency }) || say('unnamed');

function nameOf(project) {
  const character = characterOf(project);
  const series = withoutPrices(project.series ?? '', { currency: project.currency });
  return series ? say('withSeries', { character, series }) : character;
}

// For each kind of record: what it can announce, whether that is so now, and since when.
const CLAIMS = {
  project: { kind: 'project_created', holds: () => true, since: (project) => project.createdAt },
  task: { kind: 'task_done', holds: isDone, since: (task) => task.completedAt },
  eventPlan: { kind: 'event_going', holds: (plan) => plan.going, since: (plan) => plan.updatedAt },
  achievement: {
    kind: 'achievement',
    holds: ({ id }) => Boolean(achievementByCode(id)),
    since: (achievement) => achievement.unlockedAt,
  },
};

/** The claims that these written records made (`holds`) or took back. */
export function turnsIn(changes) {
  return changes.flatMap(({ kind, before, after, deleted }) => {
    const claim = CLAIMS[kind];
    if (!claim) return [];
    const holds = !deleted && claim.holds(after);
    if (holds === Boolean(before && claim.holds(before))) return [];
    const at = Date.parse(claim.since(after) ?? after.updatedAt);
    return [{ kind: claim.kind, record: after, holds, at, isNewRecord: !before }];
  });
}

function isStale({ kind, record, at }, now) {
  if (kind === 'project_created' && record.archived) return true;
  const eventEnd = kind === 'event_going' ? Date.parse(record.event.endDate) : Infinity;
  return now - Math.min(at, eventEnd) > FRESH_MS;
}

/** What friends should hear of. Old work is left out, and so is a pile that arrives ready-made. */
export function newsAmong(turns, now) {
  const fresh = turns.filter((turn) => turn.holds && !isStale(turn, now));
  return Object.values(CLAIMS).flatMap(({ kind }) => {
    const ofKind = fresh.filter((turn) => turn.kind === kind);
    const isImport = ofKind.filter((turn) => turn.isNewRecord).length > MAX_OF_A_KIND_AT_ONCE;
    return ofKind
      .filter((turn) => !(isImport && turn.isNewRecord))
      .sort((a, b) => a.at - b.at)
      .slice(-MAX_OF_A_KIND_AT_ONCE);
  });
}

/** `project` is a task's project, which is named only if it is the actor's own. */
export function textOf({ kind, record }, project, actorId) {
  if (kind === 'achievement') return say(kind, { title: achievementByCode(record.id).title });
  if (kind === 'event_going') return say(kind, { name: record.event.name });
  if (kind !== 'task_done') return say(kind, { project: nameOf(record) });
  const title = withoutPrices(record.title, {
    currency: project?.currency ?? 'USD',
    bareToo: true,
  });
  const name = project?.ownerId === actorId ? characterOf(project) : say('someoneElses');
  return say(title ? kind : 'untitled_done', { title, project: name });
}

/** "Share to feed", for a project with this `summarize` result. */
export function shareOf(project, { done, total, percent, finished }) {
  const kind = finished ? 'project_finished' : 'project_created';
  const unfinished = total > 0 ? 'shared' : 'planning';
  const text = say(finished ? kind : unfinished, { project: nameOf(project), done, total });
  return { kind, text, percent };
}
