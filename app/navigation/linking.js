import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { serverUrl } from '../device/serverUrl';
import { routes } from './routes';

// The browser build lives under /app, clear of the server's own routes.
const BASE = /^\/?app(?=[/?]|$)/;
const tabPaths = {
  Home: '',
  Projects: 'projects',
  Calendar: 'calendar',
  Events: 'events',
  Friends: 'friends',
};

export const linking = {
  prefixes: [createURL('/'), serverUrl],
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: { path: '', screens: tabPaths },
      ...Object.fromEntries(routes.map(({ name, path }) => [name, path])),
    },
  },
  getStateFromPath(path, config) {
    // Nearly every start is at Home, which need not wait for a pattern to be made of each path.
    if (path === '/') return { routes: [{ name: 'Main', state: { routes: [{ name: 'Home' }] } }] };
    const state = getStateFromPath(path.replace(BASE, ''), config);
    // Left in, the shortened path would be written back to the address bar.
    if (state) delete findFocusedRoute(state).path;
    return state;
  },
  getPathFromState(state, config) {
    const path = getPathFromState(state, config);
    return path === '/' ? path : `/app${path}`;
  },
};
