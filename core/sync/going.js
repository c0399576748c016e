/** Whether an event plan counts towards the limit on upcoming events marked Going. */
export const isGoingSoon = (plan, today) => plan.going && plan.event.endDate >= today;
