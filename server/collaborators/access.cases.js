export const accessCases = {
  'GET /collaborators': { stranger: 200 },
  'POST /projects/:projectId/collaborators': {
    request: ({ project, stranger }) => ({
      url: `/projects/${project.id}/collaborators`,
      body: { userIds: [stranger.id] },
    }),
    stranger: 404,
  },
  'DELETE /projects/:projectId/collaborators/:userId': {
    request: ({ project, owner }) => ({ url: `/projects/${project.id}/collaborators/${owner.id}` }),
    stranger: 404,
  },
};
