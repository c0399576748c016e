import { useMemo } from 'react';
import { summarize } from '../../core/progress';
import { useSession } from '../store/session';
import { useStash } from './useStash';

/** The projects that the user may show, newest first. Those shared with them are not theirs. */
export function useOwnProjects() {
  const userId = useSession((session) => session.user?.id);
  const projects = useStash((stash) => stash.list('project'));
  return useMemo(
    () =>
      projects
        .filter(({ ownerId }) => !ownerId || ownerId === userId)
        .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [projects, userId]
  );
}

/** These projects as a profile shows them, from the device's own records. */
export function useShowcase(projectIds) {
  const projects = useOwnProjects();
  const shown = projectIds.flatMap((id) => projects.find((project) => project.id === id) ?? []);
  // As one string, so that an edit redraws the profile only when a percentage moves.
  const percents = useStash((stash) =>
    shown.map(({ id }) => summarize(stash.tasksOf(id)).percent).join()
  ).split(',');
  return shown.map((project, index) => ({ ...project, percent: Number(percents[index]) }));
}
