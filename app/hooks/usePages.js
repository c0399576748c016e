import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../store/api';

/** A list that the server gives as `{ items, cursor }`. `options` go to react-query. */
export function usePages({ path, params, schema, ...options }) {
  const query = useInfiniteQuery({
    queryFn: async ({ pageParam: cursor, signal }) =>
      schema.parse(await api.get(path, undefined, { params: { ...params, cursor }, signal })),
    initialPageParam: null,
    getNextPageParam: (page) => page.cursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return { query, items, loadMore };
}
