export async function aCommentBy(owner) {
  const [{ id }] = (await owner.get('/feed')).body.items;
  return (await owner.post(`/activity/${id}/comments`, { body: 'Between friends' })).body;
}

const commenting = (body) => ({
  request: async ({ owner }) => ({
    url: `/activity/${(await aCommentBy(owner)).activityId}/comments`,
    body,
  }),
  stranger: 404,
});

export const accessCases = {
  'GET /feed': { stranger: 200 },
  'POST /feed/shares': {
    request: ({ project }) => ({ url: '/feed/shares', body: { projectId: project.id } }),
    stranger: 404,
  },
  'GET /activity/:id/comments': commenting(),
  'POST /activity/:id/comments': commenting({ body: 'Hello' }),
  'DELETE /comments/:id': {
    request: async ({ owner }) => ({ url: `/comments/${(await aCommentBy(owner)).id}` }),
    stranger: 404,
  },
};
