import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { commentPageSchema, feedPageSchema, newCommentSchema } from '../../core/feed/schemas.js';
import { newId } from '../device/ids';
import { api } from '../store/api';
import { queryClient } from '../store/queryClient';
import { usePages } from './usePages';

export const refreshFeed = () => queryClient.invalidateQueries({ queryKey: ['feed'] });

const useFeedPages = (path, schema) => usePages({ queryKey: ['feed', path], path, schema });

const commentsPath = (activityId) => `/activity/${encodeURIComponent(activityId)}/comments`;

export const useFeed = () => useFeedPages('/feed', feedPageSchema);

export const useComments = (activityId) =>
  useFeedPages(commentsPath(activityId), commentPageSchema);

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
