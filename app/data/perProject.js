const SLICE_MS = 4;

const letTapsThrough = () => new Promise((resume) => setTimeout(resume));

/**
 * Wraps `work(project, tasks, userId)` so that it resolves to a result for every project, but runs
 * again only for those that have changed. A long first run is cut into slices.
 */
export function perProject(stash, work) {
  const known = new WeakMap();

  function resultOf(project) {
    const tasks = stash.tasksOf(project.id);
    if (known.get(project)?.tasks !== tasks) {
      known.set(project, { tasks, result: work(project, tasks, stash.ownerId()) });
    }
    return known.get(project).result;
  }

  return async () => {
    let sliceStart = Date.now();
    for (const project of stash.list('project')) {
      resultOf(project);
      if (Date.now() - sliceStart < SLICE_MS) continue;
      await letTapsThrough();
      sliceStart = Date.now();
    }
    // The stash may have changed between slices.
    return stash.list('project').map(resultOf);
  };
}
