import { NotSavedScreen } from '../../screens/NotSavedScreen';

export const syncRoutes = [{ name: 'NotSaved', path: 'not-saved', screen: () => NotSavedScreen }];
