import { useEffect, useEffectEvent } from 'react';

/** Leaves a form only after the render that lowered its `DiscardGuard`, which would otherwise ask about a saved form. */
export function useOnceSaved<Reply>(write: { isSuccess: boolean; data: Reply | undefined }, leave: (reply: Reply) => void): void {
  const onSaved = useEffectEvent(() => leave(write.data as Reply));
  useEffect(() => {
    if (write.isSuccess) onSaved();
  }, [write.isSuccess]);
}
