import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { commentPageSchema, feedPageSchema, newCommentSchema } from '../../core/feed/schemas.js';
import { newId } from '../device/ids';
import { api } from '../store/api';
import { queryClient } from '../store/queryClient';

export const refreshFeed = () => queryClient.invalidateQueries({ queryKey: ['feed'] });

function usePages(path, schema) {
  const query = useInfiniteQuery({
    queryKey: ['feed', path],
    queryFn: async ({ pageParam, signal }) =>
      schema.parse(await api.get(path, undefined, { params: { cursor: pageParam }, signal })),
    initialPageParam: null,
    getNextPageParam: (page) => page.cursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return { query, items, loadMore };
}

const commentsPath = (activityId) => `/activity/${encodeURIComponent(activityId)}/comments`;

export const useFeed = () => usePages('/feed', feedPageSchema);

export const useComments = (activityId) => usePages(commentsPath(activityId), commentPageSchema);

export const deleteComment = ({ id }) => api.delete(`/comments/${id}`).then(refreshFeed);

/** A comment being written. It keeps its id until it is edited, so sending again is safe. */
export function useCommentDraft(activityId, onSent) {
  const [draft, setDraft] = useState({ body: '' });
  const [problem, setProblem] = useState();
  const { mutate, isPending } = useMutation({
    mutationFn: (comment) => api.post(commentsPath(activityId), comment).then(refreshFeed),
    onError: (error) => setProblem(error.message),
    onSuccess(_, { id }) {
      setDraft((current) => (current.id === id ? { body: '' } : current));
      onSent();
    },
  });

  function send() {
    const { data, error } = newCommentSchema.safeParse(draft);
    setProblem(error?.issues[0].message);
    if (data && !isPending) mutate(data);
  }

  const type = (body) => setDraft({ id: newId(), body });
  return { body: draft.body, type, send, problem, isSending: isPending };
}
