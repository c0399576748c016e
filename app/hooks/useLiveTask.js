import { useReadOnlyReason } from './useReadOnlyReason';
import { useStash } from './useStash';

/** The latest version of a listed task, with its project. A row redraws without its list. */
export function useLiveTask(listed) {
  const task = useStash((stash) => stash.get('task', listed.id)) ?? listed;
  const project = useStash((stash) => stash.get('project', task.projectId));
  return { task, project, readOnly: Boolean(useReadOnlyReason(task.projectId)) };
}
