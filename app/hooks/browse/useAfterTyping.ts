import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** Calls the latest `act` once typing pauses. `flush` does it now, and `cancel` forgets it. */
export function useAfterTyping<Value>(act: (value: Value) => void) {
  const [pause] = useState(() => {
    let latest = act;
    return { call: debounce((value: Value) => latest(value), PAUSE_MS), renew: (next: typeof act) => void (latest = next) };
  });
  useEffect(() => pause.renew(act));
  useEffect(() => () => pause.call.cancel(), [pause]);
  return pause.call;
}
