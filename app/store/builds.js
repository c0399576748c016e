import { limitsFor } from '../../core/plans';
import { BUILD_ORDERS, sorted } from '../../core/planning/order';
import { ownsProject } from '../../core/records/owner';
import { remember } from '../../core/remember';
import { lockedProjectIds } from '../../core/sync/lockedProjects';
import { useSession } from './session';
import { stash } from './stash';

// A build is a project with its tasks. Each result here keeps its identity until it changes.

const lastBuildOf = new WeakMap();

export function buildOf(projectId) {
  const project = stash.get('project', projectId);
  if (!project) return undefined;
  const tasks = stash.tasksOf(projectId);
  if (lastBuildOf.get(project)?.tasks !== tasks) lastBuildOf.set(project, { project, tasks });
  return lastBuildOf.get(project);
}

const byDeadline = remember((projects) =>
  sorted(
    projects.map((project) => ({ project })),
    BUILD_ORDERS.deadline
  ).map(({ project }) => project)
);

function buildsWhere(belongs) {
  let last = [];
  return () => {
    const builds = byDeadline(stash.list('project'))
      .filter(belongs)
      .map(({ id }) => buildOf(id));
    if (builds.length !== last.length || builds.some((build, i) => build !== last[i]))
      last = builds;
    return last;
  };
}

export const allBuilds = buildsWhere(() => true);
export const activeBuilds = buildsWhere((project) => !project.archived);
export const archivedBuilds = buildsWhere((project) => project.archived);

export const isOwn = (project) => ownsProject(project, useSession.getState().user?.id);

const currentLimits = () => limitsFor(useSession.getState().user, new Date());
const ownActive = remember((projects) => projects.filter((p) => isOwn(p) && !p.archived));
const lockedIn = remember((own) => remember((limits) => lockedProjectIds(own, limits)));

export const hasRoomForProject = () =>
  ownActive(stash.list('project')).length < currentLimits().activeProjects;

/** Why a project is read-only: "archived", "locked" (beyond the plan's limit), or null. */
export function readOnlyReason(project) {
  if (project.archived) return 'archived';
  const locked = lockedIn(ownActive(stash.list('project')))(currentLimits());
  return locked.has(project.id) ? 'locked' : null;
}
