import { MyCodeScreen } from '../../screens/MyCodeScreen';
import { ProfileEditScreen } from '../../screens/ProfileEditScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';

export const profileRoutes = [
  { name: 'Profile', path: 'profile', screen: () => ProfileScreen },
  { name: 'ProfileEdit', path: 'profile/edit', screen: () => ProfileEditScreen },
  { name: 'MyCode', path: 'my-code', screen: () => MyCodeScreen },
];
