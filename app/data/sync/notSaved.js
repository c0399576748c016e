import { keyOf } from '../stash/format.js';
import { removeNote } from '../stash/notes.js';

const projectEntry = (stash, id) => stash.shelf().get(keyOf('project', id));

/** Whether saving a note's version again has somewhere to go. */
export function canRestore(stash, note) {
  if (note.reason !== 'replaced' && note.reason !== 'refused') return false;
  if (note.kind !== 'task') return note.code !== 'owner_only' && note.code !== 'no_access';
  const project = projectEntry(stash, note.record.projectId);
  if (!project || note.code === 'owner_only') return false;
  return !project.deleted || project.record.ownerId === stash.ownerId();
}

export function dismissNotes(stash, notes) {
  for (const { id } of notes) removeNote(stash.shelf(), id);
  stash.shelf().commit();
}

// Without its old stamp, it counts as an edit of the version that is there now.
const toEdit = ({ kind, record, deleted }, changes) => ({
  kind,
  deleted,
  record: { ...record, ...changes, updatedAt: undefined },
});

function restoreProject(stash, note, newId) {
  const tasks = stash
    .notes()
    .filter((other) => other.kind === 'task' && other.reason === 'refused')
    .filter(({ record }) => record.projectId === note.record.id);
  // Its id is taken by someone else's project, so it goes back as a copy.
  const isCopy = note.code === 'not_yours';
  const idOf = (record) => (isCopy ? newId() : record.id);
  const projectId = idOf(note.record);
  const edits = [
    toEdit(note, { id: projectId }),
    ...tasks.map((task) => toEdit(task, { id: idOf(task.record), projectId })),
  ];
  return { notes: [note, ...tasks], edits };
}

function restoreRecord(stash, note) {
  const project = note.kind === 'task' && !note.deleted && projectEntry(stash, note.record.projectId);
  const revived = project?.deleted ? [toEdit({ ...project, deleted: false })] : [];
  return { notes: [note], edits: [...revived, toEdit(note)] };
}

/** Saves a note's version as a new edit: a project with its refused tasks, a task with its project. */
export function restoreNote(stash, note, newId) {
  const isProject = note.kind === 'project' && !note.deleted;
  const { notes, edits } = isProject ? restoreProject(stash, note, newId) : restoreRecord(stash, note);
  const { undo } = stash.save(edits);
  dismissNotes(stash, notes);
  return { undo };
}
