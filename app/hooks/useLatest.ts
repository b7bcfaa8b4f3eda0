import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the latest `act`, for the handlers of memoised components. */
export function useLatest<Values extends unknown[]>(act: (...values: Values) => void): (...values: Values) => void {
  const latest = useRef(act);
  useLayoutEffect(() => void (latest.current = act));
  return useCallback((...values) => latest.current(...values), []);
}
