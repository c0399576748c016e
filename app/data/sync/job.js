import { createTimeout } from 'retry';

// The longest pause is well inside the half minute in which an edit should reach another device.
const BACKOFF = { minTimeout: 500, factor: 2, maxTimeout: 15_000, randomize: true };

/**
 * Work that runs one at a time. `run` resolves to whether it succeeded. After a failure, and while
 * `shouldRetry()`, it runs again by itself after a growing pause.
 */
export function createJob(work, { shouldRetry, onSettled }) {
  let latest = Promise.resolve();
  let isQueued = false;
  let failures = 0;
  let timer;

  async function attempt() {
    isQueued = false;
    clearTimeout(timer);
    try {
      await work();
      failures = 0;
      job.error = null;
    } catch (error) {
      job.error = error;
      if (shouldRetry()) timer = setTimeout(job.run, createTimeout(failures++, BACKOFF));
    }
    onSettled();
    return !job.error;
  }

  const job = {
    error: null,
    run() {
      if (!isQueued) latest = latest.then(attempt);
      isQueued = true;
      return latest;
    },
    cancelRetry: () => clearTimeout(timer),
  };
  return job;
}
