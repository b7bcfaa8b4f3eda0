import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the latest `act`, for the handlers of memoised components. */
export function useLatest<Value>(act: (value: Value) => void): (value: Value) => void {
  const latest = useRef(act);
  useLayoutEffect(() => void (latest.current = act));
  return useCallback(value => latest.current(value), []);
}
