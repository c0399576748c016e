import { remember } from '../remember.js';
import { isDone } from '../tasks.js';
import { fold } from './fold.js';

const foldAll = (...texts) => fold(texts.filter(Boolean).join('\n'));
const buildName = remember(({ character, series }) => foldAll(character, series));
const taskName = remember(({ title, piece }) => foldAll(title, piece));
const taskNotes = remember(({ notes }) => fold(notes));

const wordsOf = (query) => fold(query).split(/\s+/).filter(Boolean);

export function searchBuilds(builds, query) {
  const words = wordsOf(query);
  return builds.filter(({ project }) => words.every((w) => buildName(project).includes(w)));
}

/**
 * Tasks that hold every word in their name, piece or notes. A word may name the project instead,
 * as in "frieren wig". Matches by name come first, and open tasks before finished or archived ones.
 */
export function searchTasks(builds, query) {
  const words = wordsOf(query);
  const ranks = [[], [], [], []];
  for (const { project, tasks } of builds) {
    const notInProject = words.filter((word) => !buildName(project).includes(word));
    const wanted = notInProject.length > 0 ? notInProject : words;
    if (wanted.length === 0) continue;
    for (const task of tasks) {
      const notInName = wanted.filter((word) => !taskName(task).includes(word));
      if (!notInName.every((word) => taskNotes(task).includes(word))) continue;
      const isPast = project.archived || isDone(task);
      ranks[(notInName.length > 0 ? 2 : 0) + Number(isPast)].push(task);
    }
  }
  return ranks.flat();
}

const WORDS_BEFORE = 3;

/** The part of the notes that explains a match, when the name does not. */
export function matchInNotes(task, query) {
  const word = wordsOf(query).find(
    (wanted) => !taskName(task).includes(wanted) && taskNotes(task).includes(wanted)
  );
  if (!word) return null;
  const noteWords = task.notes.split(/\s+/);
  const start = noteWords.findIndex((text) => fold(text).includes(word)) - WORDS_BEFORE;
  return start > 0 ? `…${noteWords.slice(start).join(' ')}` : noteWords.join(' ');
}
