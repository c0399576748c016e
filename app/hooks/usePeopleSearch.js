import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { searchTerm } from '../../core/friends/circle.js';
import { MIN_SEARCH_LENGTH } from '../../core/friends/schemas.js';
import { peopleApi } from '../store/people';

const PAUSE_MS = 250;

/** Looks people up by username once the typing pauses. */
export function usePeopleSearch(typed) {
  const [term] = useDebounce(searchTerm(typed), PAUSE_MS);
  const isSearching = term.length >= MIN_SEARCH_LENGTH;
  const query = useQuery({
    queryKey: ['people', 'search', term],
    queryFn: () => peopleApi.search(term),
    enabled: isSearching,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
  return { term, isSearching, query, people: (isSearching && query.data) || [] };
}
