import { readOnlyReason } from '../store/builds';
import { useLimits } from './useLimits';
import { useStash } from './useStash';
import { useIsLockedByOwner } from './useTeammates';

/** "archived", "locked", "lockedByOwner" or null, kept current as the project or the plan changes. */
export function useReadOnlyReason(projectId) {
  useLimits();
  const isLockedByOwner = useIsLockedByOwner(projectId);
  const reason = useStash((stash) => {
    const project = stash.get('project', projectId);
    return project ? readOnlyReason(project) : null;
  });
  return reason ?? (isLockedByOwner ? 'lockedByOwner' : null);
}
