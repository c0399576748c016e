import { CollaboratorsScreen } from '../../screens/CollaboratorsScreen';

export const collaboratorRoutes = [
  {
    name: 'Collaborators',
    path: 'projects/:projectId/collaborators',
    screen: () => CollaboratorsScreen,
  },
];
