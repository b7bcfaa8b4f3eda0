import { useCallback, useEffect, useState } from 'react';

/** Seconds left, and a function that starts counting down from a number of seconds. */
export function useCountdown(): [secondsLeft: number, start: (seconds: number) => void] {
  const [{ endsAt, left }, setCount] = useState({ endsAt: 0, left: 0 });
  const isRunning = left > 0;

  useEffect(() => {
    if (!isRunning) return;
    // Read from the clock, as timers stop while the person is in their SMS app.
    const timer = setInterval(() => setCount({ endsAt, left: Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)) }), 1000);
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  return [left, useCallback(seconds => setCount({ endsAt: Date.now() + seconds * 1000, left: seconds }), [])];
}
