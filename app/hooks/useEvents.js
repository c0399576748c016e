import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import {
  companySchema,
  eventPageSchema,
  eventSchema,
  invitationsSchema,
} from '../../core/events/schemas';
import { api } from '../store/api';
import { queryClient } from '../store/queryClient';
import { useSession } from '../store/session';
import { usePages } from './usePages';
import { useStash } from './useStash';
import { useToday } from './useToday';

const PAUSE_MS = 250;
const NONE = [];
const FORGOTTEN = { meta: { persist: false }, gcTime: 0 };

export const eventPath = (id) => `/events/${encodeURIComponent(id)}`;

const useMyId = () => useSession((session) => session.user?.id);
const fetching = (path, schema) => async () => schema.parse(await api.get(path));
// To about a kilometre, which is all that sorting needs.
const roughly = ({ lat, lng }) => ({ lat: lat.toFixed(2), lng: lng.toFixed(2) });

/** Only the plain list is kept for offline use: no search, and never a position. */
export function useUpcomingEvents(typedCity, position) {
  const today = useToday();
  const [city] = useDebounce(typedCity.trim(), PAUSE_MS);
  const search = { city, ...(position && roughly(position)) };
  const { items, ...pages } = usePages({
    queryKey: ['events', 'list', search],
    path: '/events',
    params: { ...search, today },
    schema: eventPageSchema,
    placeholderData: keepPreviousData,
    ...((city || position) && FORGOTTEN),
  });
  // A kept answer can be from an earlier day.
  const events = useMemo(() => items.filter(({ endDate }) => endDate >= today), [items, today]);
  // The last search's events stay until the next one's arrive.
  const asked = JSON.stringify(search);
  const [answered, setAnswered] = useState(asked);
  if (answered !== asked && !pages.query.isPlaceholderData) setAnswered(asked);
  return { ...pages, events, city, answered };
}

/** Open invitations. Going answers one at once, even with no signal. */
export function useInvitations() {
  const today = useToday();
  const plans = useStash((stash) => stash.list('eventPlan'));
  const query = useQuery({
    queryKey: ['eventFriends', 'invitations'],
    queryFn: fetching('/events/invitations', invitationsSchema),
    enabled: Boolean(useMyId()),
  });
  const isOpen = ({ event }) =>
    event.endDate >= today && !plans.some(({ id, going }) => going && id === event.id);
  return query.data?.invitations.filter(isOpen) ?? NONE;
}

function alreadySeen(eventId) {
  const lists = queryClient.getQueriesData({ queryKey: ['events', 'list'] });
  const listed = lists.flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? []);
  // A distance hints at the position, so it must not be stored.
  const found = listed.find(({ id }) => id === eventId);
  return found && { ...found, distanceKm: undefined };
}

/** The event from the server, else as last seen, else from the plan's own copy. */
export function useEvent(eventId) {
  const plan = useStash((stash) => stash.get('eventPlan', eventId));
  const query = useQuery({
    queryKey: ['events', 'one', eventId, useMyId()],
    queryFn: fetching(eventPath(eventId), eventSchema),
    initialData: () => alreadySeen(eventId),
  });
  const event = query.data ?? (plan && { id: eventId, ...plan.event });
  return { event, plan, query, isUnlisted: [400, 404].includes(query.error?.status) };
}

export function useCompany(eventId) {
  const isSignedIn = Boolean(useMyId());
  const query = useQuery({
    queryKey: ['eventFriends', 'at', eventId],
    queryFn: fetching(`${eventPath(eventId)}/friends`, companySchema),
    enabled: isSignedIn,
  });
  return { query, isSignedIn, friends: query.data?.friends ?? NONE };
}
