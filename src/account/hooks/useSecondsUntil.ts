import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Counts down to `endTime`, in epoch milliseconds, and stays at 0. `useNow` advances only by the minute. */
export function useSecondsUntil(endTime: number): number {
  const [now, setNow] = useState(Date.now);
  const secondCount = Math.max(0, Math.ceil((endTime - now) / millisecondsInSecond));
  const isRunning = secondCount > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondCount;
}
