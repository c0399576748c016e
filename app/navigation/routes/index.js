import { accountRoutes } from './account';
import { collaboratorRoutes } from './collaborators';
import { eventRoutes } from './events';
import { peopleRoutes } from './people';
import { planningRoutes } from './planning';
import { profileRoutes } from './profile';
import { referenceRoutes } from './references';
import { syncRoutes } from './sync';
import { transferRoutes } from './transfer';

/**
 * Every screen above the tabs. `later.js` exports its component under its `name`.
 * `path` is its address, `sheet` draws it over the screen below, and `beforeWelcome` lets it open
 * for someone who is neither a guest nor signed in.
 */
export const routes = [
  ...planningRoutes,
  ...transferRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...profileRoutes,
  ...peopleRoutes,
  ...referenceRoutes,
  ...eventRoutes,
  ...collaboratorRoutes,
];
