import { ReferencesScreen } from '../../screens/ReferencesScreen';

export const referenceRoutes = [
  { name: 'References', path: 'references', screen: () => ReferencesScreen },
];
