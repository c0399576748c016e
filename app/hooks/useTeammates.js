import { useQuery } from '@tanstack/react-query';
import { memberIdsOf } from '../../core/collaborators';
import { peopleSchema } from '../../core/friends/schemas';
import { remember } from '../../core/remember';
import { api } from '../store/api';
import { useSession } from '../store/session';

const NOBODY = [];
const byId = remember((people) => new Map(people.map((person) => [person.id, person])));

const teammatesQuery = {
  queryKey: ['people', 'collaborators'],
  queryFn: async () => peopleSchema.parse(await api.get('/collaborators')).people,
};

/**
 * The people who share a project with the user. `personOf(id)` is undefined across a block, and
 * until a name has been seen. With `enabled: false`, only what is already known is read.
 */
export function useTeammates({ enabled = true } = {}) {
  const me = useSession((session) => session.user);
  const query = useQuery({ ...teammatesQuery, enabled: enabled && Boolean(me) });
  const people = byId(query.data ?? NOBODY);
  const personOf = (id) => (id === me?.id ? me : people.get(id));
  const membersOf = (project) => memberIdsOf(project).map((id) => ({ id, person: personOf(id) }));
  return { query, myId: me?.id, personOf, membersOf };
}
