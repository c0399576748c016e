export const accountRoutes = [
  {
    name: 'SignIn',
    path: 'sign-in',
    screen: () => require('../../screens/SignInScreen').SignInScreen,
    beforeWelcome: true,
  },
  {
    name: 'Settings',
    path: 'settings',
    screen: () => require('../../screens/SettingsScreen').SettingsScreen,
  },
  {
    name: 'DeleteAccount',
    path: 'delete-account',
    screen: () => require('../../screens/DeleteAccountScreen').DeleteAccountScreen,
    beforeWelcome: true,
  },
  {
    name: 'Paywall',
    path: 'subscription',
    screen: () => require('../../screens/PaywallScreen').PaywallScreen,
  },
];
