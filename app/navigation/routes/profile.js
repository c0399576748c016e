export const profileRoutes = [
  { name: 'Profile', path: 'profile' },
  { name: 'ProfileEdit', path: 'profile/edit' },
  { name: 'MyCode', path: 'my-code' },
];
