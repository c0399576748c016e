const arrival = (project) => project.arrival ?? Number.MAX_SAFE_INTEGER;

const byArrival = (one, other) =>
  arrival(one) - arrival(other) ||
  Date.parse(one.createdAt) - Date.parse(other.createdAt) ||
  (one.id < other.id ? -1 : 1);

/**
 * The ids of the active projects beyond the plan's limit, which are read-only. `projects` are one
 * owner's. Those that the server received first stay editable.
 */
export function lockedProjectIds(projects, limits) {
  const active = projects.filter((project) => !project.archived).sort(byArrival);
  return new Set(active.slice(limits.activeProjects).map((project) => project.id));
}
