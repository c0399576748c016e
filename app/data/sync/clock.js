// An answer takes time to arrive, so a smaller difference is noise.
export const CLOCK_TOLERANCE_MS = 2000;

const isNoise = (ms) => Math.abs(ms) <= CLOCK_TOLERANCE_MS;

/** Keeps a shelf's time in step with the server's. `uptime` is a clock that nobody can set. */
export function createClock(shelf, uptime) {
  const lead = () => shelf.now() - uptime();
  let checkedLead = Infinity;

  return {
    /** The server read `serverNow` at some time between `askedAt` and now. */
    correct(serverNow, askedAt) {
      const gap = () => Date.parse(serverNow) - shelf.now();
      // An answer that was held up looks like a fast clock, so the wait for it does not count.
      const waited = Math.max(0, shelf.now() - askedAt);
      const drift = gap() > 0 ? gap() : Math.min(0, gap() + waited);
      if (drift !== 0 && !isNoise(gap())) {
        shelf.setState({ clockOffset: (shelf.state().clockOffset ?? 0) + drift });
      }
      if (isNoise(gap())) checkedLead = lead();
    },
    /** False once the device's clock has been set, and after a sleep that stopped `uptime`. */
    isChecked: () => isNoise(lead() - checkedLead),
  };
}
