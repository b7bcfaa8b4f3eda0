import { useContext, useEffect } from 'react';
import { Platform } from 'react-native';
import { ScreenPlaceContext } from '../../contexts/screenPlace';

/** Single letters on the website, while this screen is in front and nobody is typing or in a sheet. */
export function useShortcuts(actions: Record<string, (() => void) | undefined>): void {
  const { focused } = useContext(ScreenPlaceContext);
  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) return;
    function act(event: KeyboardEvent) {
      const action = actions[event.key.toUpperCase()];
      // Key repeats are ignored, or a key held down could approve a whole queue.
      if (!action || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
      if (document.activeElement?.matches('input, textarea') || document.querySelector('[aria-modal]')) return;
      event.preventDefault();
      action();
    }
    window.addEventListener('keydown', act);
    return () => window.removeEventListener('keydown', act);
  });
}
