/** A route's rate limit, counted for each account, since a whole hall can share one IP address. */
export const perUser = (max, timeWindow = '1 minute') => ({
  rateLimit: { max, timeWindow, keyGenerator: ({ user }) => user.id },
});
