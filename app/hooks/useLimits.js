import { limitsFor } from '../../core/plans.js';
import { useSession } from '../store/session';

export const useLimits = () => useSession((session) => limitsFor(session.user, new Date()));
