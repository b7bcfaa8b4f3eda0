import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `leave` after a successful save, but only once `DiscardGuard` has rendered as inactive. Any sooner, it would ask to discard a saved
 * form.
 */
export function useOnceSaved<Reply>(write: { isSuccess: boolean; data: Reply | undefined }, leave: (reply: Reply) => void): void {
  const onSaved = useEffectEvent(() => leave(write.data as Reply));
  useEffect(() => {
    if (write.isSuccess) onSaved();
  }, [write.isSuccess]);
}
