import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { memberIdsOf, teammatesSchema } from '../../core/collaborators';
import { remember } from '../../core/remember';
import { api } from '../store/api';
import { queryClient } from '../store/queryClient';
import { useSession } from '../store/session';

const NOBODY = [];
const byId = remember((people) => new Map(people.map((person) => [person.id, person])));

const teammatesQuery = {
  queryKey: ['people', 'collaborators'],
  queryFn: async () => teammatesSchema.parse(await api.get('/collaborators')),
};

/**
 * The people who share a project with the user. `personOf(id)` is undefined across a block, and
 * until a name has been seen. With `enabled: false`, only what is already known is read.
 */
export function useTeammates({ enabled = true } = {}) {
  const me = useSession((session) => session.user);
  const query = useQuery({ ...teammatesQuery, enabled: enabled && Boolean(me) });
  const people = byId(query.data?.people ?? NOBODY);
  const personOf = (id) => (id === me?.id ? me : people.get(id));
  const membersOf = (project) => memberIdsOf(project).map((id) => ({ id, person: personOf(id) }));
  return { query, myId: me?.id, personOf, membersOf };
}

const watchAnswers = (listener) => queryClient.getQueryCache().subscribe(listener);

/** Every task row asks, so this reads the last answer without the cost of a query's observer. */
export const useIsLockedByOwner = (projectId) =>
  useSyncExternalStore(watchAnswers, () =>
    Boolean(queryClient.getQueryData(teammatesQuery.queryKey)?.lockedIds.includes(projectId))
  );
