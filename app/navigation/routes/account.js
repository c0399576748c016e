export const accountRoutes = [
  { name: 'SignIn', path: 'sign-in', beforeWelcome: true },
  { name: 'Settings', path: 'settings' },
  { name: 'DeleteAccount', path: 'delete-account', beforeWelcome: true },
  { name: 'Paywall', path: 'subscription' },
];
