import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { useLatest } from './useLatest';

const PAUSE_MS = 300;

/** Calls the latest `act` once typing pauses. `flush` does it now, and `cancel` forgets it. */
export function useDebouncedCallback<Value>(act: (value: Value) => void) {
  const latest = useLatest(act);
  const [soon] = useState(() => debounce(latest, PAUSE_MS));
  useEffect(() => () => soon.cancel(), [soon]);
  return soon;
}
