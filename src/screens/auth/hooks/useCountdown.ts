import { useEffect, useState } from 'react';

interface Countdown {
  remainingSec: number;
  restart(): void;
}

/** Follows the clock, because timers stop while the user is in the mail app. */
export function useCountdown(durationSec: number): Countdown {
  const [now, setNow] = useState(Date.now);
  const [startTime, setStartTime] = useState(now);
  const remainingSec = Math.max(
    0,
    Math.ceil(durationSec - (now - startTime) / 1000),
  );
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  function restart(): void {
    const time = Date.now();
    setNow(time);
    setStartTime(time);
  }

  return { remainingSec, restart };
}
