/** A route's rate limit, counted for each account, as a whole hall can share one IP address. */
export const perUser = (max, timeWindow) => ({
  rateLimit: { max, timeWindow, hook: 'preHandler', keyGenerator: (request) => request.user.id },
});
