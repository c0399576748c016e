import { readOnlyReason } from '../store/builds';
import { useLimits } from './useLimits';
import { useStash } from './useStash';

/** "archived", "locked" or null, kept current as the project or the plan changes. */
export function useReadOnlyReason(projectId) {
  useLimits();
  return useStash((stash) => {
    const project = stash.get('project', projectId);
    return project ? readOnlyReason(project) : null;
  });
}
