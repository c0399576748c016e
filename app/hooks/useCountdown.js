import { useEffect, useState } from 'react';

/** Seconds left until `endsAt`. It reads the clock, as timers stop while a mail app is in front. */
export function useCountdown(endsAt) {
  const [now, setNow] = useState(Date.now);
  const running = now < endsAt;
  useEffect(() => {
    if (!running) return undefined;
    const ticker = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticker);
  }, [running]);
  return Math.max(0, Math.ceil((endsAt - now) / 1000));
}
