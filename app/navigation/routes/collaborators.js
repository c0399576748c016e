export const collaboratorRoutes = [
  { name: 'Collaborators', path: 'projects/:projectId/collaborators' },
];
