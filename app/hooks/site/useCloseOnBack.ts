import { useEffect, useEffectEvent } from 'react';
import { closeOnBack } from '../../services/site/browserHistory';

/** On the website, the browser's Back calls this in place of leaving the screen. */
export function useCloseOnBack(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => closeOnBack(() => close()), []);
}
