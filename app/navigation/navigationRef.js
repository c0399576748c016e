import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen: a toast, a menu, a notification. */
export const navigationRef = createNavigationContainerRef();

export const goToTab = (screen, params) =>
  navigationRef.navigate('Main', { screen, params }, { pop: true });
