import { serverNow } from '@marketplace/contract/clock';
import { useCallback, useEffect, useState } from 'react';
import { clockOffset } from '../services/clock';

/** The server's time, and a function that renews it. It renews itself when the device's clock is found to be wrong. */
export function useServerTime(): [now: number, renew: () => void] {
  const [now, setNow] = useState(serverNow);
  const renew = useCallback(() => setNow(serverNow()), []);
  useEffect(() => clockOffset.subscribe(renew), [renew]);
  return [now, renew];
}

/** The same, renewed at this interval, for ages and countdowns. */
export function useNow(everyMs = 60_000): number {
  const [now, renew] = useServerTime();
  useEffect(() => {
    const timer = setInterval(renew, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, renew]);
  return now;
}
