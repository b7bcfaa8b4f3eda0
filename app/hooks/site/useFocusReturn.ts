import { useEffect, useRef } from 'react';
import { Platform, type ViewProps } from 'react-native';

/** Props for a screen's view. On the website, the keyboard's focus returns to where it was when the screen is back in front. */
export function useFocusReturn(isInFront: boolean): ViewProps {
  const lastFocused = useRef<HTMLElement>(undefined);
  useEffect(() => {
    const element = lastFocused.current;
    // A text box would bring up a phone's keyboard.
    if (isInFront && element && !element.matches('input, textarea') && document.activeElement === document.body)
      element.focus({ preventScroll: true });
  }, [isInFront]);
  return Platform.OS === 'web' ? { onFocus: ({ target }) => void (lastFocused.current = target as unknown as HTMLElement) } : {};
}
