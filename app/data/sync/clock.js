// The offset includes the time an answer took to arrive, so a smaller change is noise.
export const CLOCK_TOLERANCE_MS = 2000;

const isNoise = (ms) => Math.abs(ms) <= CLOCK_TOLERANCE_MS;

/** Keeps a shelf's time in step with the server's. `uptime` is a clock that nobody can set. */
export function createClock(shelf, uptime) {
  const lead = () => shelf.now() - uptime();
  let checkedLead = Infinity;

  return {
    correct(serverNow) {
      const drift = Date.parse(serverNow) - shelf.now();
      if (!isNoise(drift)) {
        shelf.setState({ clockOffset: (shelf.state().clockOffset ?? 0) + drift });
      }
      checkedLead = lead();
    },
    /** False once the device's clock has been set, and after a sleep that stopped `uptime`. */
    isChecked: () => isNoise(lead() - checkedLead),
  };
}
