import { keyOf } from '../stash/format.js';
import { uploadsOf } from '../stash/images.js';
import { addNote, removeNote } from '../stash/notes.js';

const refusedUploads = (stash) => uploadsOf(stash.shelf()).filter(({ refusal }) => refusal);

export const countNotSaved = (stash) => stash.notes().length + refusedUploads(stash).length;

/** Everything under "Not saved": refused images first, then the notes, newest first. */
export function listNotSaved(stash) {
  const images = refusedUploads(stash).map((upload) => ({ ...upload, reason: 'image' }));
  const notes = [...stash.notes()].sort((one, other) => Date.parse(other.at) - Date.parse(one.at));
  return [...images, ...notes];
}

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
  const shelf = stash.shelf();
  for (const { id } of notes) removeNote(shelf, id);
  shelf.commit();
  return {
    undo() {
      for (const note of notes) addNote(shelf, note);
      shelf.commit();
    },
  };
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
  const project =
    note.kind === 'task' && !note.deleted && projectEntry(stash, note.record.projectId);
  const revived = project?.deleted ? [toEdit({ ...project, deleted: false })] : [];
  return { notes: [note], edits: [...revived, toEdit(note)] };
}

/** Saves a note's version as a new edit: a project with its refused tasks, a task with its project. */
export function restoreNote(stash, note, newId) {
  const isProject = note.kind === 'project' && !note.deleted;
  const { notes, edits } = isProject
    ? restoreProject(stash, note, newId)
    : restoreRecord(stash, note);
  const steps = [stash.save(edits), dismissNotes(stash, notes)];
  return { undo: () => steps.forEach((step) => step.undo()) };
}

/** A guest's intact tasks whose project this note set aside. An account pulls its project again. */
export function strandedTasks(stash, note) {
  const [, projectId] = note.id.match(/^damaged\/project\/([^/]+)/) ?? [];
  if (!projectId || stash.ownerId() || projectEntry(stash, projectId)) return [];
  return stash.hiddenTasks().filter((task) => task.projectId === projectId);
}

/** Shows stranded tasks again, in a stand-in project with the lost one's id. The note stays. */
export function recoverTasks(stash, note, standIn) {
  const [{ projectId }] = strandedTasks(stash, note);
  const currency = note.text.match(/"currency":"([A-Z]{3})"/)?.[1] ?? standIn.currency;
  stash.save([{ kind: 'project', record: { ...standIn, id: projectId, currency } }]);
}
