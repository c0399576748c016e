import { KINDS } from '../../../../core/records/kinds.js';
import { keyOf } from '../../stash/format.js';

const EVENT = { startDate: '2099-05-01', endDate: '2099-05-02', venue: 'Hall', city: 'Leeds' };

// Every edit writes a mark of its own into its record, so that it can be traced afterwards.
const MARKED = {
  project: (mark, chance) => ({ character: mark, currency: 'USD', archived: chance.of(0.15) }),
  task: (mark) => ({ title: mark }),
  reference: (mark) => ({ category: 'prop', storageKey: mark, bytes: 1 }),
  eventPlan: (mark, chance) => ({ going: chance.of(0.8), event: { ...EVENT, name: mark } }),
  achievement: () => ({ unlockedAt: '2027-01-01T00:00:00.000Z' }),
  met: (mark) => ({ shareSlug: 'someone', metAt: '2027-01-01T00:00:00.000Z', note: mark }),
};

export const markOf = ({ record, deleted }) =>
  deleted ? 'deleted' : (JSON.stringify(record).match(/mark-[\w-]+/)?.[0] ?? 'unmarked');

function idFor(kind, chance) {
  if (kind === 'achievement') return `badge_${chance.below(3)}`;
  // Devices name an event's plan alike, so they can both create it.
  if (kind === 'eventPlan') return `00000000-0000-4000-8000-00000000000${chance.below(8)}`;
  return chance.id();
}

/** Creates, changes, moves, deletes or restores a record. Returns what was done, to trace it. */
export function makeEdit(device, chance) {
  const { stash } = device;
  const kind = chance.pick([...KINDS, 'project', 'task', 'task', 'task', 'task', 'task', 'task']);
  const project = chance.pick(stash.list('project'));
  if (kind === 'task' && !project) return null;
  const existing = chance.of(0.75) && chance.pick(stash.shelf().views.all(kind))?.record;
  const record = {
    id: idFor(kind, chance),
    ...existing,
    ...MARKED[kind](`mark-${chance.id()}`, chance),
  };
  if (kind === 'task' && (!existing || chance.of(0.1))) record.projectId = project.id;

  const key = keyOf(kind, record.id);
  const before = stash.shelf().get(key);
  const deleted = Boolean(existing) && kind !== 'achievement' && chance.of(0.12);
  stash.save([{ kind, record, deleted }]);
  return { device, kind, key, mark: markOf({ record, deleted }), madeOn: before && markOf(before) };
}
