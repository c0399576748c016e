import { keyOf, kindOfKey } from './format.js';

const isLive = (entry) => Boolean(entry) && !entry.deleted;
const liveRecords = (entries) => entries.filter(isLive).map((entry) => entry.record);

/** Values in named groups. What is worked out from a group is kept until the group changes. */
function createGroups() {
  const groups = new Map();
  function group(name) {
    if (!groups.has(name)) groups.set(name, { members: new Map(), cache: new Map() });
    return groups.get(name);
  }
  function forget(name) {
    const { cache } = group(name);
    if (cache.size > 0) cache.clear();
  }
  return {
    forget,
    put(name, key, value) {
      if (value) group(name).members.set(key, value);
      else group(name).members.delete(key);
      forget(name);
    },
    read(name, pick) {
      const { members, cache } = group(name);
      if (!cache.has(pick)) cache.set(pick, pick([...members.values()]));
      return cache.get(pick);
    },
  };
}

const everything = (members) => members;
const NO_TASKS = Object.freeze([]);

/** The lists that screens read. A task shows only while its project does. */
export function createViews(values) {
  const byKind = createGroups();
  const byProject = createGroups();
  const unsent = new Map();

  const hasProject = (projectId) => isLive(values.get(keyOf('project', projectId)));
  const shownTasks = (entries) => liveRecords(entries).filter((task) => hasProject(task.projectId));

  function update(key, before, after) {
    const kind = kindOfKey(key);
    if (after?.unsent) unsent.set(key, after);
    else unsent.delete(key);
    byKind.put(kind, key, after);
    if (kind === 'project' && isLive(before) !== isLive(after)) byKind.forget('task');
    if (kind === 'task') {
      const left = before && before.record.projectId !== after?.record.projectId;
      if (left) byProject.put(before.record.projectId, key, undefined);
      if (after) byProject.put(after.record.projectId, key, after);
    }
  }

  return {
    update,
    /** The queue: every entry that the server has not acknowledged, by key. */
    unsent,
    all: (kind) => byKind.read(kind, everything),
    list: (kind) => byKind.read(kind, kind === 'task' ? shownTasks : liveRecords),
    tasksOf: (projectId) =>
      hasProject(projectId) ? byProject.read(projectId, liveRecords) : NO_TASKS,
    hiddenTasks: () =>
      byKind.read('task', liveRecords).filter((task) => !hasProject(task.projectId)),
    get(kind, id) {
      const entry = values.get(keyOf(kind, id));
      if (!isLive(entry)) return undefined;
      return kind !== 'task' || hasProject(entry.record.projectId) ? entry.record : undefined;
    },
  };
}
