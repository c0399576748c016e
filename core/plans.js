const MB = 1_000_000;

export const TRIAL_DAYS = 7;
// The same product ids in both stores.
export const PLAN_PRODUCTS = { monthly: 'pro_monthly', yearly: 'pro_yearly' };
export const FREE_LIMITS = {
  activeProjects: 10,
  goingEvents: 5,
  storageBytes: 500 * MB,
  fullSocial: false,
};
export const SUBSCRIBER_LIMITS = {
  activeProjects: Infinity,
  goingEvents: Infinity,
  storageBytes: 10_000 * MB,
  fullSocial: true,
};

/** The plan in force at `now`. A guest (no user) and a lapsed subscriber are both free. */
export function currentPlan(user, now) {
  if (!user || user.plan === 'free') return 'free';
  return new Date(user.planExpiresAt) > now ? user.plan : 'free';
}

export const limitsFor = (user, now) =>
  currentPlan(user, now) === 'free' ? FREE_LIMITS : SUBSCRIBER_LIMITS;
