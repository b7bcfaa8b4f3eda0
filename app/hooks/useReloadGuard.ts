import { useEffect } from 'react';
import { Platform } from 'react-native';

/** While `active`, has the browser ask before a reload or a closed tab throws typed text away. */
export function useReloadGuard(active: boolean): void {
  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);
}
