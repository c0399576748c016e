import { keyOf, kindOfKey } from './format.js';

const isLive = (entry) => Boolean(entry) && !entry.deleted;
const everything = (members) => members;
const liveRecords = (entries) => entries.filter(isLive).map((entry) => entry.record);

/** Values in named groups. What is worked out from a group is kept until the group changes. */
function createGroups() {
  const groups = new Map();
  function group(name) {
    if (!groups.has(name)) groups.set(name, { members: new Map(), cache: new Map() });
    return groups.get(name);
  }
  return {
    forget: (name) => group(name).cache.clear(),
    put(name, key, value) {
      const { members, cache } = group(name);
      const before = members.get(key);
      if (value) members.set(key, value);
      else members.delete(key);
      if (cache.size === 0) return;
      // Sending a record changes its entry and not the record, so no screen need redraw.
      const isSameRecord = value?.record && before?.record === value.record;
      if (isSameRecord && before.deleted === value.deleted) cache.delete(everything);
      else cache.clear();
    },
    read(name, pick) {
      const { members, cache } = group(name);
      if (!cache.has(pick)) cache.set(pick, pick([...members.values()]));
      return cache.get(pick);
    },
  };
}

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
