import { useState } from 'react';
import { afterNextFrame } from '../utils/afterNextFrame';
import { useLatest } from './useLatest';

/** For a control whose change takes long to draw: the control shows it in the next frame, and `change` is called after that. */
export function useInstantChoice(isOn: boolean, change: (isOn: boolean) => void): [boolean, (isOn: boolean) => void] {
  const [wanted, setWanted] = useState<boolean>();
  const apply = useLatest(change);

  function choose(choice: boolean) {
    setWanted(choice);
    afterNextFrame(() => {
      apply(choice);
      setWanted(undefined);
    });
  }

  return [wanted ?? isOn, choose];
}
