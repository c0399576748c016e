import { isGoingSoon } from '../sync/going.js';

/** A plan with changes made. It keeps the event's headline, for when there is no signal. */
export function planFor({ id, name, startDate, endDate, venue, city }, plan, changes) {
  return { ...plan, id, event: { name, startDate, endDate, venue, city }, ...changes };
}

/** Whether saving `plan` keeps within the limit on upcoming events marked Going. */
export function fitsGoingLimit(plan, plans, limits, today) {
  if (!isGoingSoon(plan, today)) return true;
  const going = plans.filter((other) => isGoingSoon(other, today));
  return going.length < limits.goingEvents || going.some(({ id }) => id === plan.id);
}
